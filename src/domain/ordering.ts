import { groupBy } from './collections';
import { PRIORITIES, type Item, type Room } from './types';

type Ordered = { sortOrder: number };

// `localeCompare` constructs a collator on every call in Hermes.
const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'accent' });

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

/** Sorts by priority, then room order, then name. */
export function sortForPackingDay(items: Item[], rooms: Room[]): Item[] {
  const itemsByPriority = groupBy(items, (item) => item.priority);
  return PRIORITIES.flatMap((priority) =>
    splitByRoom(itemsByPriority.get(priority) ?? [], rooms),
  ).flatMap((group) => group.sort((left, right) => nameCollator.compare(left.name, right.name)));
}
