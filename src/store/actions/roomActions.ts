import type { ActionContext } from './ActionContext';
import * as edits from '../../domain/edits/rooms';
import type { ImportedRoom } from '../../domain/import/preview';
import { createItem, createRoom } from '../../domain/rows';
import type { Room } from '../../domain/types';
import { strings } from '../../locales/en';

export type RoomActions = {
  /** Resolves to the id of the new room, or to null when it was not saved. */
  addRoom: (name: string) => Promise<string | null>;
  renameRoom: (roomId: string, name: string) => Promise<boolean>;
  reorderRoom: (roomId: string, targetIndex: number) => Promise<boolean>;
  deleteRoom: (room: Room) => Promise<boolean>;
  importRooms: (importedRooms: ImportedRoom[]) => Promise<boolean>;
};

export function createRoomActions({ savePlan, getRowContext }: ActionContext): RoomActions {
  return {
    async addRoom(name) {
      const room = createRoom(name, getRowContext());
      return (await savePlan((plan) => edits.addRooms(plan, [room]))) ? room.id : null;
    },

    renameRoom: (roomId, name) => savePlan((plan) => edits.renameRoom(plan, roomId, name)),

    reorderRoom: (roomId, targetIndex) =>
      savePlan((plan) => edits.reorderRoom(plan, roomId, targetIndex)),

    deleteRoom(room) {
      const message = strings.notices.deleted(room.name);
      return savePlan((plan) => edits.deleteRoom(plan, room.id), { message });
    },

    importRooms(importedRooms) {
      const context = getRowContext();
      const contents = importedRooms.map(({ roomName, items }) => {
        const room = createRoom(roomName, context);
        return {
          room,
          items: items.map((item) => createItem({ ...item, roomId: room.id }, context)),
        };
      });
      const itemCount = contents.flatMap(({ items }) => items).length;
      const message = strings.notices.added(
        strings.counts.itemsOrRooms(itemCount, contents.length),
      );
      return savePlan((plan) => edits.mergeRooms(plan, contents), { message });
    },
  };
}
