import { groupBy } from '../collections';
import { getNameKey } from '../text';
import type { Plan } from '../types';
import type { ImportGroup, ImportRow } from './types';

export type PreviewRow = ImportRow & { isDuplicate: boolean };

export type PreviewGroup = {
  roomName: string;
  isNewRoom: boolean;
  /** True for the items that had no room, which go to `defaultRoomName`. */
  usesDefaultRoom: boolean;
  rows: PreviewRow[];
};

/** Matches each group to a room of `plan`, and marks the items that the room already has. */
export function buildPreview(
  groups: ImportGroup[],
  plan: Plan,
  defaultRoomName: string,
): PreviewGroup[] {
  const itemsByRoomId = groupBy(plan.items, (item) => item.roomId);
  const roomsByNameKey = new Map(plan.rooms.map((room) => [getNameKey(room.name), room]));
  return groups.map((group) => {
    const roomName = group.roomName ?? defaultRoomName;
    const room = roomsByNameKey.get(getNameKey(roomName));
    const existingItems = (room && itemsByRoomId.get(room.id)) ?? [];
    const existingNameKeys = new Set(existingItems.map((item) => getNameKey(item.name)));
    return {
      roomName: room?.name ?? roomName,
      isNewRoom: room === undefined,
      usesDefaultRoom: group.roomName === null,
      rows: group.rows.map((row) => ({
        ...row,
        isDuplicate: existingNameKeys.has(getNameKey(row.item.name)),
      })),
    };
  });
}

/** The user's ticks by line number. A row without an entry has its default state. */
export type RowChoices = ReadonlyMap<number, boolean>;

export function isRowSelected(row: PreviewRow, choices: RowChoices): boolean {
  return choices.get(row.lineNumber) ?? (row.isValid && !row.isDuplicate);
}

export type ImportedRoom = { roomName: string; items: ImportRow['item'][] };

/** Omits each room whose rows are all unticked. A new room that the source lists as empty stays. */
export function getSelectedRooms(groups: PreviewGroup[], choices: RowChoices): ImportedRoom[] {
  return groups.flatMap(({ roomName, isNewRoom, rows }) => {
    const items = rows.filter((row) => isRowSelected(row, choices)).map((row) => row.item);
    return items.length > 0 || (isNewRoom && rows.length === 0) ? [{ roomName, items }] : [];
  });
}
