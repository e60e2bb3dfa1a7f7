import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useColors } from '../../theme';

const FALL_DURATION_MS = 1_800;
const SPREAD_WIDTH = 320;

type PieceProps = { index: number; pieceCount: number; progress: SharedValue<number> };

function ConfettiPiece({ index, pieceCount, progress }: PieceProps): ReactNode {
  const colors = useColors();
  const backgroundColor = [colors.highlight, colors.accent, colors.success][index % 3];
  const endX = ((index + 0.5) / pieceCount - 0.5) * SPREAD_WIDTH;
  // 7 is coprime with each piece count, so neighbouring pieces fall different distances.
  const endY = 50 + ((index * 7) % pieceCount) * 8;
  const motionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 12 * (1 - progress.get())),
    transform: [
      { translateX: endX * progress.get() },
      { translateY: endY * progress.get() },
      { rotate: `${(endX + endY) * 3 * progress.get()}deg` },
    ],
  }));
  return <Animated.View style={[styles.piece, { backgroundColor }, motionStyle]} />;
}

/** Scraps of tape that fall once from the top centre of the parent. */
export function Confetti({ pieceCount }: { pieceCount: number }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);
  return (
    <View testID="confetti" style={styles.origin}>
      {Array.from({ length: pieceCount }, (_, index) => (
        <ConfettiPiece key={index} index={index} pieceCount={pieceCount} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 20, left: '50%' },
  piece: { position: 'absolute', width: 7, height: 14, borderRadius: 2 },
});
