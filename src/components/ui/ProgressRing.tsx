import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { MOTION_DURATION_MS, useColors } from '../../theme';

type Props = { label: string; percent: number; size: number; children: ReactNode };

export function ProgressRing({ label, percent, size, children }: Props): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  // The library also animates on mount, rendering each frame without a visible change.
  const [initialPercent] = useState(percent);
  const [hasChanged, setHasChanged] = useState(false);
  if (percent !== initialPercent && !hasChanged) setHasChanged(true);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <AnimatedCircularProgress
        size={size}
        width={Math.round(size / 9.5)}
        prefill={initialPercent}
        fill={percent}
        duration={hasChanged && !isMotionReduced ? MOTION_DURATION_MS : 0}
        rotation={0}
        lineCap="round"
        tintColor={percent === 100 ? colors.success : colors.accent}
        backgroundColor={colors.accentMuted}
      />
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
