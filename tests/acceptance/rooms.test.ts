import { screen } from '@testing-library/react-native';

import {
  addRoom,
  createEmptyRooms,
  createSmallHome,
  createTestPlan,
  doubleTapButton,
  expectHeading,
  expectText,
  getButton,
  getListedItemNames,
  getListedRoomNames,
  getNames,
  launchApp,
  launchInKitchen,
  launchOnTab,
  pressButton,
  pressTab,
  submitText,
} from '../support';

const deleteCurrentRoom = () => pressButton('Room menu', 'Delete room', 'Delete');

test('a new room opens empty', async () => {
  await launchApp();
  await addRoom('Attic');
  expectHeading('Attic');
  expectText('No items yet — add the first one.');
});

test('a duplicate room name is rejected', async () => {
  await launchApp();
  await addRoom('kitchen');
  expectText('You already have a room with this name');
});

test('room 101 is refused', async () => {
  const app = await launchApp(createTestPlan(createEmptyRooms(100)));
  await addRoom('Attic');
  expectText(/up to 100 rooms/);
  expect((await app.readPlan()).rooms).toHaveLength(100);
});

test('a room can be renamed to another case of its own name', async () => {
  await launchInKitchen();
  await pressButton('Room menu', 'Rename room');
  await submitText('Room name', 'KITCHEN');
  expectHeading('KITCHEN');
});

test('a double tap on Back leaves one screen', async () => {
  await launchApp();
  await pressButton('Boxes', 'Choose a room', 'Kitchen');
  await doubleTapButton('Back');
  expectText('Know which box has what');
});

test.each(['Dashboard', 'All items'])('%s invites a room when there is none', async (tabName) => {
  await launchOnTab(tabName, createTestPlan({}));
  expect(getButton('Add a room')).toBeOnTheScreen();
});

describe('deleting a room', () => {
  test('deletes its items', async () => {
    const app = await launchInKitchen();
    await deleteCurrentRoom();
    expect(getListedRoomNames()).toEqual(['Office']);
    expect(getNames((await app.readPlan()).items)).toEqual(['Monitor', 'Desk']);
  });

  test('can be cancelled', async () => {
    await launchInKitchen();
    await pressButton('Room menu', 'Delete room', 'Cancel');
    expect(getListedItemNames()).toHaveLength(4);
  });

  test('removes its filter chip', async () => {
    await launchInKitchen();
    await deleteCurrentRoom();
    await pressTab('All items');
    expect(screen.queryByRole('checkbox', { name: 'Kitchen' })).toBeNull();
  });

  test('Undo restores every field and the order', async () => {
    const plan = createSmallHome();
    const app = await launchInKitchen(plan);
    await deleteCurrentRoom();
    await pressButton('Undo');
    expect(await app.readPlan()).toEqual(plan);
  });
});
