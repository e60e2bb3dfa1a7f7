import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, IconButton, Typography } from '../../components/ui';
import type { Room } from '../../domain/types';
import { strings } from '../../locales/en';
import { createStyleHook, radii, sizes, spacing } from '../../theme';

/** The row being dragged, and its current position as a fractional index. */
export type Drag = { startIndex: number; position: number } | null;

type Props = {
  room: Room;
  index: number;
  lastIndex: number;
  rowHeight: number;
  drag: SharedValue<Drag>;
  onMove: (room: Room, targetIndex: number) => void;
};

/** Returns the fractional index at which the row is drawn. Rows slide out of the dragged row's way. */
function getRowPosition(index: number, drag: Drag): number {
  'worklet';
  if (!drag) return index;
  if (index === drag.startIndex) return drag.position;
  if (index > drag.startIndex) return index - clamp(drag.position - index + 1, 0, 1);
  return index + clamp(index - drag.position + 1, 0, 1);
}

export function ReorderRow({ room, index, lastIndex, rowHeight, drag, onMove }: Props): ReactNode {
  const styles = useStyles();
  const moveRoom = (targetIndex: number): void => onMove(room, targetIndex);

  const dragGesture = usePanGesture({
    testID: `reorder-drag-${index}`,
    minDistance: 2,
    onUpdate: (event) => {
      drag.set({
        startIndex: index,
        position: clamp(index + event.translationY / rowHeight, 0, lastIndex),
      });
    },
    onDeactivate: () => {
      scheduleOnRN(moveRoom, Math.round(drag.get()?.position ?? index));
    },
  });

  const motionStyle = useAnimatedStyle(() => ({
    zIndex: drag.get()?.startIndex === index ? 1 : 0,
    transform: [{ translateY: (getRowPosition(index, drag.get()) - index) * rowHeight }],
  }));

  return (
    <Animated.View style={[styles.row, { height: rowHeight - spacing.xs }, motionStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.handle}>
          <Icon name="drag-horizontal-variant" color="outline" />
        </View>
      </GestureDetector>
      <Typography variant="value" numberOfLines={2} style={styles.name}>
        {room.name}
      </Typography>
      <IconButton
        variant="plain"
        icon="arrow-up"
        label={strings.rooms.moveUp(room.name)}
        disabled={index === 0}
        onPress={() => moveRoom(index - 1)}
      />
      <IconButton
        variant="plain"
        icon="arrow-down"
        label={strings.rooms.moveDown(room.name)}
        disabled={index === lastIndex}
        onPress={() => moveRoom(index + 1)}
      />
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  handle: {
    width: sizes.touchTarget,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { flex: 1 },
}));
