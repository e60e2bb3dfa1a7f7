import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPRING_CONFIG } from '../../theme';

/** A swipe turns the page when its distance, extended by its velocity, exceeds this ratio. */
const PAGE_TURN_RATIO = 0.25;
const VELOCITY_PROJECTION_SECONDS = 0.2;

type Props = {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  children: ReactElement[];
};

export function Swiper({ pageIndex, onPageChange, children }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const lastIndex = children.length - 1;
  const position = useSharedValue(pageIndex);

  useEffect(() => {
    position.set(withSpring(pageIndex, SPRING_CONFIG));
  }, [pageIndex, position]);

  const swipeGesture = usePanGesture({
    testID: 'welcome-swipe',
    activeOffsetX: [-12, 12],
    failOffsetY: [-24, 24],
    onUpdate: (event) => {
      position.set(clamp(pageIndex - event.translationX / width, 0, lastIndex));
    },
    onDeactivate: (event) => {
      const distance = event.translationX + event.velocityX * VELOCITY_PROJECTION_SECONDS;
      const step = Math.abs(distance) > width * PAGE_TURN_RATIO ? -Math.sign(distance) : 0;
      const targetIndex = clamp(pageIndex + step, 0, lastIndex);
      position.set(withSpring(targetIndex, SPRING_CONFIG));
      scheduleOnRN(onPageChange, targetIndex);
    },
  });
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.track, { width: width * children.length }, trackStyle]}>
          {children.map((page, index) => (
            <View key={page.key} aria-hidden={index !== pageIndex} style={{ width }}>
              {page}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1, flexDirection: 'row' },
});
