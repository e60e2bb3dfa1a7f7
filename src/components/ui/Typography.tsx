import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  getMaxFontScale,
  textStyles,
  useTextColorStyles,
  type ColorName,
  type TextVariant,
} from '../../theme';

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

export function Typography({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: Props): ReactNode {
  const colorStyles = useTextColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[textStyles[variant], colorStyles[color], style]}
      {...textProps}
    />
  );
}
