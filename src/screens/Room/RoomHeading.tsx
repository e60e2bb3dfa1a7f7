import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressHeading } from '../../components/Progress/ProgressHeading';
import { RoomRing } from '../../components/Progress/RoomRing';
import { Typography } from '../../components/ui';
import type { Room } from '../../domain/types';
import { strings } from '../../locales/en';
import { useRoomProgress } from '../../store/hooks';
import { spacing } from '../../theme';

export const ROOM_HEADING_HEIGHT = 68;

export function RoomHeading({ room }: { room: Room }): ReactNode {
  const { packedCount, itemCount } = useRoomProgress(room.id);
  return (
    <ProgressHeading
      title={room.name}
      detail={strings.progress.fractionPacked(packedCount, itemCount)}
    >
      <RoomRing
        roomName={room.name}
        size={ROOM_HEADING_HEIGHT}
        packedCount={packedCount}
        itemCount={itemCount}
      />
    </ProgressHeading>
  );
}

/** Shown in the title bar once `RoomHeading` has scrolled out of view. */
export function CompactRoomHeading({ room }: { room: Room }): ReactNode {
  const { packedCount, itemCount } = useRoomProgress(room.id);
  return (
    <View aria-hidden style={styles.compact}>
      <Typography variant="section" numberOfLines={1}>
        {room.name}
      </Typography>
      <Typography variant="badge" color="textSecondary" numberOfLines={1}>
        {strings.progress.fraction(packedCount, itemCount)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ compact: { flex: 1, marginLeft: spacing.xxs } });
