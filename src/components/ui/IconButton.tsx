import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { createStyleHook, getFloatingShadow, radii, sizes } from '../../theme';

type Props = Omit<TouchableProps, 'style'> & {
  label: string;
  icon: IconName;
  variant?: 'surface' | 'muted' | 'plain' | 'floating';
};

export function IconButton({
  label,
  icon,
  variant = 'surface',
  ...touchableProps
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant]]} {...touchableProps}>
      {variant === 'floating' ? (
        <Icon name={icon} size={28} color="onAccent" />
      ) : (
        <Icon name={icon} color={variant === 'plain' ? 'accent' : 'text'} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  surface: { backgroundColor: colors.surface },
  muted: { backgroundColor: colors.surfaceMuted },
  plain: {},
  floating: {
    width: sizes.dock,
    height: sizes.dock,
    backgroundColor: colors.accent,
    boxShadow: getFloatingShadow(colors),
  },
}));
