import { updateById } from '../collections';
import type { LocalDate, Move, Plan, Timestamp } from '../types';
import { unpackItem } from './items';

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
    move: { ...plan.move, ...newMove, nextBoxNumber: 1 },
    rooms: plan.rooms,
    items: plan.items.map(unpackItem),
    milestones: plan.milestones.map((milestone) => ({ ...milestone, done: false, doneAt: null })),
    boxes: [],
  };
}

/** An older backup of the same move must not cause later box numbers to be issued again. */
export function replacePlan(current: Plan | null, replacement: Plan): Plan {
  if (current?.move.id !== replacement.move.id) return replacement;
  const nextBoxNumber = Math.max(current.move.nextBoxNumber, replacement.move.nextBoxNumber);
  return { ...replacement, move: { ...replacement.move, nextBoxNumber } };
}
