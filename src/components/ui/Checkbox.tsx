import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { createStyleHook, radii, sizes, useFillStyles, type ColorName } from '../../theme';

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
  const styles = useStyles();
  const fillStyles = useFillStyles();
  const stateStyle = isChecked ? fillStyles[color] : styles.unchecked;
  return (
    <View style={[styles.indicator, styles[shape], stateStyle, { width: size, height: size }]}>
      {isChecked && <Icon name="check-bold" size={Math.round(size * 0.6)} color="onAccent" />}
    </View>
  );
}

type CheckboxProps = IndicatorProps & { label: string; onChange: (isChecked: boolean) => void };

export function Checkbox({ label, onChange, ...indicatorProps }: CheckboxProps): ReactNode {
  const styles = useStyles();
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

const useStyles = createStyleHook((colors) => ({
  indicator: { alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: radii.round },
  square: { borderRadius: radii.badge },
  unchecked: { borderWidth: 2, borderColor: colors.outline },
  target: {
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: 16,
    paddingRight: 14,
  },
}));
