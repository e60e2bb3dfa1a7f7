import {
  createSmallHome,
  expectHeading,
  expectText,
  getListedRoomNames,
  launchOnTab,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../support';

const QUIZ_STEPS = [
  () => pressRadio('In 2 weeks'),
  () => pressCheckbox('Garage'),
  () => pressCheckbox('Heavy early'),
];

async function retakeQuiz(completedStepCount) {
  await pressButton('Retake setup quiz', 'Retake quiz');
  for (const answerStep of QUIZ_STEPS.slice(0, completedStepCount)) {
    await answerStep();
    await pressButton('Next');
  }
}

test('a retake warns first', async () => {
  await launchOnTab('Settings');
  await pressButton('Retake setup quiz');
  expectText('This replaces your current plan');
});

test.each([0, 1, 2, 3])('Cancel after %i steps keeps the plan', async (stepCount) => {
  const plan = createSmallHome();
  const app = await launchOnTab('Settings', plan);
  await retakeQuiz(stepCount);
  await pressButton('Cancel');
  expectHeading('Settings');
  expect(await app.readPlan()).toEqual(plan);
});

test('Confirm replaces the plan and its boxes', async () => {
  const app = await launchOnTab('Settings', createSmallHome({ boxes: [{ room: 'Kitchen' }] }));
  await retakeQuiz(3);
  await pressButton('Confirm');
  expect(getListedRoomNames()).toEqual(['Garage']);
  expect(await app.readPlan()).toMatchObject({ boxes: [], move: { nextBoxNumber: 1 } });
});
