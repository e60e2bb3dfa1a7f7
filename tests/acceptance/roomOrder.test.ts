import {
  createEmptyRooms,
  createTestPlan,
  getListedItemNames,
  getListedRoomNames,
  getNames,
  launchApp,
  performPan,
  pressButton,
  pressTab,
} from '../support';

async function moveOfficeUp() {
  const app = await launchApp();
  await pressButton('Reorder', 'Move Office up', 'Done');
  return app;
}

test('the room order survives a restart', async () => {
  const app = await moveOfficeUp();
  await app.restartApp();
  expect(getListedRoomNames()).toEqual(['Office', 'Kitchen']);
});

test('the room order applies to Packing Day Mode', async () => {
  await moveOfficeUp();
  await pressButton('Packing Day Mode');
  expect(getListedItemNames()[0]).toBe('Monitor');
});

test('the room order applies to the export', async () => {
  const app = await moveOfficeUp();
  await pressTab('Settings');
  await pressButton('Export and share checklist');
  expect(app.getSharedFile().text).toMatch(/Office \(0\/2\)[^]+Kitchen \(1\/4\)/);
});

test('the room order changes by dragging a row', async () => {
  const app = await launchApp(createTestPlan(createEmptyRooms(4)));
  await pressButton('Reorder');
  await performPan('reorder-drag-0', { translationY: 125 });
  expect(getNames((await app.readPlan()).rooms)).toEqual(['Room 2', 'Room 3', 'Room 1', 'Room 4']);
});
