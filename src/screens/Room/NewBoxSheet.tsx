import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TapeStrip } from '../../components/Illustrations/TapeStrip';
import { Button, joinLabels, Sheet, Typography, useOverlay } from '../../components/ui';
import { findById } from '../../domain/collections';
import { strings } from '../../locales/en';
import { usePlan } from '../../store/hooks';
import { artworkColors, radii, spacing } from '../../theme';

/** Shows what to write on a box that was just started. */
export function NewBoxSheet({ boxId, roomName }: { boxId: string; roomName: string }): ReactNode {
  const box = usePlan((plan) => findById(plan.boxes, boxId));
  const { closeOverlay } = useOverlay();
  const labels = strings.boxes;
  return (
    <Sheet
      title={labels.startTitle}
      closeLabel={strings.common.done}
      footer={<Button label={labels.startConfirm} onPress={closeOverlay} />}
    >
      <View style={styles.carton}>
        <View style={styles.lid} />
        <TapeStrip color={artworkColors.tape} />
        <View style={styles.label}>
          <Typography variant="headline" style={styles.marking}>
            {joinLabels(box && labels.name(box.number), roomName)}
          </Typography>
        </View>
      </View>
      <Typography variant="value" color="textSecondary" style={styles.message}>
        {labels.startMessage}
      </Typography>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  carton: {
    alignItems: 'center',
    marginTop: spacing.xs,
    paddingTop: 60,
    paddingBottom: spacing.xxxl,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    overflow: 'hidden',
    backgroundColor: artworkColors.cardboard,
  },
  lid: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: spacing.md,
    backgroundColor: artworkColors.shade,
  },
  label: {
    maxWidth: '100%',
    padding: spacing.md,
    borderRadius: radii.badge,
    backgroundColor: artworkColors.paper,
    transform: [{ rotate: '-2deg' }],
  },
  marking: { textAlign: 'center', color: artworkColors.ink },
  message: { marginTop: spacing.md, marginBottom: spacing.xxs, textAlign: 'center' },
});
