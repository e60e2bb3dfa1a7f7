import { useListState } from './ListStateProvider';
import { filterItems } from '../../domain/filters';
import { sortByRoom } from '../../domain/ordering';
import { useItemIds } from '../../store/hooks';

/** Returns the ids of the items that pass the filters, in one room or in all rooms. */
export function useVisibleIds(roomId?: string): string[] {
  const filters = useListState((state) => state.filters);
  return useItemIds(({ items, rooms, boxes }) => {
    const listedItems =
      roomId === undefined
        ? sortByRoom(items, rooms)
        : items.filter((item) => item.roomId === roomId);
    return filterItems(listedItems, boxes, filters).map((item) => item.id);
  });
}
