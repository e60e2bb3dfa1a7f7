import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { createStyleHook, radii, spacing } from '../../theme';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A chip with an icon is larger. */
  icon?: IconName;
  role?: 'checkbox' | 'radio';
};

export function Chip({ label, isSelected, onPress, icon, role = 'checkbox' }: Props): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, icon && styles.large, isSelected && styles.selected]}>
        {icon && <Icon name={icon} color={color} />}
        {isSelected && !icon && <Icon name="check" size={16} color={color} />}
        <Typography variant={icon ? 'body' : 'label'} color={color} style={styles.label}>
          {label}
        </Typography>
        {isSelected && icon && <Icon name="check" size={18} color={color} />}
      </View>
    </Touchable>
  );
}

export function ChipGroup({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.group, style]} {...viewProps} />;
}

const useStyles = createStyleHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  target: { flexShrink: 1, paddingVertical: spacing.xxs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  large: { minHeight: 50, gap: spacing.xs, paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
