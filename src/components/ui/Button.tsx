import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';
import { radii, sizes, spacing, useFillStyles, type ColorName } from '../../theme';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, { fill: ColorName; content: ColorName }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surface', content: 'accent' },
  tonal: { fill: 'accentMuted', content: 'accent' },
  danger: { fill: 'danger', content: 'onAccent' },
};

type Props = TouchableProps & { label: string; icon?: IconName; variant?: ButtonVariant };

export function Button({
  label,
  icon,
  variant = 'primary',
  style,
  ...touchableProps
}: Props): ReactNode {
  const fillStyles = useFillStyles();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, fillStyles[fill], style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={content} />}
      <Typography variant="bodyStrong" color={content} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
