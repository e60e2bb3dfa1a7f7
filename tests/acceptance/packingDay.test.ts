import {
  advanceTime,
  createSmallHome,
  createTestPlan,
  expectNoText,
  expectText,
  getButton,
  getCheckbox,
  getListedItemNames,
  launchApp,
  pressButton,
  pressCheckbox,
  setScreenReaderEnabled,
  TRANSITION_MS,
} from '../support';

async function launchInPackingDay(plan = createSmallHome()) {
  const app = await launchApp(plan);
  await pressButton('Packing Day Mode');
  return app;
}

test('the header shows the remaining count and the days left', async () => {
  await launchInPackingDay();
  expectText('5 left to pack');
  expectText('30 days left');
});

test('a row shows its room', async () => {
  await launchInPackingDay();
  expect(getButton('Edit Desk')).toHaveTextContent(/Office/);
});

test('a tick is written at once', async () => {
  const app = await launchInPackingDay();
  await pressCheckbox('Desk');
  expect((await app.readItem('Desk')).packed).toBe(true);
});

test('each ticked row leaves after its own 1.5 seconds', async () => {
  await launchInPackingDay();
  await pressCheckbox('Desk', 'Kettle');
  await advanceTime(1499 - 2 * TRANSITION_MS);
  expect(getListedItemNames().slice(3)).toEqual(['Desk', 'Kettle']);
  await advanceTime(1);
  expect(getListedItemNames().slice(3)).toEqual(['Kettle']);
  await advanceTime(TRANSITION_MS);
  expect(getListedItemNames().slice(3)).toEqual([]);
});

test('the snackbar names the latest item for 1.5 seconds', async () => {
  await launchInPackingDay();
  await pressCheckbox('Desk', 'Kettle');
  expectText('Kettle packed');
  await advanceTime(1500 - TRANSITION_MS);
  expectNoText('Kettle packed');
});

test('Undo unpacks the item', async () => {
  const app = await launchInPackingDay();
  await pressCheckbox('Desk');
  await pressButton('Undo');
  expect((await app.readItem('Desk')).packed).toBe(false);
});

test('three fast ticks can each be undone by their checkboxes', async () => {
  const plan = createSmallHome();
  const app = await launchInPackingDay(plan);
  await pressCheckbox('Monitor', 'Desk', 'Kettle', 'Monitor', 'Desk', 'Kettle');
  expect(await app.readPlan()).toEqual(plan);
});

test('with a screen reader, Undo and the row stay for 20 seconds or more', async () => {
  setScreenReaderEnabled(true);
  await launchInPackingDay();
  await pressCheckbox('Desk');
  await advanceTime(20_000);
  expect(getButton('Undo')).toBeOnTheScreen();
  expect(getCheckbox('Desk')).toBeChecked();
});

test('the last tick leads to "Everything is packed"', async () => {
  await launchInPackingDay(createTestPlan({ Kitchen: ['Kettle'] }));
  await pressCheckbox('Kettle');
  await advanceTime(1500);
  expectText('Everything is packed');
});

test('a plan without items is not "Everything is packed"', async () => {
  await launchInPackingDay(createTestPlan({ Kitchen: [] }));
  expectText('Add items to start');
  expectNoText('Everything is packed');
});
