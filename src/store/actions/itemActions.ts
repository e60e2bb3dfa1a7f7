import { TICK_UNDO_TIMEOUT_MS } from '../../constants/timeouts';
import { findOpenBox } from '../../domain/boxes';
import { findById } from '../../domain/collections';
import * as edits from '../../domain/edits/items';
import { createItem, type ItemDraft } from '../../domain/rows';
import type { Item } from '../../domain/types';
import { strings } from '../../locales/en';
import type { UndoOffer } from '../writer';
import type { ActionContext } from './ActionContext';

export type ItemActions = {
  /** Resolves to the id of the new item, or to null when it was not saved. */
  addItem: (draft: ItemDraft) => Promise<string | null>;
  saveItem: (itemId: string, changes: edits.ItemChanges, boxId: string | null) => Promise<boolean>;
  setItemPacked: (item: Item, packed: boolean) => Promise<boolean>;
  /** Packs an item and offers the short Undo of Packing Day Mode. */
  packItemWithUndo: (item: Item) => Promise<boolean>;
  setItemsPacked: (itemIds: string[], packed: boolean) => Promise<boolean>;
  setItemsBox: (itemIds: string[], boxId: string | null) => Promise<boolean>;
  updateItems: (itemIds: string[], changes: edits.ItemChanges) => Promise<boolean>;
  deleteItems: (itemIds: string[]) => Promise<boolean>;
};

export function createItemActions({
  savePlan,
  getPlan,
  getRowContext,
}: ActionContext): ItemActions {
  const { notices } = strings;

  function describeItems(itemIds: string[]): string {
    const item = itemIds.length === 1 ? findById(getPlan().items, itemIds[0]) : undefined;
    return item?.name ?? strings.counts.items(itemIds.length);
  }

  function describeBoxChange(itemIds: string[], boxId: string | null): UndoOffer {
    const box = findById(getPlan().boxes, boxId);
    const subject = describeItems(itemIds);
    return {
      message: box ? notices.packedInBox(subject, box.number) : notices.boxCleared(subject),
    };
  }

  function savePacked(itemIds: string[], packed: boolean, undoOffer?: UndoOffer): Promise<boolean> {
    const { now } = getRowContext();
    return savePlan((plan) => edits.setItemsPacked(plan, itemIds, packed, now), undoOffer);
  }

  return {
    async addItem(draft) {
      const item = createItem(draft, getRowContext());
      return (await savePlan((plan) => edits.addItems(plan, [item]))) ? item.id : null;
    },

    saveItem(itemId, changes, boxId) {
      const { now } = getRowContext();
      const isBoxChanged = findById(getPlan().items, itemId)?.boxId !== boxId;
      return savePlan(
        (plan) =>
          edits.setItemsBox(edits.updateItems(plan, [itemId], changes), [itemId], boxId, now),
        isBoxChanged ? describeBoxChange([itemId], boxId) : undefined,
      );
    },

    setItemPacked(item, packed) {
      const box = packed ? undefined : findById(getPlan().boxes, item.boxId);
      return savePacked(
        [item.id],
        packed,
        box && { message: notices.takenOut(item.name, box.number) },
      );
    },

    packItemWithUndo(item) {
      const box = findOpenBox(getPlan().boxes, item.roomId);
      const message = box ? notices.packedInBox(item.name, box.number) : notices.packed(item.name);
      return savePacked([item.id], true, { message, timeoutMs: TICK_UNDO_TIMEOUT_MS });
    },

    setItemsPacked(itemIds, packed) {
      const formatMessage = packed ? notices.packed : notices.unpacked;
      return savePacked(itemIds, packed, { message: formatMessage(describeItems(itemIds)) });
    },

    setItemsBox(itemIds, boxId) {
      const { now } = getRowContext();
      return savePlan(
        (plan) => edits.setItemsBox(plan, itemIds, boxId, now),
        describeBoxChange(itemIds, boxId),
      );
    },

    updateItems(itemIds, changes) {
      const subject = describeItems(itemIds);
      const room = findById(getPlan().rooms, changes.roomId);
      const message = room ? notices.moved(subject, room.name) : notices.updated(subject);
      return savePlan((plan) => edits.updateItems(plan, itemIds, changes), { message });
    },

    deleteItems(itemIds) {
      const message = notices.deleted(describeItems(itemIds));
      return savePlan((plan) => edits.deleteItems(plan, itemIds), { message });
    },
  };
}
