import { useRef, useState, type ReactNode } from 'react';
import { View, type ViewInstance } from 'react-native';

import { ErrorMessage } from './ErrorMessage';
import { useRevealField } from './FormScrollView';
import { ThemedInput, type ThemedInputProps } from './ThemedInput';
import { Typography } from './Typography';
import {
  createStyleHook,
  DISPLAY_FONT_FAMILY,
  getMaxFontScale,
  radii,
  sizes,
  spacing,
} from '../../theme';

export type TextFieldProps = Omit<ThemedInputProps, 'onFocus' | 'onBlur'> & {
  /** `muted` is for a surface, `surface` for the background, and `title` for a form's main field. */
  variant?: 'muted' | 'surface' | 'title';
  showsLabel?: boolean;
  error?: string;
  trailing?: ReactNode;
};

export function TextField({
  variant = 'muted',
  showsLabel,
  error,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const field = useRef<ViewInstance>(null);
  const revealField = useRevealField();
  const [isFocused, setIsFocused] = useState(false);
  const isTitle = variant === 'title';

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    revealField(hasFocus ? field.current : null);
  }

  return (
    <View ref={field} collapsable={false}>
      {showsLabel && (
        <Typography
          aria-hidden
          variant="secondaryStrong"
          color="textSecondary"
          style={styles.label}
        >
          {inputProps.label}
        </Typography>
      )}
      <View
        style={[
          styles.frame,
          styles[variant],
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        <ThemedInput
          maxFontSizeMultiplier={getMaxFontScale(isTitle ? 'title' : 'body')}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          style={[
            styles.input,
            isTitle && styles.titleInput,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== undefined && <ErrorMessage message={error} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  label: { marginBottom: 6 },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: radii.field,
  },
  muted: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
  surface: { backgroundColor: colors.surface, borderColor: colors.surface },
  title: { borderWidth: 0, borderBottomWidth: 2, borderRadius: 0, borderColor: colors.accent },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 14, paddingVertical: spacing.sm },
  titleInput: {
    paddingHorizontal: 0,
    paddingVertical: spacing.xxs,
    fontFamily: DISPLAY_FONT_FAMILY,
    fontSize: 30,
  },
  multiline: { textAlignVertical: 'top' },
}));
