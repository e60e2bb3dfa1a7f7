import { findById, groupBy } from './collections';
import { memoizeByIdentity } from './memoizeByIdentity';
import type { Box, Item, Plan } from './types';

export type BoxSummary = {
  box: Box;
  roomName: string | null;
  items: Item[];
  isFragile: boolean;
  isHeavy: boolean;
};

const NO_ITEMS: Item[] = [];

export function findOpenBox(boxes: Box[], roomId: string | null): Box | undefined {
  return boxes.find((box) => box.isOpen && box.roomId === roomId);
}

export function countArrivedBoxes(boxes: Box[]): number {
  return boxes.filter((box) => box.arrived).length;
}

const groupItemsByBoxId = memoizeByIdentity((items: Item[]) =>
  groupBy(items, (item) => item.boxId),
);

/** Returns the same array for as long as `plan.items` is unchanged. */
export function getBoxContents(plan: Plan, boxId: string): Item[] {
  return groupItemsByBoxId(plan.items).get(boxId) ?? NO_ITEMS;
}

export function summarizeBox(plan: Plan, box: Box): BoxSummary {
  const items = getBoxContents(plan, box.id);
  return {
    box,
    roomName: findById(plan.rooms, box.roomId)?.name ?? null,
    items,
    isFragile: items.some((item) => item.category === 'FRAGILE'),
    isHeavy: items.some((item) => item.category === 'HEAVY'),
  };
}
