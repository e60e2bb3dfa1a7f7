import type { ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { createStyleHook, sizes, spacing } from '../../theme';

const DOCK_CLEARANCE = sizes.dock + spacing.xl;
const SNACKBAR_CLEARANCE = 72;

type Props = {
  /** Shrinks the screen to the area above the keyboard. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
};

export function Screen({ avoidsKeyboard = false, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const content = <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
  if (!avoidsKeyboard) return content;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {content}
    </KeyboardAvoidingView>
  );
}

/** The padding that centres scrolling content and lets its end scroll clear of the dock. */
export function useScrollPadding(gutter: number = sizes.gutter): ViewStyle {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return {
    paddingHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2) + gutter,
    paddingBottom: insets.bottom + DOCK_CLEARANCE + (isKeyboardVisible ? 0 : SNACKBAR_CLEARANCE),
  };
}

export function ScreenScrollView({ children }: Pick<ScrollViewProps, 'children'>): ReactNode {
  const scrollPadding = useScrollPadding();
  return <ScrollView contentContainerStyle={scrollPadding}>{children}</ScrollView>;
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
