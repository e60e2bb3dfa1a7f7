import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';
import { spacing, type ColorName, type TextVariant } from '../../theme';

type Props = { icon: IconName; label: string; color?: ColorName; variant?: TextVariant };

export function Tag({
  icon,
  label,
  color = 'textSecondary',
  variant = 'secondary',
}: Props): ReactNode {
  return (
    <View style={styles.tag}>
      <Icon name={icon} size={15} color={color} />
      <Typography variant={variant} color={color} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

export function TagGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
});
