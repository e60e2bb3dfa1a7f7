import type { StoreApi } from 'zustand';

import type { Completion } from '../domain/progress';
import type { AppData, LocalDate, Plan } from '../domain/types';

export type Notice = {
  message: string;
  detail?: string;
  onUndo?: () => Promise<boolean>;
  timeoutMs?: number;
};

export type AppState = AppData & {
  today: LocalDate;
  /** Shown in the snackbar. A new notice replaces the current one. */
  notice: Notice | null;
  /** The completion that is being celebrated. */
  completion: Completion | null;
};

export type StateStore = StoreApi<AppState>;

export function requirePlan({ plan }: AppData): Plan {
  if (!plan) throw new Error('plan is null: setup is not complete');
  return plan;
}
