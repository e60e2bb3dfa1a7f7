import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { Typography } from './Typography';
import { artworkColors, spacing, useColors } from '../../theme';

type Props = { label: string; hint: string; value: boolean; onChange: (value: boolean) => void };

/** The whole row is the control, so the switch itself takes no touches and no focus. */
export function SwitchField({ label, hint, value, onChange }: Props): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Typography>{label}</Typography>
        <Typography variant="secondary" color="textSecondary">
          {hint}
        </Typography>
      </View>
      <View aria-hidden style={styles.switch}>
        <Switch
          value={value}
          trackColor={{ true: colors.accent, false: colors.outline }}
          thumbColor={artworkColors.paper}
          ios_backgroundColor={colors.outline}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  text: { flex: 1 },
  switch: { pointerEvents: 'none' },
});
