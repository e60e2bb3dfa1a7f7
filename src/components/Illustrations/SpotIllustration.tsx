import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { Carton, TickSeal } from './shapes';
import { artworkColors, useColors } from '../../theme';

export type SpotName = 'empty' | 'search' | 'complete' | 'warning';

function OpenCarton(): ReactNode {
  return (
    <>
      <Path d="M52 70l8-20h60l8 20z" fill={artworkColors.cardboardDark} />
      <Path d="M50 70h80v50a6 6 0 0 1-6 6H56a6 6 0 0 1-6-6z" fill={artworkColors.cardboard} />
      <Path
        d="M50 70L24 54l10-14 26 18zM130 70l26-16-10-14-26 18z"
        fill={artworkColors.cardboardLight}
      />
      <Path d="M50 70l10-12h60l10 12z" fill={artworkColors.shade} />
      <Rect x={60} y={102} width={32} height={14} rx={3} fill={artworkColors.paper} />
    </>
  );
}

/** The small picture of an empty, finished or failed state. */
export function SpotIllustration({ name }: { name: SpotName }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={180} height={140}>
        <Circle cx={90} cy={70} r={68} fill={colors.accentMuted} />
        {name === 'empty' ? <OpenCarton /> : <Carton x={46} y={58} width={84} height={68} />}
        {name === 'complete' && <TickSeal x={128} y={56} scale={0.85} color="success" />}
        {name === 'search' && (
          <>
            <Circle
              cx={124}
              cy={54}
              r={19}
              fill={colors.surface}
              stroke={colors.accent}
              strokeWidth={6}
            />
            <Path d="M139 69l14 14" stroke={colors.accent} strokeWidth={8} strokeLinecap="round" />
          </>
        )}
        {name === 'warning' && (
          <>
            <Circle
              cx={128}
              cy={56}
              r={22}
              fill={colors.highlight}
              stroke={colors.background}
              strokeWidth={4}
            />
            <Path
              d="M128 45v12m0 9v.5"
              stroke={colors.onHighlight}
              strokeWidth={5}
              strokeLinecap="round"
            />
          </>
        )}
        <Rect x={22} y={125} width={136} height={4} rx={2} fill={colors.accent} />
      </Svg>
    </View>
  );
}
