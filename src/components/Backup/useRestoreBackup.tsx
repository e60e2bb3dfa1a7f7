import { parseBackup } from '../../domain/backup/backup';
import { readBackupFile } from '../../domain/textFile';
import { getErrorMessage } from '../../domain/UserFacingError';
import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';
import { strings } from '../../locales/en';
import { useServices } from '../../services/ServicesContext';
import { useAppState } from '../../store/hooks';
import { Dialog, useOpenOverlay } from '../ui';
import { RestoreDialog } from './RestoreDialog';

/** Returns a function that asks for a backup file, validates it and offers to restore it. */
export function useRestoreBackup(onRestored?: () => void): () => void {
  const { files } = useServices();
  const openOverlay = useOpenOverlay();
  const hasPlan = useAppState((state) => state.plan !== null);

  async function chooseBackup(): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    const backup = parseBackup(await readBackupFile(file));
    openOverlay(<RestoreDialog backup={backup} replacesPlan={hasPlan} onRestored={onRestored} />);
  }

  function showError(error: unknown): void {
    openOverlay(
      <Dialog
        title={strings.backup.failedTitle}
        message={getErrorMessage(error, strings.common.fileUnreadable)}
        confirmLabel={strings.common.ok}
        cancelLabel={null}
      />,
    );
  }

  return useExclusiveHandler(() => chooseBackup().catch(showError));
}
