import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StepProps } from './quizDraft';
import { useRestoreBackup } from '../../components/Backup/useRestoreBackup';
import { MovingDayIllustration } from '../../components/Illustrations/scenes';
import { TapeStrip } from '../../components/Illustrations/TapeStrip';
import { CountdownChip } from '../../components/Progress/CountdownChip';
import {
  Card,
  Chip,
  ChipGroup,
  ErrorMessage,
  joinLabels,
  TagLine,
  TextButton,
  Touchable,
  Typography,
  useOpenOverlay,
} from '../../components/ui';
import { addCalendarDays, calculateDaysLeft, formatShortDate } from '../../domain/dates';
import { strings } from '../../locales/en';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../store/hooks';
import { spacing, useColors } from '../../theme';

const SHORTCUT_WEEK_COUNTS = [2, 4, 8];

export function DateStep({
  draft: { movingDate },
  onChange,
  onRestored,
}: StepProps & { onRestored: () => void }): ReactNode {
  const colors = useColors();
  const { DatePicker } = useServices();
  const openOverlay = useOpenOverlay();
  const restoreBackup = useRestoreBackup(onRestored);
  const today = useToday();
  const labels = strings.quiz.date;
  const dateText = movingDate && formatShortDate(movingDate, today);

  function chooseDate(): void {
    const initialDate = movingDate !== null && movingDate > today ? movingDate : today;
    openOverlay(
      <DatePicker
        initialDate={initialDate}
        minimumDate={today}
        onPick={(date) => onChange({ movingDate: date })}
      />,
    );
  }

  return (
    <>
      <Touchable aria-label={joinLabels(labels.choose, dateText)} onPress={chooseDate}>
        <Card style={styles.card}>
          <TapeStrip color={colors.highlight} />
          <Typography variant="headline" color={dateText ? 'text' : 'accent'} style={styles.date}>
            {dateText ?? labels.choose}
          </Typography>
          <View style={styles.detail}>
            {movingDate ? (
              <CountdownChip daysLeft={calculateDaysLeft(movingDate, today)} />
            ) : (
              <TagLine
                variant="value"
                tags={[{ icon: 'calendar-blank-outline', label: labels.hint }]}
              />
            )}
          </View>
        </Card>
      </Touchable>
      {movingDate !== null && movingDate < today && (
        <ErrorMessage message={strings.validation.pastDate} />
      )}
      <ChipGroup style={styles.shortcuts}>
        {SHORTCUT_WEEK_COUNTS.map((weekCount) => {
          const date = addCalendarDays(today, weekCount * 7);
          return (
            <Chip
              key={weekCount}
              role="radio"
              label={labels.inWeeks(weekCount)}
              isSelected={date === movingDate}
              onPress={() => onChange({ movingDate: date })}
            />
          );
        })}
      </ChipGroup>
      <View aria-hidden style={styles.illustration}>
        <MovingDayIllustration />
      </View>
      <TextButton
        variant="label"
        icon="backup-restore"
        label={strings.backup.restore}
        onPress={restoreBackup}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingTop: 48, paddingBottom: spacing.xl },
  date: { textAlign: 'center' },
  detail: { minHeight: 36, justifyContent: 'center' },
  illustration: { height: 190, marginVertical: spacing.xs },
  shortcuts: { justifyContent: 'center' },
});
