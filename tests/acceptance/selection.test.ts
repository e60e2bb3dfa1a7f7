import {
  createSmallHome,
  expectText,
  getButton,
  getListedItemNames,
  launchInKitchen,
  launchOnTab,
  longPressItem,
  pressButton,
  pressCheckbox,
  pressHardwareBack,
} from '../support';

async function launchWithSelection(plan = createSmallHome()) {
  const app = await launchInKitchen(plan);
  await longPressItem('Kettle');
  await pressCheckbox('Select Plates');
  return app;
}

const BULK_EDITS = [
  [['Pack'], { packed: true }],
  [['Unpack'], { packed: false }],
  [['More', 'Set category', 'Heavy'], { category: 'HEAVY' }],
  [['More', 'Set priority', 'HIGH'], { priority: 'HIGH' }],
];
const BULK_REMOVALS = [[['Move', 'Office']], [['More', 'Delete', 'Delete']]];

test('a whole room is packed in four taps', async () => {
  await launchInKitchen();
  await pressButton('Room menu', 'Select', 'Select all', 'Pack');
  expectText('4/4 packed');
});

test.each(BULK_EDITS)('%j sets %j on each selected item', async (buttonNames, expectedFields) => {
  const app = await launchWithSelection();
  await pressButton(...buttonNames);
  expect(await app.readItem('Kettle')).toMatchObject(expectedFields);
  expect(await app.readItem('Plates')).toMatchObject(expectedFields);
});

test.each(BULK_REMOVALS)('%j takes the selected items out of the room', async (buttonNames) => {
  await launchWithSelection();
  await pressButton(...buttonNames);
  expect(getListedItemNames()).toEqual(['Wine glasses', 'Microwave']);
});

test.each([...BULK_EDITS, ...BULK_REMOVALS])('Undo reverts %j', async (buttonNames) => {
  const plan = createSmallHome();
  const app = await launchWithSelection(plan);
  await pressButton(...buttonNames, 'Undo');
  expect(await app.readPlan()).toEqual(plan);
});

test('Select all respects the filters', async () => {
  await launchOnTab('All items');
  await pressCheckbox('Heavy');
  await pressButton('List menu', 'Select', 'Select all');
  await pressCheckbox('Heavy');
  expectText('2 selected');
});

test('a selected item that a filter hides is not changed', async () => {
  const app = await launchWithSelection();
  await pressCheckbox('Fragile');
  await pressButton('More', 'Delete', 'Delete');
  expect(await app.readItem('Kettle')).toBeDefined();
});

test('a failed write keeps the selection', async () => {
  const app = await launchWithSelection();
  app.database.failStatements();
  await pressButton('Pack');
  expectText('2 selected');
});

test('the hardware back button ends the selection and stays in the room', async () => {
  await launchWithSelection();
  await pressHardwareBack();
  expect(getButton('Room menu')).toBeOnTheScreen();
});
