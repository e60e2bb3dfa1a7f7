import { memoizeOne } from 'memoize-one';

import { areArraysEqual, indexById } from '../domain/collections';
import { haveSamePackingOrder, sortForPackingDay } from '../domain/ordering';
import { calculateProgress } from '../domain/progress';
import type { Plan } from '../domain/types';

// Each selector caches its latest result, which all subscribers share.

export const selectProgress = memoizeOne(({ items }: Plan) => calculateProgress(items));

export const selectItemsById = memoizeOne(({ items }: Plan) => indexById(items));

/** The ids of all items, packed or not, so that a tick does not cause another sort. */
export const selectPackingOrder = memoizeOne(
  ({ items, rooms }: Plan) => sortForPackingDay(items, rooms).map((item) => item.id),
  ([plan], [previous]) =>
    plan.rooms === previous.rooms &&
    areArraysEqual(plan.items, previous.items, haveSamePackingOrder),
);
