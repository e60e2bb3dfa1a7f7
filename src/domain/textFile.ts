import { UserFacingError } from './UserFacingError';
import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_MEGABYTES,
  MAX_IMPORT_MEGABYTES,
} from '../constants/limits';
import { strings } from '../locales/en';

export type TextFile = { name: string; text: string };

/** A file that the user chose. Its size is known before its contents are read. */
export type PickedFile = { byteCount: number; readBytes: () => Promise<Uint8Array> };

/** .xlsx, .ods and .numbers files are ZIP archives. Android does not always expose a file name. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

function decodeUtf8(bytes: Uint8Array, errorMessage: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserFacingError(errorMessage);
  }
}

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new UserFacingError(strings.importErrors.tooLarge);
  }
}

export async function readListFile(file: PickedFile): Promise<string> {
  assertImportSize(file.byteCount);
  const bytes = await file.readBytes();
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new UserFacingError(strings.importErrors.spreadsheet);
  }
  return decodeUtf8(bytes, strings.importErrors.notUtf8);
}

export async function readBackupFile(file: PickedFile): Promise<string> {
  if (file.byteCount > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new UserFacingError(strings.backupErrors.tooLarge);
  }
  return decodeUtf8(await file.readBytes(), strings.backupErrors.unreadable);
}
