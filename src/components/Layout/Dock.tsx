import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsSmallPhone } from '../../hooks/useLayoutWidth';
import { contentColumn, createStyleHook, getFloatingShadow, sizes, spacing } from '../../theme';
import { NoticeSnackbar } from '../Notices/NoticeSnackbar';
import { useHasOverlay } from '../ui';

type Props = {
  /** Takes space below the screen's content instead of floating over it. */
  isInline?: boolean;
  children?: ReactNode;
};

/** The controls at the bottom of a screen, with the snackbar above them. Every screen has one. */
export function Dock({ isInline = false, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isSmallPhone = useIsSmallPhone();
  const hasOverlay = useHasOverlay();
  return (
    <View style={[!isInline && styles.floating, { paddingBottom: insets.bottom + spacing.sm }]}>
      <View
        style={[
          styles.column,
          isSmallPhone && styles.narrowColumn,
          isInline && styles.inlineColumn,
        ]}
      >
        {isFocused && !hasOverlay && <NoticeSnackbar />}
        {children && <View style={styles.controls}>{children}</View>}
      </View>
    </View>
  );
}

export function DockPill({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.pill, style]} {...viewProps} />;
}

const useStyles = createStyleHook((colors) => ({
  floating: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
    backgroundImage: `linear-gradient(${colors.background}00, ${colors.background} 40%)`,
  },
  column: {
    ...contentColumn,
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  narrowColumn: { paddingHorizontal: spacing.xs },
  inlineColumn: { paddingHorizontal: sizes.gutter },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  pill: {
    flex: 1,
    minHeight: sizes.dock,
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: sizes.dock / 2,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surface,
    boxShadow: getFloatingShadow(colors),
  },
}));
