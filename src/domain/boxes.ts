import { groupBy, indexById } from './collections';
import type { Box, Item, Plan } from './types';

export type BoxSummary = {
  box: Box;
  roomName: string | null;
  items: Item[];
  isFragile: boolean;
  isHeavy: boolean;
};

export function findOpenBox(boxes: Box[], roomId: string | null): Box | undefined {
  return boxes.find((box) => box.isOpen && box.roomId === roomId);
}

export function countArrivedBoxes(boxes: Box[]): number {
  return boxes.filter((box) => box.arrived).length;
}

export function summarizeBoxes({ boxes, items, rooms }: Plan): BoxSummary[] {
  const itemsByBoxId = groupBy(items, (item) => item.boxId);
  const roomsById = indexById(rooms);
  return boxes.map((box) => {
    const contents = itemsByBoxId.get(box.id) ?? [];
    return {
      box,
      roomName: roomsById.get(box.roomId)?.name ?? null,
      items: contents,
      isFragile: contents.some((item) => item.category === 'FRAGILE'),
      isHeavy: contents.some((item) => item.category === 'HEAVY'),
    };
  });
}
