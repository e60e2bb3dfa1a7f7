import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { createStyleHook, MAX_BODY_FONT_SCALE, useActiveScheme, useColors } from '../../theme';

export type ThemedInputProps = TextInputProps & { label: string; ref?: Ref<TextInputInstance> };

/** An unframed text input whose text, caret and keyboard follow the theme. */
export function ThemedInput({ label, style, ...inputProps }: ThemedInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useActiveScheme();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionColor={Platform.select({ ios: colors.accent, android: colors.accentMuted })}
      selectionHandleColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_BODY_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  // iOS recycles native inputs, which keep an earlier letterSpacing and textAlign unless set.
  input: {
    minWidth: 0,
    padding: 0,
    fontSize: 17,
    letterSpacing: 0,
    textAlign: 'left',
    color: colors.text,
  },
}));
