import type { ReactNode } from 'react';

import { useIsSmallPhone } from '../../hooks/useLayoutWidth';
import { createStyleHook, radii } from '../../theme';
import { Icon, Touchable, Typography, type IconName, type TouchableProps } from '../ui';

type Props = TouchableProps & { label: string; icon: IconName };

/** An icon above its label, inside a `DockPill`. */
export function DockButton({ label, icon, ...touchableProps }: Props): ReactNode {
  const styles = useStyles();
  const isSmallPhone = useIsSmallPhone();
  const isSelected = touchableProps['aria-selected'];
  const color = isSelected === false ? 'textSecondary' : 'accent';
  return (
    <Touchable
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={[styles.button, isSelected && styles.selected]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
      <Typography
        variant="tab"
        color={color}
        numberOfLines={1}
        style={isSmallPhone && styles.narrowLabel}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.round,
  },
  narrowLabel: { fontSize: 10 },
  selected: { paddingHorizontal: 4, backgroundColor: colors.accentMuted },
}));
