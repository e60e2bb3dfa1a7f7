import * as v from 'valibot';

import { strings } from '../../locales/en';
import { toLocalDate } from '../dates';
import { normalizeSortOrder } from '../ordering';
import type { TextFile } from '../textFile';
import type { Plan, Timestamp } from '../types';
import { UserFacingError } from '../UserFacingError';
import { backupSchema } from './schema';

const BACKUP_FORMAT = 'lastbox-backup';
const BACKUP_VERSION = 2;

export type Backup = { savedAt: Timestamp; plan: Plan };

const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export function createBackupFile(plan: Plan, savedAt: Timestamp): TextFile {
  return {
    name: `lastbox-backup-${toLocalDate(savedAt)}.json`,
    text: JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, savedAt, plan }),
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const { damaged, foreign } = strings.backupErrors;
    throw new UserFacingError(text.includes(BACKUP_FORMAT) ? damaged : foreign);
  }
}

/** Validates the whole backup. Throws a `UserFacingError` that names the cause. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  if (!v.is(headerSchema, json)) throw new UserFacingError(strings.backupErrors.foreign);
  if (json.version > BACKUP_VERSION) throw new UserFacingError(strings.backupErrors.newer);

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) throw new UserFacingError(strings.backupErrors.damaged);
  const { savedAt, plan } = result.output;
  const rooms = normalizeSortOrder(plan.rooms);
  const items = normalizeSortOrder(plan.items);
  return { savedAt, plan: { ...plan, rooms, items } };
}
