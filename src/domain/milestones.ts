import { addCalendarDays } from './dates';
import type { Category, Item, LocalDate, Milestone, MilestoneKey } from './types';

const DAYS_BEFORE_MOVE: Record<MilestoneKey, number> = {
  SORTING: 28,
  FRAGILE: 14,
  HEAVY: 7,
  FINAL: 1,
};

export function getSuggestedDate(key: MilestoneKey, movingDate: LocalDate): LocalDate {
  return addCalendarDays(movingDate, -DAYS_BEFORE_MOVE[key]);
}

/** Returns the category whose remaining items the milestone counts, if any. */
export function getMilestoneCategory(key: MilestoneKey): Category | null {
  return key === 'FRAGILE' || key === 'HEAVY' ? key : null;
}

export function countUnpackedItems(items: Item[], category: Category): number {
  return items.filter((item) => item.category === category && !item.packed).length;
}

export function findNextMilestone(milestones: Milestone[]): Milestone | undefined {
  return milestones.find((milestone) => !milestone.done);
}
