import { createContext, useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { createListStore, type ListActions, type ListState } from '../../store/listStore';

const ListStoreContext = createContext<StoreApi<ListState> | null>(null);

/** Holds the filters and the selection of one list for as long as it is mounted. */
export function ListStateProvider({ children }: { children: ReactNode }): ReactNode {
  const [listStore] = useState(createListStore);
  return <ListStoreContext value={listStore}>{children}</ListStoreContext>;
}

export function useListStore(): StoreApi<ListState> {
  return useRequiredContext(ListStoreContext, 'ListStoreContext');
}

export function useListState<T>(selector: (state: ListState) => T): T {
  return useStore(useListStore(), selector);
}

export function useListActions(): ListActions {
  return useListState((state) => state.actions);
}
