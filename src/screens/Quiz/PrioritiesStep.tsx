import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StepProps } from './quizDraft';
import { CATEGORY_ICONS } from '../../components/icons';
import {
  Card,
  CheckIndicator,
  Icon,
  Touchable,
  Typography,
  type IconName,
} from '../../components/ui';
import type { FocusAreas } from '../../domain/types';
import { strings } from '../../locales/en';
import { createStyleHook, radii, spacing } from '../../theme';

const FOCUS_OPTIONS: { key: keyof FocusAreas; icon: IconName }[] = [
  { key: 'focusFragileFirst', icon: CATEGORY_ICONS.FRAGILE },
  { key: 'focusHeavyEarly', icon: CATEGORY_ICONS.HEAVY },
  { key: 'focusEssentialsLast', icon: 'coffee-outline' },
];

export function PrioritiesStep({ draft: { focusAreas }, onChange }: StepProps): ReactNode {
  const styles = useStyles();
  return FOCUS_OPTIONS.map(({ key, icon }) => {
    const { title, message } = strings.quiz.priorities[key];
    const isSelected = focusAreas[key];
    return (
      <Touchable
        key={key}
        role="checkbox"
        aria-label={title}
        aria-checked={isSelected}
        accessibilityHint={message}
        onPress={() => onChange({ focusAreas: { ...focusAreas, [key]: !isSelected } })}
      >
        <Card style={[styles.card, isSelected && styles.selected]}>
          <View style={styles.icon}>
            <Icon name={icon} size={24} color="accent" />
          </View>
          <View style={styles.text}>
            <Typography variant="section">{title}</Typography>
            <Typography variant="secondary" color="textSecondary">
              {message}
            </Typography>
          </View>
          <CheckIndicator isChecked={isSelected} />
        </Card>
      </Touchable>
    );
  });
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  icon: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.accentMuted,
  },
  text: { flex: 1 },
}));
