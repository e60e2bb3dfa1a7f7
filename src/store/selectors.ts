import { memoizeOne } from 'memoize-one';

import { areArraysEqual } from '../domain/collections';
import { haveSamePackingOrder, sortForPackingDay } from '../domain/ordering';
import type { Item, Plan } from '../domain/types';

// Each cache holds its latest result, which all subscribers share. A tick changes no array index,
// so the caches of indexes stay valid and a tick needs no hashing or sorting.

const buildIndexesById = memoizeOne(
  (items: Item[]) => new Map(items.map((item, index) => [item.id, index])),
  ([items], [previous]) => areArraysEqual(items, previous, (left, right) => left.id === right.id),
);

const selectIndexesById = memoizeOne((plan: Plan) => buildIndexesById(plan.items));

const selectPackingIndexes = memoizeOne(
  (plan: Plan) => {
    const indexesById = selectIndexesById(plan);
    return sortForPackingDay(plan.items, plan.rooms).map(
      (item) => indexesById.get(item.id) as number,
    );
  },
  ([plan], [previous]) =>
    plan.rooms === previous.rooms &&
    areArraysEqual(plan.items, previous.items, haveSamePackingOrder),
);

export function selectItem(plan: Plan, itemId: string): Item | undefined {
  const index = selectIndexesById(plan).get(itemId);
  return index === undefined ? undefined : plan.items[index];
}

/** Returns all items, packed or not, in the order of Packing Day Mode. */
export function selectPackingOrder(plan: Plan): Item[] {
  return selectPackingIndexes(plan).map((index) => plan.items[index] as Item);
}
