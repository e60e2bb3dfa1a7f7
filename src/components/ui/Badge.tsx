import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Typography } from './Typography';
import { radii, spacing, useFillStyles, type ColorName } from '../../theme';

export type BadgeTone = 'highlight' | 'accent' | 'muted';

const TONE_COLORS: Record<BadgeTone, { fill: ColorName; content: ColorName }> = {
  highlight: { fill: 'highlight', content: 'onHighlight' },
  accent: { fill: 'accentMuted', content: 'accent' },
  muted: { fill: 'surfaceMuted', content: 'textSecondary' },
};

export function Badge({ label, tone }: { label: string; tone: BadgeTone }): ReactNode {
  const fillStyles = useFillStyles();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <Typography variant="badge" color={content} style={[styles.badge, fillStyles[fill]]}>
      {label}
    </Typography>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
    overflow: 'hidden',
  },
});
