import type { ReactNode } from 'react';
import { View } from 'react-native';

import { STEP_NAMES, type StepName } from './useQuizSteps';
import { TextButton, Typography } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../locales/en';
import { contentColumn, createStyleHook, radii, sizes, spacing } from '../../theme';

export function StepIndicator({
  stepName,
  onCancel,
}: {
  stepName: StepName;
  onCancel?: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.indicator}>
      {STEP_NAMES.map((name, index) => (
        <View
          key={name}
          style={[styles.segment, index <= STEP_NAMES.indexOf(stepName) && styles.reached]}
        />
      ))}
      {onCancel && (
        <TextButton label={strings.common.cancel} onPress={onCancel} style={styles.cancel} />
      )}
    </View>
  );
}

export function StepHeading({ stepName }: { stepName: StepName }): ReactNode {
  const styles = useStyles();
  const { title, message } = strings.quiz[stepName];
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <Typography variant="secondary" color="textSecondary">
        {strings.quiz.step(STEP_NAMES.indexOf(stepName) + 1, STEP_NAMES.length)}
      </Typography>
      <Typography role="heading" variant="title">
        {title}
      </Typography>
      <Typography color="textSecondary">{message}</Typography>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  indicator: {
    ...contentColumn,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: sizes.gutter,
  },
  segment: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: colors.surface },
  reached: { backgroundColor: colors.accent },
  cancel: { marginLeft: spacing.xs },
  heading: { gap: spacing.xxs, marginBottom: spacing.xxs },
}));
