import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { toggleMember } from '../../domain/collections';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { usePlan } from '../../store/hooks';
import { sizes, spacing } from '../../theme';
import { CATEGORY_OPTIONS, PRIORITY_OPTIONS } from '../Items/itemOptions';
import { Chip, ChipGroup } from '../ui';
import { useListActions, useListState } from './ListStateProvider';

type FilterChipProps = {
  group: 'roomIds' | 'categories' | 'priorities';
  value: string;
  label: string;
};

function FilterChip({ group, value, label }: FilterChipProps): ReactNode {
  const selectedValues: ReadonlySet<string> = useListState((state) => state.filters[group]);
  const { updateFilters } = useListActions();
  return (
    <Chip
      label={label}
      isSelected={selectedValues.has(value)}
      onPress={() => updateFilters({ [group]: toggleMember(selectedValues, value) })}
    />
  );
}

function RoomChips(): ReactNode {
  const rooms = usePlan((plan) => plan.rooms);
  return (
    <FlatList
      horizontal
      data={rooms}
      renderItem={({ item: room }) => (
        <FilterChip group="roomIds" value={room.id} label={room.name} />
      )}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rooms}
      contentContainerStyle={styles.roomsContent}
    />
  );
}

export function FilterChips({ showsRooms }: { showsRooms: boolean }): ReactNode {
  const hasQuery = useListState((state) => state.filters.query !== '');
  const isKeyboardVisible = useIsKeyboardVisible();
  // The space above the keyboard belongs to the search results. Selected chips still apply.
  if (hasQuery && isKeyboardVisible) return null;
  return (
    <>
      {showsRooms && <RoomChips />}
      <ChipGroup>
        {CATEGORY_OPTIONS.map(({ value, label }) => (
          <FilterChip key={value} group="categories" value={value} label={label} />
        ))}
      </ChipGroup>
      <ChipGroup>
        {PRIORITY_OPTIONS.map(({ value, label }) => (
          <FilterChip key={value} group="priorities" value={value} label={label} />
        ))}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  rooms: { marginHorizontal: -sizes.gutter },
  roomsContent: { gap: spacing.xs, paddingHorizontal: sizes.gutter },
});
