import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { strings } from '../../../locales/en';
import { contentColumn, createStyleHook, radii, spacing, SPRING_CONFIG } from '../../../theme';
import { FormScrollView } from '../FormScrollView';
import { TextButton } from '../TextButton';
import { Typography } from '../Typography';
import { OverlayFrame } from './OverlayFrame';
import { useOverlay } from './OverlayProvider';
import { useOverlayProgress } from './useOverlayProgress';

export const SHEET_GUTTER = spacing.xl;
const MAX_HEIGHT_RATIO = 0.9;
const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 900;

type Props = {
  title: string;
  closeLabel?: string;
  /** Defaults to closing the sheet. */
  onRequestClose?: () => void;
  /** Stays visible below the body and above the keyboard. */
  footer?: ReactNode;
  /** Uses the maximum height, for a body that is its own virtualised list. */
  hasListBody?: boolean;
  children: ReactNode;
};

export function Sheet({
  title,
  closeLabel,
  onRequestClose,
  footer,
  hasListBody,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const isMotionReduced = useReducedMotion();
  const { closeOverlay } = useOverlay();
  const requestClose = onRequestClose ?? closeOverlay;
  const progress = useOverlayProgress();
  const dragOffset = useSharedValue(0);

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: [-10, 10],
    onUpdate: (event) => {
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      const isDismissal =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (isDismissal && !event.canceled) scheduleOnRN(requestClose);
      // The sheet returns in either case, because an edited form may stay open.
      dragOffset.set(withSpring(0, { ...SPRING_CONFIG, velocity: event.velocityY }));
    },
  });

  const motionStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? progress.get() : 1,
    transform: [
      { translateY: dragOffset.get() + (isMotionReduced ? 0 : (1 - progress.get()) * maxHeight) },
    ],
  }));
  const sizeStyle = {
    maxHeight,
    flexGrow: hasListBody ? 1 : 0,
    paddingBottom: insets.bottom + spacing.sm,
  };

  return (
    <OverlayFrame
      title={title}
      progress={progress}
      onRequestClose={requestClose}
      style={styles.frame}
    >
      <Animated.View style={[styles.sheet, sizeStyle, motionStyle]}>
        <View style={styles.keyboardBackdrop} />
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.grabber} />
            <View style={styles.header}>
              <Typography role="heading" variant="section" style={styles.title}>
                {title}
              </Typography>
              <TextButton label={closeLabel ?? strings.common.cancel} onPress={requestClose} />
            </View>
          </View>
        </GestureDetector>
        {hasListBody ? (
          children
        ) : (
          <FormScrollView contentStyle={styles.body}>{children}</FormScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </OverlayFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { justifyContent: 'flex-end' },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  // The iOS keyboard is translucent, so the sheet's colour continues behind it.
  keyboardBackdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -499,
    height: 500,
    backgroundColor: colors.surface,
  },
  grabber: {
    width: 38,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accentMuted,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SHEET_GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
  },
  title: { flex: 1 },
  body: { paddingHorizontal: SHEET_GUTTER },
  footer: { gap: spacing.xxs, paddingHorizontal: SHEET_GUTTER, paddingTop: spacing.sm },
}));
