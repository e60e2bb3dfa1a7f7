import { hex as calculateContrast } from 'wcag-contrast';

import { COLORS_BY_SCHEME } from './colors';

const BACKGROUNDS = ['background', 'surface', 'surfaceMuted', 'accentMuted'];
const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'success', 'danger'].flatMap((text) =>
    BACKGROUNDS.map((background) => [text, background]),
  ),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['onAccent', 'success'],
  ['onHighlight', 'highlight'],
  ['background', 'text'],
];

describe.each(Object.entries(COLORS_BY_SCHEME))('%s scheme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface', 'surfaceMuted'])(
    'outline on %s reaches 3:1',
    (background) => {
      expect(calculateContrast(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});
