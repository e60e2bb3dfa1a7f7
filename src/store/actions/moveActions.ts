import { vacuumDatabase } from '../../db/repository';
import * as edits from '../../domain/edits/move';
import { buildPlan, type QuizAnswers } from '../../domain/seeding';
import type { LocalDate, Plan, Settings } from '../../domain/types';
import { strings } from '../../locales/en';
import { requirePlan } from '../state';
import type { ActionContext } from './ActionContext';

export type MoveActions = {
  updateSettings: (changes: Partial<Omit<Settings, 'setupComplete'>>) => Promise<boolean>;
  setMovingDate: (movingDate: LocalDate) => Promise<boolean>;
  setMilestoneDone: (milestoneId: string, done: boolean) => Promise<boolean>;
  createPlan: (answers: QuizAnswers) => Promise<boolean>;
  replacePlan: (replacement: Plan) => Promise<boolean>;
  restartMove: (movingDate: LocalDate) => Promise<boolean>;
  wipePlan: () => Promise<boolean>;
};

export function createMoveActions(context: ActionContext): MoveActions {
  const { store, queue, services, saveSettings, savePlan, replaceData, getRowContext } = context;

  function replacePlan(replacement: Plan): Promise<boolean> {
    return replaceData(({ plan, settings }) => ({
      plan: edits.replacePlan(plan, replacement),
      settings: { ...settings, onboardingSeen: true, setupComplete: true },
    }));
  }

  return {
    updateSettings: saveSettings,

    setMovingDate: (movingDate) => savePlan((plan) => edits.setMovingDate(plan, movingDate)),

    setMilestoneDone(milestoneId, done) {
      const { now } = getRowContext();
      return savePlan((plan) => edits.setMilestoneDone(plan, milestoneId, done, now));
    },

    createPlan: (answers) => replacePlan(buildPlan(answers, getRowContext())),

    replacePlan,

    restartMove(movingDate) {
      const { createId, now } = getRowContext();
      const newMove = { id: createId(), movingDate, createdAt: now };
      return replaceData((data) => ({
        ...data,
        plan: edits.restartMove(requirePlan(data), newMove),
      }));
    },

    async wipePlan() {
      const isSaved = await replaceData(({ settings }) => ({
        plan: null,
        settings: { theme: settings.theme, onboardingSeen: false, setupComplete: false },
      }));
      if (!isSaved) return false;
      await Promise.all([queue.enqueueTask(vacuumDatabase), services.files.deleteExports()]).catch(
        () => store.setState({ notice: { message: strings.wipe.cleanupFailed } }),
      );
      return true;
    },
  };
}
