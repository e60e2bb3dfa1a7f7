import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRoomNames, type StepProps } from './quizDraft';
import { BOX_ICON } from '../../components/icons';
import { SpotIllustration } from '../../components/Illustrations/SpotIllustration';
import { ErrorMessage, RowCard, SwitchField, ValueRow } from '../../components/ui';
import { formatShortDate } from '../../domain/dates';
import { estimateItemCount } from '../../domain/seeding';
import type { LocalDate } from '../../domain/types';
import { strings } from '../../locales/en';
import { useToday } from '../../store/hooks';
import { spacing } from '../../theme';

export function SummaryStep({
  draft,
  movingDate,
  onChange,
}: StepProps & { movingDate: LocalDate }): ReactNode {
  const today = useToday();
  const roomNames = getRoomNames(draft);
  const labels = strings.quiz.summary;
  return (
    <>
      {movingDate < today && <ErrorMessage message={strings.validation.pastDate} />}
      <RowCard>
        <ValueRow
          icon="calendar-blank-outline"
          label={strings.datePicker.title}
          value={formatShortDate(movingDate, today)}
        />
        <ValueRow icon="door" label={labels.rooms} value={strings.counts.rooms(roomNames.length)} />
        <ValueRow
          icon={BOX_ICON}
          label={labels.items}
          value={labels.estimate(estimateItemCount(roomNames, draft.isFurnished))}
        />
      </RowCard>
      <RowCard>
        <SwitchField
          label={labels.furnished}
          hint={labels.furnishedHint}
          value={draft.isFurnished}
          onChange={(isFurnished) => onChange({ isFurnished })}
        />
      </RowCard>
      <View style={styles.illustration}>
        <SpotIllustration name="empty" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ illustration: { alignItems: 'center', marginTop: spacing.xl } });
