import { findOpenBox } from '../boxes';
import { findById, updateById } from '../collections';
import type { Box, Plan } from '../types';
import { assertBoxCount } from './guards';

export type BoxChanges = Partial<Pick<Box, 'label' | 'openFirst' | 'arrived' | 'isOpen'>>;

function closeOpenBox(boxes: Box[], roomId: string | null): Box[] {
  const openBox = findOpenBox(boxes, roomId);
  return openBox ? updateById(boxes, openBox.id, { isOpen: false }) : boxes;
}

/** Adds an open box with the next number, and closes the room's previous box. */
export function startBox(plan: Plan, newBox: Pick<Box, 'id' | 'roomId' | 'createdAt'>): Plan {
  assertBoxCount(plan.boxes.length + 1);
  const number = plan.move.nextBoxNumber;
  const box = { ...newBox, number, label: null, isOpen: true, openFirst: false, arrived: false };
  return {
    ...plan,
    move: { ...plan.move, nextBoxNumber: number + 1 },
    boxes: [...closeOpenBox(plan.boxes, box.roomId), box],
  };
}

export function updateBox(plan: Plan, boxId: string, changes: BoxChanges): Plan {
  const box = findById(plan.boxes, boxId);
  const boxes = box && changes.isOpen ? closeOpenBox(plan.boxes, box.roomId) : plan.boxes;
  return { ...plan, boxes: updateById<Box>(boxes, boxId, changes) };
}

/** Deletes a box. Its items stay packed. */
export function deleteBox(plan: Plan, boxId: string): Plan {
  return {
    ...plan,
    items: plan.items.map((item) => (item.boxId === boxId ? { ...item, boxId: null } : item)),
    boxes: plan.boxes.filter((box) => box.id !== boxId),
  };
}
