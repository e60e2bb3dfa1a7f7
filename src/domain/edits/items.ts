import { appendRows } from '../ordering';
import type { NewItem } from '../rows';
import type { Item, ItemDetails, Plan, Timestamp } from '../types';
import { assertItemCount } from './guards';

export type ItemChanges = Partial<ItemDetails & Pick<Item, 'roomId'>>;

function mapItems(plan: Plan, itemIds: string[], transform: (item: Item) => Item): Plan {
  const ids = new Set(itemIds);
  return { ...plan, items: plan.items.map((item) => (ids.has(item.id) ? transform(item) : item)) };
}

export function addItems(plan: Plan, newItems: NewItem[]): Plan {
  assertItemCount(plan.items.length + newItems.length);
  return { ...plan, items: appendRows(plan.items, newItems) };
}

export function deleteItems(plan: Plan, itemIds: string[]): Plan {
  const ids = new Set(itemIds);
  return { ...plan, items: plan.items.filter((item) => !ids.has(item.id)) };
}

export function updateItems(plan: Plan, itemIds: string[], changes: ItemChanges): Plan {
  return mapItems(plan, itemIds, (item) => ({ ...item, ...changes }));
}

export function setItemsPacked(
  plan: Plan,
  itemIds: string[],
  packed: boolean,
  now: Timestamp,
): Plan {
  return mapItems(plan, itemIds, (item) =>
    item.packed === packed ? item : { ...item, packed, packedAt: packed ? now : null },
  );
}
