import { useListState } from './ListStateProvider';
import type { Item } from '../../domain/types';

/** Returns the selection without the items that a filter hides, which no action may change. */
export function useSelectedIds(visibleItems: Item[]): string[] {
  const selectedIds = useListState((state) => state.selectedIds);
  return visibleItems.map((item) => item.id).filter((id) => selectedIds?.has(id));
}
