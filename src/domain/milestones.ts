import { addCalendarDays } from './dates';
import type { Item, LocalDate, Milestone, MilestoneKey } from './types';

const DAYS_BEFORE_MOVE: Record<MilestoneKey, number> = {
  SORTING: 28,
  FRAGILE: 14,
  HEAVY: 7,
  FINAL: 1,
};

export function getSuggestedDate(key: MilestoneKey, movingDate: LocalDate): LocalDate {
  return addCalendarDays(movingDate, -DAYS_BEFORE_MOVE[key]);
}

/** Counts the unpacked items in the milestone's category. Returns null when it has no category. */
export function countMilestoneItems(key: MilestoneKey, items: Item[]): number | null {
  if (key !== 'FRAGILE' && key !== 'HEAVY') return null;
  return items.filter((item) => item.category === key && !item.packed).length;
}

export function findNextMilestone(milestones: Milestone[]): Milestone | undefined {
  return milestones.find((milestone) => !milestone.done);
}
