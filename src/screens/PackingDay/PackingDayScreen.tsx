import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemEditorSheet } from '../../components/ItemEditor/ItemEditorSheet';
import { ItemRow } from '../../components/Items/ItemRow';
import { BackButton } from '../../components/Layout/BackButton';
import { Dock } from '../../components/Layout/Dock';
import { CountdownChip } from '../../components/Progress/CountdownChip';
import {
  Button,
  CardList,
  EmptyMessage,
  IconButton,
  Screen,
  TitleBar,
  Typography,
  useOpenOverlay,
} from '../../components/ui';
import { exportRemainingItems } from '../../domain/exportText';
import { countRemaining } from '../../domain/progress';
import type { Item } from '../../domain/types';
import { useGoBack } from '../../hooks/useGoBack';
import { useRetainedIds } from '../../hooks/useRetainedIds';
import { strings } from '../../locales/en';
import { useActions, useDaysLeft, useItemIds, usePlan, useProgress } from '../../store/hooks';
import { selectPackingOrder } from '../../store/selectors';
import { contentColumn, sizes, spacing } from '../../theme';

const labels = strings.packingDay;

function PackingDayHeader(): ReactNode {
  const { shareText } = useActions();
  const daysLeft = useDaysLeft();
  const remainingCount = countRemaining(useProgress().overall);
  return (
    <>
      <TitleBar leading={<BackButton />}>
        <CountdownChip daysLeft={daysLeft} />
        {remainingCount > 0 && (
          <IconButton
            icon="export-variant"
            label={labels.share}
            onPress={() => shareText(exportRemainingItems)}
          />
        )}
      </TitleBar>
      <View style={styles.heading}>
        <Typography variant="value" color="textSecondary">
          {labels.title}
        </Typography>
        <Typography role="heading" variant="figure">
          {`${strings.counts.number(remainingCount)} `}
          <Typography variant="title" style={styles.remainingLabel}>
            {labels.remaining}
          </Typography>
        </Typography>
      </View>
    </>
  );
}

function NothingLeftMessage(): ReactNode {
  const goBack = useGoBack();
  const hasItems = usePlan((plan) => plan.items.length > 0);
  const action = <Button variant="secondary" label={labels.toDashboard} onPress={goBack} />;
  if (!hasItems) {
    return (
      <EmptyMessage illustration="empty" message={strings.progress.noItems}>
        {action}
      </EmptyMessage>
    );
  }
  return (
    <EmptyMessage
      illustration="complete"
      title={strings.progress.complete}
      message={labels.completeMessage}
    >
      {action}
    </EmptyMessage>
  );
}

export function PackingDayScreen(): ReactNode {
  const { packItemWithUndo, setItemPacked, clearNotice } = useActions();
  const openOverlay = useOpenOverlay();
  const { retainedIds, retainId } = useRetainedIds();
  const visibleIds = useItemIds((plan) =>
    selectPackingOrder(plan)
      .filter((item) => !item.packed || retainedIds.has(item.id))
      .map((item) => item.id),
  );

  function handlePackedChange(item: Item, packed: boolean): void {
    if (packed) {
      retainId(item.id);
      void packItemWithUndo(item);
    } else {
      clearNotice();
      void setItemPacked(item, false);
    }
  }

  function editItem(item: Item): void {
    openOverlay(<ItemEditorSheet item={item} />);
  }

  return (
    <Screen>
      <PackingDayHeader />
      <CardList
        rows={visibleIds}
        getKey={(itemId) => itemId}
        renderRow={(itemId) => (
          <ItemRow
            itemId={itemId}
            showsRoom
            isLarge
            onPackedChange={handlePackedChange}
            onEdit={editItem}
          />
        )}
        emptyMessage={<NothingLeftMessage />}
      />
      <Dock />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { ...contentColumn, paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
  // A nested span needs the figure's line height, or Android applies its own to the whole line.
  remainingLabel: { letterSpacing: 0, lineHeight: 66 },
});
