import { findOpenBox } from '../boxes';
import { indexById } from '../collections';
import { normalizeSortOrder } from '../ordering';
import { diffRows } from '../rowDiff';
import type { Box, Item, Plan } from '../types';
import { assertBoxCount, assertItemCount, assertValidRooms } from './guards';

export type PlanChange = { before: Plan; after: Plan };

/** Writes back only the fields that the change modified, so later edits to other fields remain. */
function revertFields<T extends object>(current: T, before: T, after: T): T {
  const reverted = { ...current };
  for (const field of Object.keys(before) as (keyof T)[]) {
    if (before[field] !== after[field]) reverted[field] = before[field];
  }
  return reverted;
}

function revertRows<T extends { id: string }>(current: T[], before: T[], after: T[]): T[] {
  const { removed, added } = diffRows(before, after);
  const oldRows = indexById(removed);
  const newRows = indexById(added);
  const deletedRows = removed.filter((row) => !newRows.has(row.id));
  const remainingRows = current.flatMap((row) => {
    const oldRow = oldRows.get(row.id);
    const newRow = newRows.get(row.id);
    if (!newRow) return [row];
    return oldRow ? [revertFields(row, oldRow, newRow)] : [];
  });
  return [...deletedRows, ...remainingRows];
}

/** A later edit may have unpacked an item, or deleted the box that it returns to. */
function clearInvalidBoxIds(items: Item[], boxes: Box[]): Item[] {
  const boxesById = indexById(boxes);
  return items.map((item) =>
    item.boxId === null || (item.packed && boxesById.has(item.boxId))
      ? item
      : { ...item, boxId: null },
  );
}

/** A restored box stays closed if a later edit opened another box in its room. */
function closeSupersededBoxes(boxes: Box[], currentBoxes: Box[]): Box[] {
  return boxes.map((box) => {
    const currentOpenBox = box.isOpen ? findOpenBox(currentBoxes, box.roomId) : undefined;
    return currentOpenBox && currentOpenBox.id !== box.id ? { ...box, isOpen: false } : box;
  });
}

/** Reverts `change` in `plan`, which may contain later edits. */
export function revertChange(plan: Plan, { before, after }: PlanChange): Plan {
  const boxes = revertRows(plan.boxes, before.boxes, after.boxes).sort(
    (left, right) => left.number - right.number,
  );
  const items = clearInvalidBoxIds(revertRows(plan.items, before.items, after.items), boxes);
  const revertedRooms = revertRows(plan.rooms, before.rooms, after.rooms);

  // A room that the change created remains if a later edit put something in it.
  const usedRoomIds = new Set([...items, ...boxes].map((row) => row.roomId));
  const revertedRoomsById = indexById(revertedRooms);
  const retainedRooms = plan.rooms.filter(
    ({ id }) => usedRoomIds.has(id) && !revertedRoomsById.has(id),
  );
  const rooms = normalizeSortOrder([...revertedRooms, ...retainedRooms]);

  assertValidRooms(rooms);
  assertItemCount(items.length);
  assertBoxCount(boxes.length);
  return {
    ...plan,
    rooms,
    items: normalizeSortOrder(items),
    boxes: closeSupersededBoxes(boxes, plan.boxes),
  };
}
