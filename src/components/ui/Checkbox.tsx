import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { radii, sizes, useColors, type ColorName } from '../../theme';

type IndicatorProps = {
  isChecked: boolean;
  size?: number;
  /** Round means "done". Square means "selected". */
  shape?: 'round' | 'square';
  color?: ColorName;
};

/** The visual part of a checkbox, for a row that is a checkbox as a whole. */
export function CheckIndicator({
  isChecked,
  size = 26,
  shape = 'round',
  color = 'accent',
}: IndicatorProps): ReactNode {
  const colors = useColors();
  const appearance = {
    width: size,
    height: size,
    borderRadius: shape === 'round' ? size / 2 : radii.badge,
    borderColor: isChecked ? colors[color] : colors.outline,
    backgroundColor: isChecked ? colors[color] : undefined,
  };
  return (
    <View style={[styles.indicator, appearance]}>
      {isChecked && <Icon name="check-bold" size={Math.round(size * 0.6)} color="onAccent" />}
    </View>
  );
}

type CheckboxProps = IndicatorProps & { label: string; onChange: (isChecked: boolean) => void };

export function Checkbox({ label, onChange, ...indicatorProps }: CheckboxProps): ReactNode {
  const { isChecked } = indicatorProps;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <CheckIndicator {...indicatorProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  target: {
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: 16,
    paddingRight: 14,
  },
});
