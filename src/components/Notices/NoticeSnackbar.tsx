import type { ReactNode } from 'react';

import { strings } from '../../locales/en';
import { useActions, useAppState } from '../../store/hooks';
import { Snackbar } from '../ui';

export function NoticeSnackbar(): ReactNode {
  const notice = useAppState((state) => state.notice);
  const { clearNotice } = useActions();
  if (!notice) return null;
  return (
    <Snackbar
      message={notice.message}
      detail={notice.detail}
      actionLabel={notice.onUndo ? strings.common.undo : strings.common.ok}
      onAction={notice.onUndo ?? clearNotice}
    />
  );
}
