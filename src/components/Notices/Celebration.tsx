import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { CELEBRATION_TIMEOUT_MS } from '../../constants/timeouts';
import type { Completion } from '../../domain/progress';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../locales/en';
import { useServices } from '../../services/ServicesContext';
import { useActions } from '../../store/hooks';
import {
  createStyleHook,
  getFloatingShadow,
  FADE_CONFIG,
  FADE_DURATION_MS,
  radii,
  spacing,
} from '../../theme';
import { Icon, Typography } from '../ui';
import { Confetti } from './Confetti';

function describeCompletion({ rooms, isWholeHome }: Completion): string {
  if (isWholeHome) return strings.celebration.home;
  const [room] = rooms;
  return room && rooms.length === 1
    ? strings.celebration.room(room.name)
    : strings.celebration.rooms(rooms.length);
}

/** A brief banner for a finished room or home. It takes no touches. */
export function Celebration({ completion }: { completion: Completion }): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const { clearCompletion } = useActions();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const message = describeCompletion(completion);
  useAnnouncement(message);

  useEffect(() => {
    haptics.playSuccess();
    opacity.set(withTiming(1, FADE_CONFIG));
    const timers = [
      setTimeout(
        () => opacity.set(withTiming(0, FADE_CONFIG)),
        CELEBRATION_TIMEOUT_MS - FADE_DURATION_MS,
      ),
      setTimeout(clearCompletion, CELEBRATION_TIMEOUT_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [haptics, opacity, clearCompletion]);

  return (
    <Animated.View style={[styles.container, fadeStyle]}>
      {!isMotionReduced && <Confetti pieceCount={completion.isWholeHome ? 24 : 10} />}
      <View style={styles.banner}>
        <Icon name="check-circle" color="onAccent" />
        <Typography variant="section" color="onAccent" style={styles.message}>
          {message}
        </Typography>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { pointerEvents: 'none' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.success,
    boxShadow: getFloatingShadow(colors),
  },
  message: { flexShrink: 1 },
}));
