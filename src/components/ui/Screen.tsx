import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../theme';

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

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
