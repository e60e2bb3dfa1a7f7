import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { SPRING_CONFIG } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** A control that shrinks and dims while pressed. Under Reduce Motion it only dims. */
export function Touchable({
  style,
  role = 'button',
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const pressure = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: disabled ? 0.4 : 1 - 0.25 * pressure.get(),
    transform: [{ scale: isMotionReduced ? 1 : 1 - 0.03 * pressure.get() }],
  }));
  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => pressure.set(1)}
      onPressOut={() => pressure.set(withSpring(0, SPRING_CONFIG))}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}
