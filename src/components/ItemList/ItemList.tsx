import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';

import type { Item } from '../../domain/types';
import { strings } from '../../locales/en';
import { useActions } from '../../store/hooks';
import { ItemRow } from '../Items/ItemRow';
import { Button, CardList, EmptyMessage } from '../ui';
import { FilterChips } from './FilterChips';
import { FilterSummary } from './FilterSummary';
import { useListActions, useListState } from './ListStateProvider';
import { useItemEditor } from './useItemEditor';

type Props = {
  ref: Ref<FlashListRef<string>>;
  /** The room that the list shows, or undefined for all rooms. */
  roomId?: string;
  visibleIds: string[];
  /** The number of items before filtering. */
  itemCount: number;
  header?: ReactNode;
  emptyMessage: ReactElement;
  onScroll?: (offset: number) => void;
};

function NoMatchesMessage(): ReactNode {
  const { clearFilters } = useListActions();
  return (
    <EmptyMessage illustration="search" message={strings.filters.noMatches}>
      <Button variant="secondary" label={strings.filters.clear} onPress={clearFilters} />
    </EmptyMessage>
  );
}

/** The filter chips and rows of Room detail and All items. */
export function ItemList({
  ref,
  roomId,
  visibleIds,
  itemCount,
  header,
  emptyMessage,
  onScroll,
}: Props): ReactNode {
  const { setItemPacked, setItemsPacked } = useActions();
  const { toggleSelected } = useListActions();
  const { openEditor } = useItemEditor(roomId);
  const selectedIds = useListState((state) => state.selectedIds);
  const showsRooms = roomId === undefined;
  const hidePacked = useListState((state) => state.filters.hidePacked);

  /** With Hide packed, a ticked row leaves at once, so this uses the action that offers Undo. */
  function changePacked(item: Item, packed: boolean): Promise<boolean> {
    return hidePacked ? setItemsPacked([item.id], packed) : setItemPacked(item, packed);
  }

  return (
    <CardList
      ref={ref}
      onScroll={onScroll}
      rows={visibleIds}
      getKey={(itemId) => itemId}
      renderRow={(itemId) => (
        <ItemRow
          itemId={itemId}
          showsRoom={showsRooms}
          isSelected={selectedIds?.has(itemId)}
          onPackedChange={changePacked}
          onEdit={openEditor}
          onSelect={toggleSelected}
        />
      )}
      header={
        <>
          {header}
          {itemCount > 0 && <FilterChips showsRooms={showsRooms} />}
          {itemCount > 0 && <FilterSummary matchCount={visibleIds.length} itemCount={itemCount} />}
        </>
      }
      emptyMessage={itemCount > 0 ? <NoMatchesMessage /> : emptyMessage}
    />
  );
}
