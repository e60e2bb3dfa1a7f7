import { groupBy } from './collections';
import { foldText } from './foldText';
import { PRIORITIES, type Item, type Room } from './types';

type Ordered = { sortOrder: number };

const PADDED_NUMBER_LENGTH = 10;

/** Appends `newRows`, numbering their `sortOrder` after that of the last existing row. */
export function appendRows<T>(rows: (T & Ordered)[], newRows: T[]): (T & Ordered)[] {
  const firstSortOrder = (rows.at(-1)?.sortOrder ?? -1) + 1;
  return rows.concat(newRows.map((row, index) => ({ ...row, sortOrder: firstSortOrder + index })));
}

/** Sorts by `sortOrder` and increments duplicate values. The earlier row wins a tie. */
export function normalizeSortOrder<T extends Ordered>(rows: T[]): T[] {
  let sortOrder = -1;
  return [...rows]
    .sort((left, right) => left.sortOrder - right.sortOrder)
    .map((row) => {
      sortOrder = Math.max(row.sortOrder, sortOrder + 1);
      return sortOrder === row.sortOrder ? row : { ...row, sortOrder };
    });
}

function splitByRoom(items: Item[], rooms: Room[]): Item[][] {
  const itemsByRoomId = groupBy(items, (item) => item.roomId);
  return rooms.map((room) => itemsByRoomId.get(room.id) ?? []);
}

/** Sorts by room order and keeps the given order within each room. */
export function sortByRoom(items: Item[], rooms: Room[]): Item[] {
  return splitByRoom(items, rooms).flat();
}

/** Compares precomputed keys, because Hermes makes a native call for each `Intl.Collator` comparison. */
function sortByName(items: Item[]): Item[] {
  return items
    .map((item) => ({
      item,
      key: foldText(item.name).replace(/\d+/g, (digits) =>
        digits.padStart(PADDED_NUMBER_LENGTH, '0'),
      ),
    }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ item }) => item);
}

/** Sorts by priority, then room order, then name. */
export function sortForPackingDay(items: Item[], rooms: Room[]): Item[] {
  const itemsByPriority = groupBy(items, (item) => item.priority);
  return PRIORITIES.flatMap((priority) =>
    splitByRoom(itemsByPriority.get(priority) ?? [], rooms),
  ).flatMap(sortByName);
}

/** Whether two versions of a row agree in every field that `sortForPackingDay` depends on. */
export function haveSamePackingOrder(left: Item, right: Item): boolean {
  return (
    left.id === right.id &&
    left.priority === right.priority &&
    left.roomId === right.roomId &&
    left.name === right.name
  );
}
