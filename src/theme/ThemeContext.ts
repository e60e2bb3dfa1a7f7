import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from './colors';

export const ThemeContext = createContext<ColorScheme>('light');

export function useActiveScheme(): ColorScheme {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useActiveScheme()];
}

/** Builds the styles once per scheme and returns a hook that selects the active ones. */
export function createStyleHook<const Styles extends Record<string, TextStyle>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(defineStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useActiveScheme()];
  };
}
