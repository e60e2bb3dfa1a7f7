import { findOpenBox } from '../boxes';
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

function packItem(item: Item, boxId: string | null, now: Timestamp): Item {
  return { ...item, packed: true, packedAt: item.packedAt ?? now, boxId };
}

export function unpackItem(item: Item): Item {
  return item.packed ? { ...item, packed: false, packedAt: null, boxId: null } : item;
}

/** Packing puts an item into the open box of its room. Unpacking takes it out of its box. */
export function setItemsPacked(
  plan: Plan,
  itemIds: string[],
  packed: boolean,
  now: Timestamp,
): Plan {
  if (!packed) return mapItems(plan, itemIds, unpackItem);
  const openBoxes = plan.boxes.filter((box) => box.isOpen);
  return mapItems(plan, itemIds, (item) =>
    item.packed ? item : packItem(item, findOpenBox(openBoxes, item.roomId)?.id ?? null, now),
  );
}

/** Setting a box packs the item. Clearing it leaves the item packed. */
export function setItemsBox(
  plan: Plan,
  itemIds: string[],
  boxId: string | null,
  now: Timestamp,
): Plan {
  return mapItems(plan, itemIds, (item) =>
    boxId === null ? { ...item, boxId } : packItem(item, boxId, now),
  );
}
