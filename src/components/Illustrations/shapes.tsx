import type { ReactNode } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { getTapePath } from './tapePath';
import { artworkColors, DISPLAY_FONT_FAMILY, useColors, type ColorName } from '../../theme';

type Position = { x: number; y: number };
type CartonProps = Position & { width: number; height: number; fill?: string; label?: string };

export function Carton({ x, y, width, height, fill, label }: CartonProps): ReactNode {
  const tapeWidth = Math.min(22, width / 4);
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={width} height={height} rx={6} fill={fill ?? artworkColors.cardboard} />
      <Path
        d={`M0 ${height / 6}V6a6 6 0 0 1 6-6H${width - 6}a6 6 0 0 1 6 6V${height / 6}z`}
        fill={artworkColors.shade}
      />
      <Path
        d={getTapePath((width - tapeWidth) / 2, 0, tapeWidth, height * 0.38)}
        fill={artworkColors.tape}
      />
      {label && (
        <>
          <Rect x={12} y={height - 36} width={68} height={24} rx={4} fill={artworkColors.paper} />
          <Text
            x={46}
            y={height - 19.5}
            textAnchor="middle"
            fontFamily={DISPLAY_FONT_FAMILY}
            fontSize={14}
            fill={artworkColors.ink}
          >
            {label}
          </Text>
        </>
      )}
    </G>
  );
}

/** `x` and `y` locate the middle of the pot's base. */
export function Plant({ x, y }: Position): ReactNode {
  const colors = useColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M0-36C-24-46-30-68-23-88-4-80 3-58 0-36z" fill={artworkColors.leaf} />
      <Path d="M0-36C-2-66 12-88 32-93 37-68 24-44 0-36z" fill={artworkColors.leaf} />
      <Path d="M-23-36h46L17 0h-34z" fill={colors.accent} />
    </G>
  );
}

type TickSealProps = Position & { scale?: number; color?: ColorName };

/** `x` and `y` locate the centre. */
export function TickSeal({ x, y, scale = 1, color = 'accent' }: TickSealProps): ReactNode {
  const colors = useColors();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle r={26} fill={colors[color]} stroke={colors.background} strokeWidth={4} />
      <Path
        d="M-11 1l8 8L12-8"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
