import { runTransaction, type SqlConnection } from './connection';
import { readTables } from './readTables';
import {
  BOXES_TABLE,
  ITEMS_TABLE,
  MILESTONES_TABLE,
  MOVES_TABLE,
  ROOMS_TABLE,
  SETTINGS_TABLE,
} from './tables';
import { writeRows } from './writeRows';
import type { AppData, Plan, Settings } from '../domain/types';

async function writeSettings(connection: SqlConnection, settings: Settings): Promise<void> {
  await connection.runAsync(
    'UPDATE settings SET theme = ?, onboardingSeen = ?, setupComplete = ?',
    [settings.theme, Number(settings.onboardingSeen), Number(settings.setupComplete)],
  );
}

async function writePlan(
  connection: SqlConnection,
  before: Plan | null,
  after: Plan | null,
): Promise<void> {
  await writeRows(connection, MOVES_TABLE, before ? [before.move] : [], after ? [after.move] : []);
  await writeRows(connection, ROOMS_TABLE, before?.rooms, after?.rooms);
  await writeRows(connection, ITEMS_TABLE, before?.items, after?.items);
  await writeRows(connection, MILESTONES_TABLE, before?.milestones, after?.milestones);
  await writeRows(connection, BOXES_TABLE, before?.boxes, after?.boxes);
}

export async function loadAppData(connection: SqlConnection): Promise<AppData> {
  const {
    settings: [settings],
    moves: [move],
    ...planRows
  } = await readTables(connection, {
    settings: SETTINGS_TABLE,
    moves: MOVES_TABLE,
    rooms: ROOMS_TABLE,
    items: ITEMS_TABLE,
    milestones: MILESTONES_TABLE,
    boxes: BOXES_TABLE,
  });
  if (!settings) throw new Error('Table "settings" has no row');
  return { settings, plan: move ? { move, ...planRows } : null };
}

/** Writes the difference in one transaction. `before` must equal the stored data. */
export async function saveAppData(
  connection: SqlConnection,
  before: AppData,
  after: AppData,
): Promise<void> {
  await runTransaction(connection, async () => {
    if (before.settings !== after.settings) await writeSettings(connection, after.settings);
    await writePlan(connection, before.plan, after.plan);
  });
}

/** Removes deleted text from the database file and the write-ahead log. */
export async function vacuumDatabase(connection: SqlConnection): Promise<void> {
  await connection.execAsync('VACUUM');
  await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}
