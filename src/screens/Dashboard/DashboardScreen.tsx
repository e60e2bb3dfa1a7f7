import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoxesLink } from './BoxesLink';
import { ProgressCard } from './ProgressCard';
import { ReorderRoomsSheet } from './ReorderRoomsSheet';
import { ROOM_CARD_MARGIN, RoomCard } from './RoomCard';
import { TimelinePreview } from './TimelinePreview';
import { useAllItemsPreload } from './useAllItemsPreload';
import { CountdownChip } from '../../components/Progress/CountdownChip';
import { NoRoomsMessage } from '../../components/Rooms/NoRoomsMessage';
import {
  NO_SCROLL_ANCHORING,
  Screen,
  SectionTitle,
  TextButton,
  TitleBar,
  useOpenOverlay,
  useScrollPadding,
} from '../../components/ui';
import { useTextWidth } from '../../hooks/useLayoutWidth';
import { strings } from '../../locales/en';
import { useDaysLeft, usePlan } from '../../store/hooks';
import { sizes } from '../../theme';

function getColumnCount(textWidth: number): number {
  if (textWidth < sizes.singleColumnWidth) return 1;
  return textWidth < 2 * sizes.singleColumnWidth ? 2 : 3;
}

export function DashboardScreen(): ReactNode {
  const openOverlay = useOpenOverlay();
  const daysLeft = useDaysLeft();
  const rooms = usePlan((plan) => plan.rooms);
  const hasBoxes = usePlan((plan) => plan.boxes.length > 0);
  const columnCount = getColumnCount(useTextWidth());
  const scrollPadding = useScrollPadding(sizes.gutter - ROOM_CARD_MARGIN);
  useAllItemsPreload();

  return (
    <Screen>
      <TitleBar title={strings.dashboard.title}>
        <CountdownChip daysLeft={daysLeft} />
      </TitleBar>
      <FlashList
        data={rooms}
        numColumns={columnCount}
        keyExtractor={(room) => room.id}
        // The key keeps a recycled card from animating its ring from another room's value.
        renderItem={({ item: room }) => <RoomCard key={room.id} room={room} />}
        contentContainerStyle={scrollPadding}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.section}>
            <ProgressCard />
            {hasBoxes && <BoxesLink />}
            <SectionTitle title={strings.dashboard.rooms}>
              {rooms.length > 1 && (
                <TextButton
                  variant="label"
                  label={strings.rooms.reorder}
                  onPress={() => openOverlay(<ReorderRoomsSheet />)}
                />
              )}
            </SectionTitle>
          </View>
        }
        ListEmptyComponent={<NoRoomsMessage />}
        ListFooterComponent={
          <View style={styles.section}>
            <TimelinePreview />
            {!hasBoxes && <BoxesLink />}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { paddingHorizontal: ROOM_CARD_MARGIN } });
