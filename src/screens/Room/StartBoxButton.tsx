import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NewBoxSheet } from './NewBoxSheet';
import { BOX_ICON } from '../../components/icons';
import { IconButton, TextButton, useOpenOverlay } from '../../components/ui';
import type { Room } from '../../domain/types';
import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';
import { strings } from '../../locales/en';
import { useActions } from '../../store/hooks';
import { spacing } from '../../theme';

type Props = { room: Room; hasOpenBox: boolean; isCompact: boolean };

/** Starting a box closes the room's open one. */
export function StartBoxButton({ room, hasOpenBox, isCompact }: Props): ReactNode {
  const label = hasOpenBox ? strings.boxes.next : strings.boxes.start;
  const { startBox } = useActions();
  const openOverlay = useOpenOverlay();
  const startAndShowBox = useExclusiveHandler(async () => {
    const boxId = await startBox(room.id);
    if (boxId !== null) openOverlay(<NewBoxSheet boxId={boxId} roomName={room.name} />);
  });
  if (isCompact) return <IconButton icon={BOX_ICON} label={label} onPress={startAndShowBox} />;
  return (
    <TextButton
      variant="label"
      icon={BOX_ICON}
      label={label}
      onPress={startAndShowBox}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1, paddingHorizontal: spacing.xs } });
