import { ConfirmDialog } from './Dialog';
import { useOpenOverlay, useOverlay } from './OverlayProvider';
import { strings } from '../../../locales/en';

/** Returns a function that closes the enclosing overlay, and asks first when `isDirty`. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const openOverlay = useOpenOverlay();
  const { closeOverlay } = useOverlay();
  if (!isDirty) return closeOverlay;
  return () =>
    openOverlay(
      <ConfirmDialog
        title={strings.discard.title}
        message={strings.discard.message}
        confirmLabel={strings.discard.confirm}
        cancelLabel={strings.discard.cancel}
        isDestructive
        onConfirm={closeOverlay}
      />,
    );
}
