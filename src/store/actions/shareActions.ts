import type { ActionContext } from './ActionContext';
import { createBackupFile } from '../../domain/backup/backup';
import type { TextFile } from '../../domain/textFile';
import type { LocalDate, Plan } from '../../domain/types';
import { strings } from '../../locales/en';
import type { ShareOptions } from '../../services/types';

const PLAIN_TEXT: ShareOptions = { mimeType: 'text/plain', UTI: 'public.plain-text' };
const JSON_TEXT: ShareOptions = { mimeType: 'application/json', UTI: 'public.json' };

export type ShareActions = {
  /** Opens the share sheet, or copies the text when sharing is unavailable or fails. */
  shareText: (exportFile: (plan: Plan, today: LocalDate) => TextFile) => Promise<void>;
  /** Has no clipboard fallback, because a backup contains private notes. */
  shareBackup: () => Promise<void>;
};

export function createShareActions({
  store,
  services,
  getPlan,
  getRowContext,
}: ActionContext): ShareActions {
  let isSharing = false;

  /** Resolves to false on failure. Cancelling the sheet is indistinguishable from sharing. */
  async function openShareSheet(file: TextFile, options: ShareOptions): Promise<boolean> {
    // Android rejects a concurrent call. The sheet of the first call is already opening.
    if (isSharing) return true;
    isSharing = true;
    try {
      if (!(await services.sharing.isAvailableAsync())) return false;
      await services.sharing.shareAsync(await services.files.writeExport(file), options);
      return true;
    } catch {
      return false;
    } finally {
      isSharing = false;
    }
  }

  return {
    async shareText(exportFile) {
      const file = exportFile(getPlan(), store.getState().today);
      if (await openShareSheet(file, PLAIN_TEXT)) return;
      const message = await services.copyToClipboard(file.text).then(
        () => strings.sharing.copied,
        () => strings.sharing.copyFailed,
      );
      store.setState({ notice: { message } });
    },

    async shareBackup() {
      if (await openShareSheet(createBackupFile(getPlan(), getRowContext().now), JSON_TEXT)) return;
      store.setState({ notice: { message: strings.sharing.backupFailed } });
    },
  };
}
