import { searchItems } from './search';
import type { Box, Category, Item, Priority } from './types';

export type ItemFilters = {
  roomIds: ReadonlySet<string>;
  categories: ReadonlySet<Category>;
  priorities: ReadonlySet<Priority>;
  hidePacked: boolean;
  query: string;
};

export const NO_FILTERS: ItemFilters = {
  roomIds: new Set(),
  categories: new Set(),
  priorities: new Set(),
  hidePacked: false,
  query: '',
};

export function hasActiveFilters(filters: ItemFilters): boolean {
  const chipCount = filters.roomIds.size + filters.categories.size + filters.priorities.size;
  return chipCount > 0 || filters.hidePacked || filters.query.trim() !== '';
}

function matchesGroup<T>(group: ReadonlySet<T>, value: T): boolean {
  return group.size === 0 || group.has(value);
}

/** Values within a group combine with OR. Groups combine with AND. */
export function filterItems(items: Item[], boxes: Box[], filters: ItemFilters): Item[] {
  if (!hasActiveFilters(filters)) return items;
  return searchItems(items, boxes, filters.query).filter(
    (item) =>
      matchesGroup(filters.roomIds, item.roomId) &&
      matchesGroup(filters.categories, item.category) &&
      matchesGroup(filters.priorities, item.priority) &&
      !(filters.hidePacked && item.packed),
  );
}
