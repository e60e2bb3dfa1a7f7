import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useStoreWithEqualityFn } from 'zustand/traditional';

import type { Actions, AppStore } from './appStore';
import { requirePlan, type AppState } from './state';
import { areArraysEqual } from '../domain/collections';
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

/** Returns the same array until the ids change, so an edit within a row does not render its list. */
export function useItemIds(selectIds: (plan: Plan) => string[]): string[] {
  const { store } = useAppStore();
  return useStoreWithEqualityFn(store, (state) => selectIds(requirePlan(state)), areArraysEqual);
}

export function useProgress(): PlanProgress {
  return usePlan((plan) => calculateProgress(plan.items));
}

export function useRoomProgress(roomId: string): Progress {
  return usePlan(useShallow((plan) => getRoomProgress(calculateProgress(plan.items), roomId)));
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
