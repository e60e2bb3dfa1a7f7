import type { ReactNode } from 'react';

import { ConfirmDialog } from './Dialog';
import { strings } from '../../../locales/en';

type Props = {
  subject: string;
  message: string;
  /** Resolves to whether the deletion was saved. */
  onDelete: () => Promise<boolean>;
  onDeleted: () => void;
};

export function DeleteDialog({ subject, message, onDelete, onDeleted }: Props): ReactNode {
  async function handleConfirm(): Promise<boolean> {
    const isDeleted = await onDelete();
    if (isDeleted) onDeleted();
    return isDeleted;
  }
  return (
    <ConfirmDialog
      title={strings.common.deleteTitle(subject)}
      message={message}
      confirmLabel={strings.common.delete}
      isDestructive
      onConfirm={handleConfirm}
    />
  );
}
