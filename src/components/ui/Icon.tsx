import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { useColors, type ColorName } from '../../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the surrounding control provides the label. */
export function Icon({ name, size = 22, color = 'text' }: Props): ReactNode {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
