import { memoizeByIdentity } from './memoizeByIdentity';
import type { Item, Plan, Room } from './types';

export type Progress = { packedCount: number; itemCount: number };
export type PlanProgress = { overall: Progress; byRoomId: Map<string, Progress> };

const EMPTY_PROGRESS: Progress = { packedCount: 0, itemCount: 0 };

export const calculateProgress = memoizeByIdentity((items: Item[]): PlanProgress => {
  const overall = { packedCount: 0, itemCount: items.length };
  const byRoomId = new Map<string, Progress>();
  for (const item of items) {
    let roomProgress = byRoomId.get(item.roomId);
    if (!roomProgress) {
      roomProgress = { ...EMPTY_PROGRESS };
      byRoomId.set(item.roomId, roomProgress);
    }
    roomProgress.itemCount += 1;
    if (item.packed) {
      roomProgress.packedCount += 1;
      overall.packedCount += 1;
    }
  }
  return { overall, byRoomId };
});

export function getRoomProgress(progress: PlanProgress, roomId: string): Progress {
  return progress.byRoomId.get(roomId) ?? EMPTY_PROGRESS;
}

export function calculatePercent({ packedCount, itemCount }: Progress): number {
  // Multiplying first avoids a floating-point error: 174 / 600 * 100 is 28.999….
  return itemCount === 0 ? 0 : Math.floor((packedCount * 100) / itemCount);
}

export function countRemaining({ packedCount, itemCount }: Progress): number {
  return itemCount - packedCount;
}

export function isComplete(progress: Progress): boolean {
  return progress.itemCount > 0 && countRemaining(progress) === 0;
}

/** Returns the items to pack per day, or null when no items or no days remain. */
export function calculateDailyPace(progress: Progress, daysLeft: number): number | null {
  const remainingCount = countRemaining(progress);
  return remainingCount > 0 && daysLeft > 0 ? Math.ceil(remainingCount / daysLeft) : null;
}

export type Completion = { rooms: Room[]; isWholeHome: boolean };

/** Returns the rooms that packing completed between two versions of a plan, if any. */
export function findCompletion(before: Plan, after: Plan): Completion | null {
  const previous = calculateProgress(before.items);
  const current = calculateProgress(after.items);
  if (current.overall.packedCount <= previous.overall.packedCount) return null;
  const rooms = after.rooms.filter(
    ({ id }) =>
      isComplete(getRoomProgress(current, id)) && countRemaining(getRoomProgress(previous, id)) > 0,
  );
  return rooms.length > 0 ? { rooms, isWholeHome: isComplete(current.overall) } : null;
}
