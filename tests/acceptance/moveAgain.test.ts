import {
  createTestPlan,
  expectText,
  launchOnTab,
  pickDate,
  pressButton,
  pressCheckbox,
  pressTab,
} from '../support';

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

test('Move again opens the Dashboard with the new countdown', async () => {
  await moveAgain();
  expectText('60 days left');
});

test('Move again keeps rooms, items and notes', async () => {
  const app = await moveAgain();
  expect(await app.readPlan()).toMatchObject({
    rooms: [{ name: 'Kitchen' }],
    items: [{ name: 'Kettle', note: 'Descale' }],
  });
});

test('Move again clears ticks, milestones and boxes', async () => {
  const app = await moveAgain();
  expect(await app.readPlan()).toMatchObject({
    items: [{ packed: false, packedAt: null, boxId: null }],
    milestones: Array(4).fill({ done: false }),
    boxes: [],
    move: { nextBoxNumber: 1 },
  });
});
