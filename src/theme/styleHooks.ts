import { memoizeOne } from 'memoize-one';
import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { COLORS_BY_SCHEME, type ColorName, type Colors, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useActiveScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useActiveScheme()];
}

/** Returns a hook for the styles of the active scheme, which are built on first use. */
export function createStyleHook<const Styles extends Record<string, TextStyle>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoizeOne((colors: Colors) => StyleSheet.create(defineStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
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
