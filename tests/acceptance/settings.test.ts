import { screen } from '@testing-library/react-native';

import {
  cancelDatePicker,
  createNames,
  createSmallHome,
  createTestPlan,
  expectHeading,
  expectText,
  getButton,
  getListedRoomNames,
  launchOnTab,
  pickDate,
  pressButton,
  pressCheckbox,
  pressHardwareBack,
  pressRadio,
  pressTab,
  typeText,
} from '../support';

async function wipeWith(word) {
  await pressButton('Wipe and reset');
  await typeText('Type RESET to confirm', word);
  await pressButton('Wipe everything');
}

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

test('the version comes from the app configuration', async () => {
  await launchOnTab('Settings');
  expectText('Lastbox 9.8.7');
});

test('a past date is saved with a warning', async () => {
  const app = await launchOnTab('Settings');
  await pickDate(/^Moving date/, '2027-01-03');
  expectText('This date is in the past');
  expect((await app.readPlan()).move.movingDate).toBe('2027-01-03');
});

test('cancelling the date picker saves nothing', async () => {
  const app = await launchOnTab('Settings');
  await cancelDatePicker(/^Moving date/);
  expect((await app.readPlan()).move.movingDate).toBe('2027-02-09');
});

test.each([[['Skip']], [['Next', 'Next', 'Next', 'Start']]])(
  '%j in the welcome guide returns to Settings',
  async (buttonNames) => {
    await launchOnTab('Settings');
    await pressButton('View welcome guide', ...buttonNames);
    expectHeading('Settings');
  },
);

describe('retake', () => {
  test('warns first', async () => {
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
});

describe('move again', () => {
  async function moveAgain() {
    const plan = createTestPlan(
      { Kitchen: [{ name: 'Kettle', note: 'Descale', box: 1 }] },
      { boxes: [{ room: 'Kitchen' }] },
    );
    const app = await launchOnTab('Timeline', plan);
    await pressCheckbox(/^Sorting/);
    await pressTab('Settings');
    await pickDate('Move again', '2027-03-11');
    await pressButton('Start new move');
    return app;
  }

  test('opens the Dashboard with the new countdown', async () => {
    await moveAgain();
    expectText('60 days left');
  });

  test('keeps rooms, items and notes', async () => {
    const app = await moveAgain();
    expect(await app.readPlan()).toMatchObject({
      rooms: [{ name: 'Kitchen' }],
      items: [{ name: 'Kettle', note: 'Descale' }],
    });
  });

  test('clears ticks, milestones and boxes', async () => {
    const app = await moveAgain();
    expect(await app.readPlan()).toMatchObject({
      items: [{ packed: false, packedAt: null, boxId: null }],
      milestones: Array(4).fill({ done: false }),
      boxes: [],
      move: { nextBoxNumber: 1 },
    });
  });
});

describe('wipe', () => {
  test('another word deletes nothing', async () => {
    const app = await launchOnTab('Settings');
    await wipeWith('REST');
    expectText('Type the word RESET to continue');
    expect(await app.readPlan()).not.toBeNull();
  });

  test('accepts the word typed in lower case with spaces', async () => {
    const app = await launchOnTab('Settings');
    await wipeWith(' reset ');
    expect(await app.readPlan()).toBeNull();
  });

  test('deletes cached exports', async () => {
    const app = await launchOnTab('Settings');
    await wipeWith('RESET');
    expect(app.files.deleteExports).toHaveBeenCalledTimes(1);
  });

  test('leaves no text in the database file', async () => {
    const app = await launchOnTab(
      'Settings',
      createTestPlan({ Kitchen: createNames('Heirloom', 200) }),
    );
    await wipeWith('RESET');
    expect(Buffer.from(app.database.exportBytes()).includes('Heirloom')).toBe(false);
  });

  test('removes the tabs from the navigation history', async () => {
    await launchOnTab('Settings');
    await wipeWith('RESET');
    await pressHardwareBack();
    expect(screen.queryAllByRole('tab', { includeHiddenElements: true })).toEqual([]);
  });

  test('a restart afterwards opens the welcome swiper', async () => {
    const app = await launchOnTab('Settings');
    await wipeWith('RESET');
    await app.restartApp();
    expect(getButton('Skip')).toBeOnTheScreen();
  });
});
