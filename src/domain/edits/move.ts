import { updateById } from '../collections';
import type { LocalDate, Move, Plan, Timestamp } from '../types';

export function setMovingDate(plan: Plan, movingDate: LocalDate): Plan {
  return { ...plan, move: { ...plan.move, movingDate } };
}

export function setMilestoneDone(
  plan: Plan,
  milestoneId: string,
  done: boolean,
  now: Timestamp,
): Plan {
  const changes = { done, doneAt: done ? now : null };
  return { ...plan, milestones: updateById(plan.milestones, milestoneId, changes) };
}

/** Starts a new move with the same rooms, items, notes and focus areas. */
export function restartMove(
  plan: Plan,
  newMove: Pick<Move, 'id' | 'movingDate' | 'createdAt'>,
): Plan {
  return {
    move: { ...plan.move, ...newMove },
    rooms: plan.rooms,
    items: plan.items.map((item) =>
      item.packed ? { ...item, packed: false, packedAt: null } : item,
    ),
    milestones: plan.milestones.map((milestone) => ({ ...milestone, done: false, doneAt: null })),
  };
}
