import { memoizeOne } from 'memoize-one';
import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Actions, AppStore } from './appStore';
import { requirePlan, type AppState } from './state';
import { calculateDaysLeft } from '../domain/dates';
import {
  calculateProgress,
  getRoomProgress,
  type PlanProgress,
  type Progress,
} from '../domain/progress';
import type { LocalDate, Plan } from '../domain/types';
import { useRequiredContext } from '../hooks/useRequiredContext';

export const AppStoreContext = createContext<AppStore | null>(null);

const getCachedProgress = memoizeOne(calculateProgress);

export function useAppStore(): AppStore {
  return useRequiredContext(AppStoreContext, 'AppStoreContext');
}

export function useActions(): Actions {
  return useAppStore().actions;
}

export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useAppStore().store, selector);
}

/** For components that are mounted only while a plan exists. */
export function usePlan<T>(selector: (plan: Plan) => T): T {
  return useAppState((state) => selector(requirePlan(state)));
}

export function useProgress(): PlanProgress {
  return usePlan((plan) => getCachedProgress(plan.items));
}

export function useRoomProgress(roomId: string): Progress {
  return usePlan(useShallow((plan) => getRoomProgress(getCachedProgress(plan.items), roomId)));
}

export function useToday(): LocalDate {
  return useAppState((state) => state.today);
}

export function useDaysLeft(): number {
  return calculateDaysLeft(
    usePlan((plan) => plan.move.movingDate),
    useToday(),
  );
}
