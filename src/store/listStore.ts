import { createStore, type StoreApi } from 'zustand';

import { toggleMember } from '../domain/collections';
import { NO_FILTERS, type ItemFilters } from '../domain/filters';

export type ListActions = {
  updateFilters: (changes: Partial<ItemFilters>) => void;
  clearFilters: () => void;
  /** Enters selection mode with exactly `itemIds` selected. */
  selectItems: (itemIds: string[]) => void;
  toggleSelected: (itemId: string) => void;
  endSelection: () => void;
  resetList: () => void;
};

export type ListState = {
  filters: ItemFilters;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  actions: ListActions;
};

/** The filters and the selection of one item list. */
export function createListStore(): StoreApi<ListState> {
  return createStore<ListState>((set) => ({
    filters: NO_FILTERS,
    selectedIds: null,
    actions: {
      updateFilters: (changes) => set(({ filters }) => ({ filters: { ...filters, ...changes } })),
      clearFilters: () => set({ filters: NO_FILTERS }),
      selectItems: (itemIds) => set({ selectedIds: new Set(itemIds) }),
      toggleSelected: (itemId) =>
        set(({ selectedIds }) => ({ selectedIds: toggleMember(selectedIds ?? new Set(), itemId) })),
      endSelection: () => set({ selectedIds: null }),
      resetList: () => set({ filters: NO_FILTERS, selectedIds: null }),
    },
  }));
}
