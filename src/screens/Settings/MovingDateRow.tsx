import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionRow, Badge, useOpenOverlay } from '../../components/ui';
import { formatShortDate } from '../../domain/dates';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../locales/en';
import { useServices } from '../../services/ServicesContext';
import { useActions, usePlan, useToday } from '../../store/hooks';
import { spacing } from '../../theme';

function PastDateWarning(): ReactNode {
  useAnnouncement(strings.settings.pastDate);
  return (
    <View style={styles.warning}>
      <Badge tone="highlight" label={strings.settings.pastDate} />
    </View>
  );
}

export function MovingDateRow(): ReactNode {
  const { DatePicker } = useServices();
  const { setMovingDate } = useActions();
  const openOverlay = useOpenOverlay();
  const movingDate = usePlan((plan) => plan.move.movingDate);
  const today = useToday();
  return (
    <>
      <ActionRow
        icon="calendar-blank-outline"
        label={strings.datePicker.title}
        value={formatShortDate(movingDate, today)}
        onPress={() => openOverlay(<DatePicker initialDate={movingDate} onPick={setMovingDate} />)}
      />
      {movingDate < today && <PastDateWarning />}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { alignItems: 'flex-start', marginLeft: 34, marginBottom: spacing.sm },
});
