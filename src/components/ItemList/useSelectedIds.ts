import { useListState } from './ListStateProvider';

/** Returns the selection without the items that a filter hides, which no action may change. */
export function useSelectedIds(visibleIds: string[]): string[] {
  const selectedIds = useListState((state) => state.selectedIds);
  return visibleIds.filter((id) => selectedIds?.has(id));
}
