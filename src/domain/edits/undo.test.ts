import {
  createSmallHome,
  createTestPlan,
  getNames,
  NOW,
  rowContext,
} from '../../../tests/support/plans';
import { createRoom } from '../rows';
import { deleteBox, startBox } from './boxes';
import { addItems, deleteItems, setItemsPacked, updateItems } from './items';
import { addRooms, deleteRoom } from './rooms';
import { revertChange } from './undo';

test('a later edit to another field remains', () => {
  const before = createSmallHome();
  const itemIds = [before.items[0].id];
  const after = setItemsPacked(before, itemIds, true, NOW);
  const current = updateItems(after, itemIds, { name: 'Flutes' });
  expect(revertChange(current, { before, after }).items[0]).toMatchObject({
    name: 'Flutes',
    packed: false,
  });
});

test('a restored last item precedes an item that was added later', () => {
  const before = createTestPlan({ Kitchen: ['Kettle', 'Whisk'] });
  const after = deleteItems(before, [before.items[1].id]);
  const current = addItems(after, [{ ...before.items[0], id: 'later', name: 'Sieve' }]);
  expect(getNames(revertChange(current, { before, after }).items)).toEqual([
    'Kettle',
    'Whisk',
    'Sieve',
  ]);
});

test('an added room remains when a later edit moved an item into it', () => {
  const before = createSmallHome();
  const room = createRoom('Attic', rowContext);
  const after = addRooms(before, [room]);
  const current = updateItems(after, [before.items[0].id], { roomId: room.id });
  expect(getNames(revertChange(current, { before, after }).rooms)).toContain('Attic');
});

test('restoring a room whose name was reused is refused', () => {
  const before = createSmallHome();
  const after = deleteRoom(before, before.rooms[0].id);
  const current = addRooms(after, [createRoom('kitchen', rowContext)]);
  expect(() => revertChange(current, { before, after })).toThrow('already have a room');
});

test('a restored box stays closed when its room has another open box', () => {
  const before = createSmallHome({ boxes: [{ room: 'Kitchen', isOpen: true }] });
  const after = deleteBox(before, before.boxes[0].id);
  const current = startBox(after, { id: 'later', roomId: before.rooms[0].id, createdAt: NOW });
  expect(revertChange(current, { before, after }).boxes.map((box) => box.isOpen)).toEqual([
    false,
    true,
  ]);
});

test('a restored item has no box when its box was deleted later', () => {
  const before = createTestPlan(
    { Kitchen: [{ name: 'Kettle', box: 1 }] },
    { boxes: [{ room: 'Kitchen' }] },
  );
  const after = deleteItems(before, [before.items[0].id]);
  const current = deleteBox(after, before.boxes[0].id);
  expect(revertChange(current, { before, after }).items[0].boxId).toBeNull();
});
