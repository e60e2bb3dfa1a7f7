import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Separator } from './Card';
import { useScrollPadding } from './ScreenScrollView';
import { createStyleHook, radii, spacing } from '../../theme';

/** FlashList otherwise scrolls to keep a row in view when a filter inserts rows above it. */
export const NO_SCROLL_ANCHORING = { disabled: true };

/** About two rows on each side of the viewport. Every filter change renders them again. */
const DRAW_DISTANCE = 120;

/** FlashList otherwise fills the first screen two rows at a time, with a layout pass for each pair. */
const FIRST_SCREEN_BATCH = { initialDrawBatchSize: 12 };

type CellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

function Cell({ isFirst, isLast, children }: CellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Separator style={styles.separator} />}
      {children}
    </View>
  );
}

type Props<Row> = {
  ref?: Ref<FlashListRef<Row>>;
  rows: Row[];
  getKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  header?: ReactElement;
  emptyMessage?: ReactElement;
  onScroll?: (offset: number) => void;
};

/** A virtualised full-screen list whose rows look like one card. */
export function CardList<Row>({
  ref,
  rows,
  getKey,
  renderRow,
  header,
  emptyMessage,
  onScroll,
}: Props<Row>): ReactNode {
  const scrollPadding = useScrollPadding();
  const lastIndex = rows.length - 1;

  function renderCell({ item, index }: ListRenderItemInfo<Row>): ReactElement {
    return (
      <Cell isFirst={index === 0} isLast={index === lastIndex}>
        {renderRow(item)}
      </Cell>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={rows}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_SCREEN_BATCH}
      keyExtractor={getKey}
      renderItem={renderCell}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyMessage}
      contentContainerStyle={scrollPadding}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onScroll={(event) => onScroll?.(event.nativeEvent.contentOffset.y)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  cell: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  separator: { position: 'absolute', left: spacing.md, right: spacing.md },
}));
