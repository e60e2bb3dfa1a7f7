import { useEffect } from 'react';
import {
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useOverlay } from './OverlayProvider';
import { FADE_CONFIG, SPRING_CONFIG } from '../../../theme';

/** Animates from 0 to 1 as the enclosing overlay opens, and back as it closes. */
export function useOverlayProgress(): SharedValue<number> {
  const { isClosing } = useOverlay();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    if (isClosing) progress.set(withTiming(0, FADE_CONFIG));
    else progress.set(isMotionReduced ? withTiming(1, FADE_CONFIG) : withSpring(1, SPRING_CONFIG));
  }, [isClosing, isMotionReduced, progress]);
  return progress;
}
