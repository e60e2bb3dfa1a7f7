import { useListState } from './ListStateProvider';
import { filterItems } from '../../domain/filters';
import type { Item } from '../../domain/types';
import { usePlan } from '../../store/hooks';

export function useFilteredItems(items: Item[]): Item[] {
  const boxes = usePlan((plan) => plan.boxes);
  const filters = useListState((state) => state.filters);
  return filterItems(items, boxes, filters);
}
