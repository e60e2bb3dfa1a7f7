import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { COLORS_BY_SCHEME, type ColorName, type Colors, type ColorScheme } from './colors';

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

function defineColorStyles(
  colors: Colors,
  property: 'color' | 'backgroundColor',
): Record<ColorName, TextStyle> {
  const entries = Object.entries(colors).map(([name, value]) => [name, { [property]: value }]);
  return Object.fromEntries(entries) as Record<ColorName, TextStyle>;
}

// One prebuilt style per colour token, so that a render allocates no style object.
export const useTextColorStyles = createStyleHook((colors) => defineColorStyles(colors, 'color'));
export const useFillStyles = createStyleHook((colors) =>
  defineColorStyles(colors, 'backgroundColor'),
);
