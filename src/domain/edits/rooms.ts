import { findById, updateById } from '../collections';
import { appendRows } from '../ordering';
import type { NewItem, NewRoom } from '../rows';
import { getNameKey } from '../text';
import type { Plan } from '../types';
import { assertValidRooms } from './guards';
import { addItems } from './items';

export function addRooms(plan: Plan, newRooms: NewRoom[]): Plan {
  const rooms = appendRows(plan.rooms, newRooms);
  assertValidRooms(rooms);
  return { ...plan, rooms };
}

export function renameRoom(plan: Plan, roomId: string, name: string): Plan {
  const rooms = updateById(plan.rooms, roomId, { name });
  assertValidRooms(rooms);
  return { ...plan, rooms };
}

export function reorderRoom(plan: Plan, roomId: string, targetIndex: number): Plan {
  const room = findById(plan.rooms, roomId);
  if (!room) return plan;
  const rooms = plan.rooms.filter((other) => other !== room);
  rooms.splice(targetIndex, 0, room);
  return { ...plan, rooms: rooms.map((other, sortOrder) => ({ ...other, sortOrder })) };
}

/** Deletes a room with its items and boxes, except boxes that hold items of other rooms. */
export function deleteRoom(plan: Plan, roomId: string): Plan {
  const items = plan.items.filter((item) => item.roomId !== roomId);
  const usedBoxIds = new Set(items.map((item) => item.boxId));
  const boxes = plan.boxes
    .filter((box) => box.roomId !== roomId || usedBoxIds.has(box.id))
    .map((box) => (box.roomId === roomId ? { ...box, roomId: null, isOpen: false } : box));
  return { ...plan, rooms: plan.rooms.filter((room) => room.id !== roomId), items, boxes };
}

export type RoomContents = { room: NewRoom; items: NewItem[] };

/** Adds rooms with their items. An existing room with the same name key receives the items. */
export function mergeRooms(plan: Plan, contents: RoomContents[]): Plan {
  const roomIdsByNameKey = new Map(plan.rooms.map((room) => [getNameKey(room.name), room.id]));
  const newRooms: NewRoom[] = [];
  const newItems: NewItem[] = [];
  for (const { room, items } of contents) {
    const nameKey = getNameKey(room.name);
    const roomId = roomIdsByNameKey.get(nameKey) ?? room.id;
    if (roomId === room.id) newRooms.push(room);
    roomIdsByNameKey.set(nameKey, roomId);
    for (const item of items) newItems.push({ ...item, roomId });
  }
  return addItems(addRooms(plan, newRooms), newItems);
}
