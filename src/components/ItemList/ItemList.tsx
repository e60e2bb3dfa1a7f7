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
  ref: Ref<FlashListRef<Item>>;
  /** The room that the list shows, or undefined for all rooms. */
  roomId?: string;
  visibleItems: Item[];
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
  visibleItems,
  itemCount,
  header,
  emptyMessage,
  onScroll,
}: Props): ReactNode {
  const { setItemPacked } = useActions();
  const { toggleSelected } = useListActions();
  const { openEditor } = useItemEditor(roomId);
  const selectedIds = useListState((state) => state.selectedIds);
  const showsRooms = roomId === undefined;

  return (
    <CardList
      ref={ref}
      onScroll={onScroll}
      rows={visibleItems}
      getKey={(item) => item.id}
      renderRow={(item) => (
        <ItemRow
          item={item}
          showsRoom={showsRooms}
          isSelected={selectedIds?.has(item.id)}
          onPackedChange={setItemPacked}
          onEdit={openEditor}
          onSelect={toggleSelected}
        />
      )}
      header={
        <>
          {header}
          {itemCount > 0 && <FilterChips showsRooms={showsRooms} />}
          {itemCount > 0 && (
            <FilterSummary matchCount={visibleItems.length} itemCount={itemCount} />
          )}
        </>
      }
      emptyMessage={itemCount > 0 ? <NoMatchesMessage /> : emptyMessage}
    />
  );
}
