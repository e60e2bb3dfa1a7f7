import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from './Typography';
import { contentColumn, sizes, spacing } from '../../theme';

type Props = { title?: string; leading?: ReactNode; children?: ReactNode };

/** The fixed top of a screen. `children` are its trailing controls. */
export function TitleBar({ title, leading, children }: Props): ReactNode {
  return (
    <View style={[styles.row, styles.titleBar]}>
      {leading}
      {title && (
        <Typography role="heading" variant="title">
          {title}
        </Typography>
      )}
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

export function SectionTitle({ title, children }: Omit<Props, 'leading'>): ReactNode {
  return (
    <View style={[styles.row, styles.section]}>
      <Typography role="heading" variant="section" style={styles.sectionTitle}>
        {title}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
  },
  titleBar: {
    ...contentColumn,
    minHeight: 64,
    flexWrap: 'wrap',
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.xs,
  },
  controls: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  section: { minHeight: sizes.touchTarget, marginTop: spacing.sm },
  sectionTitle: { flexShrink: 1 },
});
