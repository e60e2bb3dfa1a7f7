import { screen } from '@testing-library/react-native';

import {
  createSmallHome,
  doubleTapButton,
  expectHeading,
  expectNoText,
  expectText,
  getListedItemNames,
  launchApp,
  launchInKitchen,
  pressButton,
  selectOption,
  typeText,
} from '../support';

async function launchInEditor(buttonName = 'Edit Kettle') {
  const app = await launchInKitchen();
  await pressButton(buttonName);
  return app;
}

test('a new item is General, MEDIUM, quantity 1, in the current room', async () => {
  const plan = createSmallHome();
  const app = await launchApp(plan);
  await pressButton(/^Office,/, 'Add item');
  await typeText('Item name', '  Stapler ');
  await pressButton('Save');
  expect(await app.readItem('Stapler')).toMatchObject({
    category: 'GENERAL',
    priority: 'MEDIUM',
    quantity: 1,
    note: null,
    roomId: plan.rooms[1].id,
  });
});

test('every field is saved', async () => {
  const app = await launchInEditor();
  await typeText('Item name', 'Glass kettle');
  await selectOption('Category', 'Fragile');
  await selectOption('Priority', 'HIGH');
  await pressButton('Increase quantity');
  await selectOption('Room', 'Office');
  await typeText('Note', 'Empty it');
  await pressButton('Save');
  const { rooms } = await app.readPlan();
  expect(await app.readItem('Glass kettle')).toMatchObject({
    category: 'FRAGILE',
    priority: 'HIGH',
    quantity: 2,
    note: 'Empty it',
    roomId: rooms[1].id,
  });
});

test('moving an item names its new room', async () => {
  await launchInEditor();
  await selectOption('Room', 'Office');
  await pressButton('Save');
  expectText('Kettle is saved in Office');
});

test.each([
  ['Item name', 60],
  ['Note', 200],
])('%s over %i characters gets an error and keeps its text', async (label, maxLength) => {
  const text = 'a'.repeat(maxLength + 1);
  await launchInEditor();
  await typeText(label, text);
  await pressButton('Save');
  expectText(`Use ${maxLength} characters or fewer`);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('a double tap on Save adds one item', async () => {
  const app = await launchInEditor('Add item');
  await typeText('Item name', 'Whisk');
  await doubleTapButton('Save');
  expect((await app.readPlan()).items).toHaveLength(7);
});

test('a failed save keeps the form open with its text', async () => {
  const app = await launchInEditor('Add item');
  await typeText('Item name', 'Whisk');
  app.database.failStatements();
  await pressButton('Save');
  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Whisk');
});

test('opening the editor dismisses an earlier snackbar', async () => {
  await launchInEditor();
  await pressButton('Delete item', 'Delete', 'Edit Plates');
  expectNoText('Kettle deleted');
});

describe('dismissing', () => {
  test('an unchanged form closes at once', async () => {
    await launchInEditor();
    await pressButton('Cancel');
    expectHeading('Kitchen');
  });

  test('"Keep editing" keeps the edits', async () => {
    await launchInEditor();
    await typeText('Item name', 'Teapot');
    await pressButton('Cancel', 'Keep editing');
    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Teapot');
  });

  test('"Discard" drops the edits', async () => {
    await launchInEditor();
    await typeText('Item name', 'Teapot');
    await pressButton('Cancel', 'Discard');
    expect(getListedItemNames()).toContain('Kettle');
  });
});

describe('Delete', () => {
  test('is absent for a new item', async () => {
    await launchInEditor('Add item');
    expectNoText('Delete item');
  });

  test('removes the item after confirmation', async () => {
    await launchInEditor();
    await pressButton('Delete item', 'Delete');
    expect(getListedItemNames()).toEqual(['Wine glasses', 'Plates', 'Microwave']);
  });

  test('can be undone', async () => {
    const app = await launchInEditor();
    const plan = await app.readPlan();
    await pressButton('Delete item', 'Delete', 'Undo');
    expect(await app.readPlan()).toEqual(plan);
  });
});
