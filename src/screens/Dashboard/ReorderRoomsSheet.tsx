import type { ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { ReorderRow, type Drag } from './ReorderRow';
import { Sheet } from '../../components/ui';
import type { Room } from '../../domain/types';
import { strings } from '../../locales/en';
import { useActions, usePlan } from '../../store/hooks';
import { MAX_BODY_FONT_SCALE } from '../../theme';

const BASE_ROW_HEIGHT = 60;

export function ReorderRoomsSheet(): ReactNode {
  const rooms = usePlan((plan) => plan.rooms);
  const { reorderRoom } = useActions();
  const { fontScale } = useWindowDimensions();
  const drag = useSharedValue<Drag>(null);

  function moveRoom(room: Room, targetIndex: number): void {
    void reorderRoom(room.id, targetIndex);
    drag.set(null);
    AccessibilityInfo.announceForAccessibility(
      strings.rooms.position(room.name, targetIndex + 1, rooms.length),
    );
  }

  return (
    <Sheet title={strings.rooms.reorderTitle} closeLabel={strings.common.done}>
      {rooms.map((room, index) => (
        <ReorderRow
          key={room.id}
          room={room}
          index={index}
          lastIndex={rooms.length - 1}
          rowHeight={BASE_ROW_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_BODY_FONT_SCALE)}
          drag={drag}
          onMove={moveRoom}
        />
      ))}
    </Sheet>
  );
}
