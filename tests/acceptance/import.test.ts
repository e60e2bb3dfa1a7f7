import { screen } from '@testing-library/react-native';

import {
  createEmptyRooms,
  createSmallHome,
  createTestPlan,
  expectHeading,
  expectText,
  findByName,
  getCheckbox,
  getListedItemNames,
  launchInKitchen,
  launchOnTab,
  pressButton,
  pressCheckbox,
  pressTab,
  selectOption,
  typeText,
} from '../support';

async function previewText(text, plan = createSmallHome()) {
  const app = await launchOnTab('Settings', plan);
  await pressButton('Import a list');
  await typeText('Your list', text);
  await pressButton('Preview');
  return app;
}

async function previewFile(contents) {
  const app = await launchOnTab('Settings');
  app.setPickedFile(contents);
  await pressButton('Import a list', 'Choose a file');
  return app;
}

async function readRoomName(app, itemName) {
  const { rooms, items } = await app.readPlan();
  return rooms.find((room) => room.id === findByName(items, itemName).roomId).name;
}

test('a heading matches an existing room by name key', async () => {
  const app = await previewText('KITCHEN:\n- Whisk');
  await pressButton('Add 1 item');
  expect(await readRoomName(app, 'Whisk')).toBe('Kitchen');
});

test('an unknown heading creates a room', async () => {
  const app = await previewText('## Attic\n- Skis');
  await pressButton('Add 1 item');
  expect(await readRoomName(app, 'Skis')).toBe('Attic');
});

test('an unticked row is not added', async () => {
  const app = await previewText('Whisk\nSieve');
  await pressCheckbox('Select Sieve');
  await pressButton('Add 1 item');
  expect(await app.readItem('Sieve')).toBeUndefined();
});

test('an item that is already in its room starts unticked', async () => {
  await previewText('Kitchen\nkettle\nWhisk');
  expect(getCheckbox('Select kettle')).not.toBeChecked();
  expect(getCheckbox('Select Whisk')).toBeChecked();
});

test('items with no room go to the chosen room', async () => {
  const app = await previewText('Stapler');
  await selectOption('Items with no room', 'Office');
  await pressButton('Add 1 item');
  expect(await readRoomName(app, 'Stapler')).toBe('Office');
});

test('the room menu imports into its room', async () => {
  await launchInKitchen();
  await pressButton('Room menu', 'Import a list');
  await typeText('Your list', 'Whisk');
  await pressButton('Preview', 'Add 1 item');
  expect(getListedItemNames()).toContain('Whisk');
});

test('a skipped line is listed with its reason', async () => {
  await previewText('Whisk\n- [ ]');
  expectText('Line 2: No item name');
});

test('a row with an invalid quantity shows the cause and starts unticked', async () => {
  await previewText('Item,Qty\nScrews,1200');
  expectText(/Quantity “1200” isn't from 1 to 999/);
  expect(getCheckbox('Select Screws')).not.toBeChecked();
});

test('Back keeps the pasted text', async () => {
  await previewText('Whisk');
  await pressButton('Back');
  expect(screen.getByLabelText('Your list')).toHaveDisplayValue('Whisk');
});

test('Undo removes the imported items and rooms', async () => {
  const plan = createSmallHome();
  const app = await previewText('Kitchen:\nWhisk\nAttic:\nSkis', plan);
  await pressButton('Add 2 items', 'Undo');
  expect(await app.readPlan()).toEqual(plan);
});

test('Undo inside an imported room leaves a way back', async () => {
  await previewText('Attic:\nSkis');
  await pressButton('Add 1 item');
  await pressTab('Dashboard');
  await pressButton(/^Attic,/, 'Undo', 'Back');
  expectHeading('Your move');
});

test('a failure after the rooms are written leaves no room behind', async () => {
  const plan = createSmallHome();
  const app = await previewText('Attic:\nSkis', plan);
  app.database.failStatements(/INSERT INTO items/);
  await pressButton('Add 1 item');
  expect(await app.readPlan()).toEqual(plan);
});

test('an import past the room limit is refused whole', async () => {
  const plan = createTestPlan(createEmptyRooms(99));
  const app = await previewText('Attic:\nSkis\nCellar:\nWine', plan);
  await pressButton('Add 2 items');
  expectText(/up to 100 rooms/);
  expect(await app.readPlan()).toEqual(plan);
});

test('a CSV file is imported with its columns', async () => {
  const app = await previewFile('\ufeffQty;Item;Room;Done\r\n4;Crème pots;Kitchen;yes\r\n');
  await pressButton('Add 1 item');
  expect(await app.readItem('Crème pots')).toMatchObject({ quantity: 4, packed: true });
});

test.each([
  ['Latin-1 text', Buffer.from('Crème pots', 'latin1'), /isn't UTF-8/],
  ['a workbook', 'PK\x03\x04', /\.xlsx/],
  ['an empty file', '', /list is empty/],
])('%s gets a message that names the cause', async (_kind, contents, message) => {
  await previewFile(contents);
  expectText(message);
});
