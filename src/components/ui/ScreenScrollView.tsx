import type { ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { sizes, spacing } from '../../theme';

const DOCK_CLEARANCE = sizes.dock + spacing.xl;
const SNACKBAR_CLEARANCE = 72;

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
