import { appendRows } from './ordering';
import { createItem, createRoom, findPresetTemplate } from './rows';
import {
  MILESTONE_KEYS,
  type FocusAreas,
  type ItemDetails,
  type LocalDate,
  type Plan,
  type Priority,
  type RowContext,
} from './types';
import type { TemplateItem } from '../constants/templates';
import { strings } from '../locales/en';

export type QuizAnswers = {
  movingDate: LocalDate;
  roomNames: string[];
  focusAreas: FocusAreas;
  isFurnished: boolean;
};

type PriorityInput = Pick<TemplateItem, 'category' | 'defaultPriority' | 'isEssential'>;

/** Applies the focus areas in order, so a later rule overrides an earlier one. */
export function calculatePriority(item: PriorityInput, focusAreas: FocusAreas): Priority {
  let priority = item.defaultPriority;
  if (focusAreas.focusFragileFirst && item.category === 'FRAGILE') priority = 'HIGH';
  if (focusAreas.focusHeavyEarly && item.category === 'HEAVY' && priority === 'LOW') {
    priority = 'MEDIUM';
  }
  if (focusAreas.focusEssentialsLast && item.isEssential) priority = 'LOW';
  return priority;
}

export function getTemplateItemDetails(item: TemplateItem, focusAreas: FocusAreas): ItemDetails {
  const priority = calculatePriority(item, focusAreas);
  return { name: item.name, category: item.category, priority, quantity: 1, note: null };
}

function getSeedItems(roomName: string, isFurnished: boolean): TemplateItem[] {
  const items = findPresetTemplate(roomName)?.items ?? [];
  return isFurnished ? items.filter((item) => !item.isFurniture) : items;
}

export function estimateItemCount(roomNames: string[], isFurnished: boolean): number {
  return roomNames.flatMap((roomName) => getSeedItems(roomName, isFurnished)).length;
}

export function buildPlan(answers: QuizAnswers, context: RowContext): Plan {
  const { movingDate, roomNames, focusAreas, isFurnished } = answers;
  const rooms = roomNames.map((name) => createRoom(name, context));
  const items = rooms.flatMap((room) =>
    getSeedItems(room.name, isFurnished).map((item) =>
      createItem({ ...getTemplateItemDetails(item, focusAreas), roomId: room.id }, context),
    ),
  );
  return {
    move: {
      id: context.createId(),
      movingDate,
      nextBoxNumber: 1,
      createdAt: context.now,
      ...focusAreas,
    },
    rooms: appendRows([], rooms),
    items: appendRows([], items),
    milestones: MILESTONE_KEYS.map((key, sortOrder) => ({
      id: context.createId(),
      key,
      title: strings.milestones[key],
      sortOrder,
      done: false,
      doneAt: null,
    })),
    boxes: [],
  };
}
