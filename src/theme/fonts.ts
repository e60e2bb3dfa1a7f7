import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Gabarito_800ExtraBold } from '@expo-google-fonts/gabarito/800ExtraBold';

export const DISPLAY_FONT_FAMILY = 'Gabarito_800ExtraBold';

/** The bundled font files, by font family. */
export const FONT_SOURCES = {
  [DISPLAY_FONT_FAMILY]: Gabarito_800ExtraBold,
  ...MaterialCommunityIcons.font,
};
