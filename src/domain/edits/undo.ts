import { indexById } from '../collections';
import { normalizeSortOrder } from '../ordering';
import { diffRows } from '../rowDiff';
import type { Plan } from '../types';
import { assertItemCount, assertValidRooms } from './guards';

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

/** Reverts `change` in `plan`, which may contain later edits. */
export function revertChange(plan: Plan, { before, after }: PlanChange): Plan {
  const items = revertRows(plan.items, before.items, after.items);
  const revertedRooms = revertRows(plan.rooms, before.rooms, after.rooms);

  // A room that the change created remains if a later edit put something in it.
  const usedRoomIds = new Set(items.map((row) => row.roomId));
  const revertedRoomsById = indexById(revertedRooms);
  const retainedRooms = plan.rooms.filter(
    ({ id }) => usedRoomIds.has(id) && !revertedRoomsById.has(id),
  );
  const rooms = normalizeSortOrder([...revertedRooms, ...retainedRooms]);

  assertValidRooms(rooms);
  assertItemCount(items.length);
  return { ...plan, rooms, items: normalizeSortOrder(items) };
}
