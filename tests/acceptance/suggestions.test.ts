import {
  addRoom,
  createTestPlan,
  expectText,
  getCheckbox,
  getListedItemNames,
  launchApp,
  launchInKitchen,
  pressButton,
  pressCheckbox,
  selectOption,
} from '../support';

test('a second bedroom takes four taps', async () => {
  await launchApp();
  await addRoom('Bedroom 2');
  await pressButton('Add suggested items', 'Add 13 items');
  expectText('0/13 packed');
});

test('Undo removes the added suggestions', async () => {
  await launchInKitchen(createTestPlan({ Kitchen: [] }));
  await pressButton('Add suggested items', 'Add 10 items', 'Undo');
  expect(getListedItemNames()).toEqual([]);
});

test('an item that is already in the room is marked and unticked', async () => {
  await launchInKitchen();
  await pressButton('Room menu', 'Add suggested items');
  expect(getCheckbox('Select Kettle')).toHaveTextContent(/Already in this room/);
  expect(getCheckbox('Select Kettle')).not.toBeChecked();
});

test('only the ticked items of the chosen list are added', async () => {
  await launchInKitchen(createTestPlan({ Kitchen: [] }));
  await pressButton('Add suggested items');
  await selectOption('List', 'Easily forgotten');
  await pressButton('Select none');
  await pressCheckbox('Select Spare keys', 'Select Router');
  await pressButton('Add 2 items');
  expect(getListedItemNames()).toEqual(['Spare keys', 'Router']);
});

test('choosing another list resets the ticks', async () => {
  await launchInKitchen(createTestPlan({ Kitchen: [] }));
  await pressButton('Add suggested items', 'Select none');
  await selectOption('List', 'Easily forgotten');
  expectText('Add 12 items');
});
