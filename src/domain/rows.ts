import { getNameKey } from './text';
import type { Item, ItemDetails, Room, RowContext } from './types';
import { ROOM_TEMPLATES, type SeedTemplate } from '../constants/templates';

/** Rows receive their `sortOrder` when they are added to a plan. */
export type NewRoom = Omit<Room, 'sortOrder'>;
export type NewItem = Omit<Item, 'sortOrder'>;

export type ItemDraft = ItemDetails & { roomId: string; packed?: boolean; boxId?: string | null };

const TEMPLATES_BY_NAME_KEY = new Map(
  ROOM_TEMPLATES.map((template) => [getNameKey(template.roomName), template]),
);

export function findPresetTemplate(roomName: string): SeedTemplate | undefined {
  return TEMPLATES_BY_NAME_KEY.get(getNameKey(roomName));
}

export function createRoom(name: string, { createId, now }: RowContext): NewRoom {
  return { id: createId(), name, isPreset: findPresetTemplate(name) !== undefined, createdAt: now };
}

export function createItem(draft: ItemDraft, { createId, now }: RowContext): NewItem {
  const { boxId = null, packed = boxId !== null } = draft;
  return { ...draft, id: createId(), packed, packedAt: packed ? now : null, boxId, createdAt: now };
}
