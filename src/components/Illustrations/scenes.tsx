import type { ReactNode } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { Carton, Plant, TickSeal } from './shapes';
import { getTapePath } from './tapePath';
import { strings } from '../../locales/en';
import { artworkColors, useColors } from '../../theme';

const { cardboardDark, cardboardLight, ink, paper } = artworkColors;

/** The disc and the floor behind each illustration. Objects stand on y = 308. */
function Backdrop({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 340 336">
      <Circle cx={168} cy={168} r={165} fill={colors.accentMuted} />
      {children}
      <Rect x={2} y={307} width={332} height={6} rx={3} fill={colors.accent} />
    </Svg>
  );
}

export function RoomsIllustration(): ReactNode {
  const colors = useColors();
  const [kitchen, books, fragile] = strings.welcome.cartonLabels;
  return (
    <Backdrop>
      <Carton x={24} y={198} width={140} height={110} label={kitchen} />
      <Carton x={170} y={218} width={112} height={90} fill={cardboardDark} label={books} />
      <Carton x={56} y={108} width={116} height={86} fill={cardboardLight} label={fragile} />
      <Plant x={226} y={214} />
      <Rect x={303} y={112} width={5} height={196} fill={colors.accent} />
      <Path d="M288 70h36l11 46h-59z" fill={colors.highlight} />
      <TickSeal x={168} y={104} />
    </Backdrop>
  );
}

export function CountdownIllustration(): ReactNode {
  const colors = useColors();
  const days = Array.from({ length: 11 }, (_, index) => ({
    x: 78 + (index % 4) * 42,
    y: 140 + Math.floor(index / 4) * 42,
  }));
  return (
    <Backdrop>
      <Rect x={46} y={62} width={190} height={194} rx={16} fill={colors.surface} />
      <Path d="M46 108V78a16 16 0 0 1 16-16h158a16 16 0 0 1 16 16v30z" fill={colors.accent} />
      <Path d={getTapePath(121, 42, 40, 46)} fill={colors.highlight} />
      {days.map(({ x, y }, index) =>
        index < 6 ? (
          <TickSeal key={index} x={x} y={y} scale={0.56} />
        ) : (
          <Circle key={index} cx={x} cy={y} r={13} fill={colors.accentMuted} />
        ),
      )}
      <Circle cx={204} cy={224} r={18} fill={colors.highlight} />
      <Path d="M204 213l11 10h-3v10h-16v-10h-3z" fill={colors.onHighlight} />
      <Carton x={226} y={232} width={96} height={76} />
      <Carton x={246} y={176} width={64} height={52} fill={cardboardLight} />
      <Carton x={22} y={264} width={62} height={44} fill={cardboardDark} />
    </Backdrop>
  );
}

export function MovingDayIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Backdrop>
      <Circle cx={256} cy={84} r={28} fill={colors.highlight} />
      <Path d="M70 88a16 16 0 0 1 8-30 24 24 0 0 1 45-4 17 17 0 0 1 5 34z" fill={colors.surface} />
      <Rect x={20} y={122} width={204} height={160} rx={14} fill={colors.accent} />
      <Rect x={32} y={134} width={180} height={122} rx={6} fill={colors.surface} />
      <Carton x={40} y={192} width={84} height={64} />
      <Carton x={128} y={202} width={76} height={54} fill={cardboardDark} />
      <Carton x={52} y={144} width={60} height={45} fill={cardboardLight} />
      <Path
        d="M229 168h46a16 16 0 0 1 13 7l29 42a20 20 0 0 1 3 11v42a12 12 0 0 1-12 12h-79z"
        fill={colors.highlight}
      />
      <Path d="M244 182h30l26 38h-56z" fill={paper} />
      {[76, 272].map((x) => (
        <Circle key={x} cx={x} cy={284} r={16} fill={paper} stroke={ink} strokeWidth={15} />
      ))}
      <TickSeal x={168} y={166} scale={0.85} color="success" />
    </Backdrop>
  );
}

export function PrivacyIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Backdrop>
      <Rect
        x={100}
        y={52}
        width={138}
        height={252}
        rx={22}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={8}
      />
      <Rect x={150} y={64} width={38} height={8} rx={4} fill={colors.accent} />
      {[106, 146, 186].map((y) => (
        <TickSeal key={y} x={130} y={y} scale={0.5} />
      ))}
      <Circle cx={130} cy={226} r={11} fill="none" stroke={colors.outline} strokeWidth={3} />
      <Path
        d="M157 106h58m-58 40h42m-42 40h52m-52 40h30"
        stroke={colors.accentMuted}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Path
        d="M232 232v-20a24 24 0 0 1 48 0v20"
        fill="none"
        stroke={colors.outline}
        strokeWidth={11}
      />
      <Rect x={210} y={230} width={92} height={78} rx={14} fill={colors.highlight} />
      <Circle cx={256} cy={262} r={10} fill={colors.onHighlight} />
      <Rect x={251.5} y={264} width={9} height={22} rx={4} fill={colors.onHighlight} />
      <Carton x={16} y={248} width={74} height={60} />
      <Plant x={52} y={245} />
    </Backdrop>
  );
}
