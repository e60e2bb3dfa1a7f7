import { MAX_BOX_COUNT, MAX_ITEM_COUNT, MAX_ROOM_COUNT } from '../../constants/limits';
import { strings } from '../../locales/en';
import { getNameKey } from '../text';
import type { Room } from '../types';
import { UserFacingError } from '../UserFacingError';

export function assertItemCount(itemCount: number): void {
  if (itemCount > MAX_ITEM_COUNT) throw new UserFacingError(strings.limits.items);
}

export function assertBoxCount(boxCount: number): void {
  if (boxCount > MAX_BOX_COUNT) throw new UserFacingError(strings.limits.boxes);
}

export function assertRoomCount(roomCount: number): void {
  if (roomCount > MAX_ROOM_COUNT) throw new UserFacingError(strings.limits.rooms);
}

export function assertValidRooms(rooms: Room[]): void {
  assertRoomCount(rooms.length);
  const nameKeys = new Set(rooms.map((room) => getNameKey(room.name)));
  if (nameKeys.size < rooms.length) throw new UserFacingError(strings.validation.duplicateRoom);
}
