import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRoomIcon } from '../../components/icons';
import { RoomRing } from '../../components/Progress/RoomRing';
import { Card, Icon, joinLabels, Touchable, Typography } from '../../components/ui';
import type { Room } from '../../domain/types';
import { strings } from '../../locales/en';
import { useRoomProgress } from '../../store/hooks';
import { spacing } from '../../theme';

/** Half of the gap between two cards. */
export const ROOM_CARD_MARGIN = 6;

export function RoomCard({ room }: { room: Room }): ReactNode {
  const navigation = useNavigation();
  const { packedCount, itemCount } = useRoomProgress(room.id);
  return (
    <Touchable
      aria-label={joinLabels(room.name, strings.progress.summary(packedCount, itemCount))}
      onPress={() => navigation.navigate('Room', { roomId: room.id })}
      style={styles.cell}
    >
      <Card style={styles.card}>
        <View style={styles.top}>
          <RoomRing
            roomName={room.name}
            size={56}
            packedCount={packedCount}
            itemCount={itemCount}
          />
          <Icon name={getRoomIcon(room.name)} size={26} color="textSecondary" />
        </View>
        <View style={styles.caption}>
          <Typography variant="value" style={styles.name}>
            {room.name}
          </Typography>
          <Typography variant="secondary" color="textSecondary">
            {strings.progress.fraction(packedCount, itemCount)}
          </Typography>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, margin: ROOM_CARD_MARGIN },
  card: { flexGrow: 1, gap: spacing.xs, padding: 14 },
  top: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xxs,
  },
  name: { flexShrink: 1, fontWeight: '600' },
});
