import type { ReactNode } from 'react';

import { ProgressHeading } from '../../components/Progress/ProgressHeading';
import { RoomRing } from '../../components/Progress/RoomRing';
import type { Room } from '../../domain/types';
import { strings } from '../../locales/en';
import { useRoomProgress } from '../../store/hooks';

export function RoomHeading({ room }: { room: Room }): ReactNode {
  const { packedCount, itemCount } = useRoomProgress(room.id);
  return (
    <ProgressHeading
      title={room.name}
      detail={strings.progress.fractionPacked(packedCount, itemCount)}
    >
      <RoomRing roomName={room.name} size={68} packedCount={packedCount} itemCount={itemCount} />
    </ProgressHeading>
  );
}
