import { requirePlan, type Notice, type StateStore } from './state';
import type { DataChange, Mutation, WriteOptions, WriteQueue } from './writeQueue';
import { classifyDatabaseError } from '../db/openDatabase';
import { revertChange, type PlanChange } from '../domain/edits/undo';
import { findCompletion } from '../domain/progress';
import type { Plan, Settings } from '../domain/types';
import { getErrorMessage } from '../domain/UserFacingError';
import { strings } from '../locales/en';

export type UndoOffer = Pick<Notice, 'message' | 'timeoutMs'>;

/** Each method resolves to whether the change was saved. A failure is reported as a notice. */
export type Writer = {
  saveSettings: (changes: Partial<Settings>) => Promise<boolean>;
  savePlan: (edit: (plan: Plan) => Plan, undoOffer?: UndoOffer) => Promise<boolean>;
  /** Replaces the whole plan. Screens keep the old plan until the new one is committed. */
  replaceData: (mutation: Mutation) => Promise<boolean>;
};

function toMutation(edit: (plan: Plan) => Plan): Mutation {
  return (data) => ({ ...data, plan: edit(requirePlan(data)) });
}

export function createWriter(store: StateStore, queue: WriteQueue): Writer {
  /** Incremented by each replacement. Undo applies only to a change of the current generation. */
  let planGeneration = 0;

  async function tryWrite(mutation: Mutation, options?: WriteOptions): Promise<DataChange | null> {
    try {
      return await queue.writeData(mutation, options);
    } catch (error) {
      const message = getErrorMessage(error, strings.common.saveFailed);
      const detail =
        classifyDatabaseError(error) === 'diskFull' ? strings.common.diskFull : undefined;
      store.setState({ notice: { message, detail } });
      return null;
    }
  }

  function offerUndo(change: PlanChange, offer: UndoOffer, generation: number): void {
    const onUndo = async (): Promise<boolean> => {
      if (store.getState().notice?.onUndo !== onUndo || generation !== planGeneration) return false;
      store.setState({ notice: null, completion: null });
      const isSaved = (await tryWrite(toMutation((plan) => revertChange(plan, change)))) !== null;
      // The failure notice keeps the Undo button, so that deleted rows stay recoverable.
      if (!isSaved) store.setState(({ notice }) => ({ notice: notice && { ...notice, onUndo } }));
      return isSaved;
    };
    store.setState({ notice: { ...offer, onUndo } });
  }

  return {
    async saveSettings(changes) {
      const change = await tryWrite((data) => ({
        ...data,
        settings: { ...data.settings, ...changes },
      }));
      return change !== null;
    },

    async savePlan(edit, undoOffer) {
      const generation = planGeneration;
      const change = await tryWrite(toMutation(edit));
      if (!change) return false;
      const before = requirePlan(change.before);
      const after = requirePlan(change.after);
      const completion = findCompletion(before, after);
      if (completion) store.setState({ completion });
      if (undoOffer) offerUndo({ before, after }, undoOffer, generation);
      return true;
    },

    async replaceData(mutation) {
      planGeneration += 1;
      store.setState({ notice: null, completion: null });
      return (await tryWrite(mutation, { isOptimistic: false })) !== null;
    },
  };
}
