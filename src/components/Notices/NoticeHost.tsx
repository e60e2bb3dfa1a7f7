import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NOTICE_TIMEOUT_MS } from '../../constants/timeouts';
import { useAccessibleTimeout } from '../../hooks/useAccessibleTimeout';
import { useActions, useAppState } from '../../store/hooks';
import { contentColumn, spacing } from '../../theme';
import { joinLabels, useHasOverlay } from '../ui';
import { Celebration } from './Celebration';
import { NoticeSnackbar } from './NoticeSnackbar';

/** Announces and expires the notice, and shows it at the top while an overlay covers the dock. */
export function NoticeHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const hasOverlay = useHasOverlay();
  const notice = useAppState((state) => state.notice);
  const completion = useAppState((state) => state.completion);
  const { clearNotice } = useActions();
  const timeoutMs = useAccessibleTimeout(notice?.timeoutMs ?? NOTICE_TIMEOUT_MS);

  // An earlier notice would put its Undo button over the Cancel button of a tall sheet.
  useLayoutEffect(() => {
    if (hasOverlay) clearNotice();
  }, [hasOverlay, clearNotice]);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(joinLabels(notice.message, notice.detail));
    const timer = setTimeout(clearNotice, timeoutMs);
    return () => clearTimeout(timer);
  }, [notice, timeoutMs, clearNotice]);

  return (
    <View style={[styles.host, { top: insets.top + spacing.xs }]}>
      {hasOverlay && <NoticeSnackbar />}
      {completion && <Celebration key={completion.rooms[0]?.id} completion={completion} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    ...contentColumn,
    position: 'absolute',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
});
