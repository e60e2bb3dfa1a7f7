import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';
import { sizes, type ColorName, type TextVariant } from '../../theme';

type Props = TouchableProps & {
  label: string;
  icon?: IconName;
  color?: ColorName;
  variant?: TextVariant;
};

export function TextButton({
  label,
  icon,
  color = 'accent',
  variant = 'body',
  style,
  ...touchableProps
}: Props): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <Typography variant={variant} color={color} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
