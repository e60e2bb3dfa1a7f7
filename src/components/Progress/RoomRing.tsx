import type { ReactNode } from 'react';

import { calculatePercent, isComplete, type Progress } from '../../domain/progress';
import { strings } from '../../locales/en';
import { Icon, ProgressRing, Typography } from '../ui';

type Props = Progress & { roomName: string; size: number };

export function RoomRing({ roomName, size, packedCount, itemCount }: Props): ReactNode {
  const progress = { packedCount, itemCount };
  const percent = calculatePercent(progress);
  return (
    <ProgressRing label={strings.progress.ringLabel(roomName)} percent={percent} size={size}>
      {isComplete(progress) ? (
        <Icon name="check-bold" color="success" />
      ) : (
        <Typography variant="ringValue">
          {itemCount === 0 ? strings.progress.noValue : strings.progress.percent(percent)}
        </Typography>
      )}
    </ProgressRing>
  );
}
