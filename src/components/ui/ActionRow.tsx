import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { joinLabels } from './joinLabels';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { spacing } from '../../theme';

type ValueRowProps = {
  label: string;
  value?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isDestructive?: boolean;
};

/** A label with an optional value, which wraps below the label when both do not fit. */
export function ValueRow({
  label,
  value,
  icon,
  trailingIcon,
  isDestructive,
}: ValueRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.text}>
        <Typography color={isDestructive ? 'danger' : 'text'} style={styles.shrink}>
          {label}
        </Typography>
        {value && (
          <Typography variant="value" color="textSecondary" style={styles.shrink}>
            {value}
          </Typography>
        )}
      </View>
      {trailingIcon && (
        <View style={styles.trailing}>
          <Icon name={trailingIcon} size={20} color="outline" />
        </View>
      )}
    </View>
  );
}

export function ActionRow({
  onPress,
  ...rowProps
}: ValueRowProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={joinLabels(rowProps.label, rowProps.value)} onPress={onPress}>
      <ValueRow trailingIcon="chevron-right" {...rowProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrink: { flexShrink: 1 },
  trailing: { marginLeft: -spacing.xs },
});
