import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTextColorStyles, type ColorName } from '../../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

function getGlyph(name: IconName): string {
  return String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]));
}

type Props = { name: IconName; size?: number; color?: ColorName };

/**
 * Decorative: the surrounding control provides the label. Start-up loads the icon font, so this
 * renders the glyph directly, without the two stateful wrappers of the library's component.
 */
export function Icon({ name, size = 22, color = 'text' }: Props): ReactNode {
  const colorStyles = useTextColorStyles();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, colorStyles[color], { fontSize: size }]}
    >
      {getGlyph(name)}
    </Text>
  );
}

/** A span inside a text, whose size and colour it inherits. */
export function InlineIcon({ name }: { name: IconName }): ReactNode {
  return <Text style={styles.glyph}>{getGlyph(name)}</Text>;
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), fontWeight: 'normal' },
});
