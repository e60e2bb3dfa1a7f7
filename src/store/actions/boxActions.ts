import type { ActionContext } from './ActionContext';
import * as edits from '../../domain/edits/boxes';
import type { Box } from '../../domain/types';
import { strings } from '../../locales/en';

export type BoxActions = {
  /** Resolves to the id of the new box, or to null when it was not saved. */
  startBox: (roomId: string) => Promise<string | null>;
  updateBox: (boxId: string, changes: edits.BoxChanges) => Promise<boolean>;
  deleteBox: (box: Box) => Promise<boolean>;
};

export function createBoxActions({ savePlan, getRowContext }: ActionContext): BoxActions {
  return {
    async startBox(roomId) {
      const { createId, now } = getRowContext();
      const newBox = { id: createId(), roomId, createdAt: now };
      const isSaved = await savePlan((plan) => edits.startBox(plan, newBox));
      return isSaved ? newBox.id : null;
    },

    updateBox: (boxId, changes) => savePlan((plan) => edits.updateBox(plan, boxId, changes)),

    deleteBox(box) {
      const message = strings.notices.deleted(strings.boxes.name(box.number));
      return savePlan((plan) => edits.deleteBox(plan, box.id), { message });
    },
  };
}
