import type { ActionContext } from './ActionContext';
import { findById } from '../../domain/collections';
import * as edits from '../../domain/edits/boxes';
import type { Box } from '../../domain/types';
import { strings } from '../../locales/en';

export type BoxActions = {
  /** Resolves to the new box, or to undefined when it was not saved. */
  startBox: (roomId: string) => Promise<Box | undefined>;
  updateBox: (boxId: string, changes: edits.BoxChanges) => Promise<boolean>;
  deleteBox: (box: Box) => Promise<boolean>;
};

export function createBoxActions({ savePlan, getPlan, getRowContext }: ActionContext): BoxActions {
  return {
    async startBox(roomId) {
      const { createId, now } = getRowContext();
      const newBox = { id: createId(), roomId, createdAt: now };
      const isSaved = await savePlan((plan) => edits.startBox(plan, newBox));
      return isSaved ? findById(getPlan().boxes, newBox.id) : undefined;
    },

    updateBox: (boxId, changes) => savePlan((plan) => edits.updateBox(plan, boxId, changes)),

    deleteBox(box) {
      const message = strings.notices.deleted(strings.boxes.name(box.number));
      return savePlan((plan) => edits.deleteBox(plan, box.id), { message });
    },
  };
}
