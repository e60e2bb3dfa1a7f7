import { createContext, useContext, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollViewInstance,
  type StyleProp,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';

import { spacing } from '../../theme';

const RevealFieldContext = createContext<(field: ViewInstance | null) => void>(() => undefined);

/** Returns a function that keeps a field visible in the enclosing `FormScrollView`. */
export function useRevealField(): (field: ViewInstance | null) => void {
  return useContext(RevealFieldContext);
}

type Props = {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Scrolls the active field into view when the keyboard shrinks the form or an error appears. */
export function FormScrollView({ style, contentStyle, children }: Props): ReactNode {
  const scrollView = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const activeField = useRef<ViewInstance | null>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  function scrollToActiveField(): void {
    if (!content.current) return;
    activeField.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const minOffset = top + height + spacing.xs - viewport.current.height;
      scrollView.current?.scrollTo({
        y: Math.min(Math.max(viewport.current.offset, minOffset), top),
      });
    });
  }

  function revealField(field: ViewInstance | null): void {
    activeField.current = field;
    if (viewport.current.height > 0) scrollToActiveField();
  }

  function handleLayout(event: LayoutChangeEvent): void {
    viewport.current.height = event.nativeEvent.layout.height;
    scrollToActiveField();
  }

  return (
    <ScrollView
      ref={scrollView}
      style={[styles.scrollView, style]}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={handleLayout}
      onContentSizeChange={scrollToActiveField}
      onScroll={(event) => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0, flexShrink: 1 } });
