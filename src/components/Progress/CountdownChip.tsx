import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCountdown } from '../../domain/dates';
import { useIsSmallPhone } from '../../hooks/useLayoutWidth';
import { createStyleHook, radii, spacing } from '../../theme';
import { Icon, Typography } from '../ui';

export function CountdownChip({ daysLeft }: { daysLeft: number }): ReactNode {
  const styles = useStyles();
  const isSmallPhone = useIsSmallPhone();
  return (
    <View style={styles.chip}>
      {!isSmallPhone && (
        <Icon
          name={daysLeft === 0 ? 'truck-outline' : 'calendar-blank-outline'}
          size={18}
          color="onHighlight"
        />
      )}
      <Typography variant="label" color="onHighlight" style={styles.label}>
        {formatCountdown(daysLeft)}
      </Typography>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    minHeight: 36,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.highlight,
  },
  label: { flexShrink: 1, fontWeight: '600' },
}));
