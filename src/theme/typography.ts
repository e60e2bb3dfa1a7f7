import { StyleSheet } from 'react-native';

import { DISPLAY_FONT_FAMILY } from './fonts';

const MAX_DISPLAY_FONT_SCALE = 1.3;
export const MAX_BODY_FONT_SCALE = 2;

export const textStyles = StyleSheet.create({
  figure: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 60, lineHeight: 66, letterSpacing: -1.5 },
  headline: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 30, lineHeight: 36 },
  section: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 21, lineHeight: 26 },
  ringValue: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 16, lineHeight: 20 },
  body: { fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  value: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  secondary: { fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
});

export type TextVariant = keyof typeof textStyles;

export function getMaxFontScale(variant: TextVariant): number {
  // Tab labels have a fixed width. iOS enlarges them in its Large Content Viewer instead.
  if (variant === 'tab') return 1;
  return 'fontFamily' in textStyles[variant] || variant === 'badge'
    ? MAX_DISPLAY_FONT_SCALE
    : MAX_BODY_FONT_SCALE;
}
