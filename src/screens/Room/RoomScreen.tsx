import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';

import { OpenBoxBar } from './OpenBoxBar';
import { QuickAddDock } from './QuickAddDock';
import { CompactRoomHeading, ROOM_HEADING_HEIGHT, RoomHeading } from './RoomHeading';
import { RoomMenuButton } from './RoomMenuButton';
import { StartBoxButton } from './StartBoxButton';
import { SuggestionsSheet } from './SuggestionsSheet';
import { ItemList } from '../../components/ItemList/ItemList';
import { ListStateProvider, useListState } from '../../components/ItemList/ListStateProvider';
import { SelectionDock } from '../../components/ItemList/SelectionDock';
import { SelectionTitleBar } from '../../components/ItemList/SelectionTitleBar';
import { useVisibleIds } from '../../components/ItemList/useVisibleIds';
import { BackButton } from '../../components/Layout/BackButton';
import { Dock } from '../../components/Layout/Dock';
import { Button, EmptyMessage, Screen, TitleBar, useOpenOverlay } from '../../components/ui';
import { findOpenBox } from '../../domain/boxes';
import { findById } from '../../domain/collections';
import { calculateProgress, getRoomProgress } from '../../domain/progress';
import type { Room } from '../../domain/types';
import { strings } from '../../locales/en';
import type { StackScreenProps } from '../../navigation/routes';
import { usePlan } from '../../store/hooks';

const SCROLL_CORRECTION_DELAY_MS = 150;

function EmptyRoomMessage({ room }: { room: Room }): ReactNode {
  const openOverlay = useOpenOverlay();
  return (
    <EmptyMessage illustration="empty" message={strings.rooms.empty}>
      <Button
        variant="secondary"
        icon="playlist-plus"
        label={strings.suggestions.action}
        onPress={() => openOverlay(<SuggestionsSheet room={room} />)}
      />
    </EmptyMessage>
  );
}

function RoomDetail({ room }: { room: Room }): ReactNode {
  const list = useRef<FlashListRef<string>>(null);
  const itemCount = usePlan(
    (plan) => getRoomProgress(calculateProgress(plan.items), room.id).itemCount,
  );
  const visibleIds = useVisibleIds(room.id);
  const openBox = usePlan((plan) => findOpenBox(plan.boxes, room.id));
  const isSelecting = useListState((state) => state.selectedIds !== null);
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);

  /**
   * From far away, FlashList's `scrollToEnd` renders several screens of rows. Jumping to the
   * estimated end renders one, and the second call corrects for the measured row heights.
   */
  function scrollToNewItem(): void {
    list.current?.scrollToOffset({
      offset: list.current.getChildContainerDimensions().height,
      animated: false,
    });
    setTimeout(() => list.current?.scrollToEnd({ animated: false }), SCROLL_CORRECTION_DELAY_MS);
  }

  return (
    <Screen avoidsKeyboard>
      {isSelecting ? (
        <SelectionTitleBar visibleIds={visibleIds} />
      ) : (
        <TitleBar
          leading={
            <>
              <BackButton />
              {isHeadingHidden && <CompactRoomHeading room={room} />}
            </>
          }
        >
          <StartBoxButton
            room={room}
            hasOpenBox={openBox !== undefined}
            isCompact={isHeadingHidden}
          />
          <RoomMenuButton room={room} itemCount={itemCount} />
        </TitleBar>
      )}
      {openBox && <OpenBoxBar box={openBox} />}
      <ItemList
        ref={list}
        roomId={room.id}
        visibleIds={visibleIds}
        itemCount={itemCount}
        onScroll={(offset) => setIsHeadingHidden(offset > ROOM_HEADING_HEIGHT)}
        header={<RoomHeading room={room} />}
        emptyMessage={<EmptyRoomMessage room={room} />}
      />
      {isSelecting && <SelectionDock visibleIds={visibleIds} />}
      <QuickAddDock room={room} isHidden={isSelecting} onAdded={scrollToNewItem} />
    </Screen>
  );
}

/** Shown after a deletion, and when the import that added the room is undone. */
function RemovedRoomScreen(): ReactNode {
  return (
    <Screen>
      <TitleBar leading={<BackButton />} />
      <EmptyMessage illustration="empty" message={strings.rooms.removed} />
      <Dock />
    </Screen>
  );
}

export function RoomScreen({ route }: StackScreenProps<'Room'>): ReactNode {
  const room = usePlan((plan) => findById(plan.rooms, route.params.roomId));
  if (!room) return <RemovedRoomScreen />;
  return (
    <ListStateProvider>
      <RoomDetail room={room} />
    </ListStateProvider>
  );
}
