import { ReduceMotion } from 'react-native-reanimated';

export const MOTION_DURATION_MS = 350;
export const FADE_DURATION_MS = 200;

/** Critically damped. Under Reduce Motion, Reanimated jumps to the end value. */
export const SPRING_CONFIG = { duration: MOTION_DURATION_MS, dampingRatio: 1 };

/** Runs under Reduce Motion too, where a fade replaces movement. */
export const FADE_CONFIG = { duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.Never };
