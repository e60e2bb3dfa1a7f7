export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  background: '#E3EDF3',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF3F7',
  text: '#0F1A22',
  textSecondary: '#4E5E6A',
  outline: '#73848F',
  accent: '#0A527A',
  onAccent: '#FFFFFF',
  accentMuted: '#D3E5F0',
  highlight: '#F4BE55',
  onHighlight: '#3D2A00',
  success: '#19703F',
  danger: '#B92A16',
  scrim: '#0B151C8C',
  shadow: '#0F1A2229',
};

export type Colors = typeof LIGHT_PALETTE;
export type ColorName = keyof Colors;

const DARK_PALETTE: Colors = {
  background: '#0B151C',
  surface: '#172630',
  surfaceMuted: '#213441',
  text: '#F4F8FA',
  textSecondary: '#A5B7C3',
  outline: '#7A8F9D',
  accent: '#85C6EE',
  onAccent: '#0B151C',
  accentMuted: '#1F4258',
  highlight: '#E9B552',
  onHighlight: '#2B1D00',
  success: '#66D39A',
  danger: '#FF8F7C',
  scrim: '#000000A6',
  shadow: '#00000099',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};

/** Colours of the physical objects in illustrations, which are the same in both schemes. */
export const artworkColors = {
  cardboardLight: '#E6B97F',
  cardboard: '#D9A566',
  cardboardDark: '#C9914F',
  shade: '#3D2A001F',
  tape: '#FBE3AC',
  paper: '#FFFFFF',
  ink: '#0F1A22',
  leaf: '#4C9A76',
};

export function getFloatingShadow(colors: Colors): string {
  return `0 6px 18px ${colors.shadow}`;
}
