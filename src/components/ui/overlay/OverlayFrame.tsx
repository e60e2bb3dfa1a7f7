import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlay } from './OverlayProvider';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { createStyleHook, spacing } from '../../../theme';

type Props = {
  title: string;
  progress: SharedValue<number>;
  onRequestClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** What sheets and dialogs share: the scrim, the back button and keyboard avoidance. */
export function OverlayFrame({
  title,
  progress,
  onRequestClose,
  style,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isClosing } = useOverlay();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useBackHandler(!isClosing, onRequestClose);
  useAnnouncement(title);

  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onRequestClose}
      style={styles.frame}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable accessible={false} onPress={onRequestClose} style={styles.frame} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.passThrough}
      >
        <View style={[styles.passThrough, { marginTop: insets.top + spacing.xs }, style]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { flex: 1, overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
}));
