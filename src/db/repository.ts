import { runTransaction, type SqlConnection } from './connection';
import { readRows, writeRows } from './tableRows';
import { BOXES_TABLE, ITEMS_TABLE, MILESTONES_TABLE, MOVES_TABLE, ROOMS_TABLE } from './tables';
import type { AppData, Plan, Settings, ThemeSetting } from '../domain/types';

type SettingsRow = { theme: ThemeSetting; onboardingSeen: number; setupComplete: number };

async function readSettings(connection: SqlConnection): Promise<Settings> {
  const [row] = await connection.getAllAsync<SettingsRow>('SELECT * FROM settings');
  if (!row) throw new Error('Table "settings" has no row');
  return {
    theme: row.theme,
    onboardingSeen: row.onboardingSeen === 1,
    setupComplete: row.setupComplete === 1,
  };
}

async function writeSettings(connection: SqlConnection, settings: Settings): Promise<void> {
  await connection.runAsync(
    'UPDATE settings SET theme = ?, onboardingSeen = ?, setupComplete = ?',
    [settings.theme, Number(settings.onboardingSeen), Number(settings.setupComplete)],
  );
}

async function readPlan(connection: SqlConnection): Promise<Plan | null> {
  const [move] = await readRows(connection, MOVES_TABLE);
  if (!move) return null;
  return {
    move,
    rooms: await readRows(connection, ROOMS_TABLE),
    items: await readRows(connection, ITEMS_TABLE),
    milestones: await readRows(connection, MILESTONES_TABLE),
    boxes: await readRows(connection, BOXES_TABLE),
  };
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
  return { settings: await readSettings(connection), plan: await readPlan(connection) };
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
