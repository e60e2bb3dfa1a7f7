import type { DatabaseDriver, SqlConnection } from './connection';
import { NewerSchemaError, readSchemaVersion, runMigrations } from './migrations';
import { loadAppData } from './repository';
import type { AppData } from '../domain/types';

export type OpenDatabase = { connection: SqlConnection; data: AppData };
export type DatabaseFailure = 'newerSchema' | 'diskFull' | 'corrupt' | 'unknown';

/** Opens, migrates and reads the database. On failure it closes the connection and rethrows. */
export async function openDatabase(driver: DatabaseDriver): Promise<OpenDatabase> {
  const connection = await driver.openConnection();
  try {
    // The version check comes first because setting journal_mode writes to the file.
    const version = await readSchemaVersion(connection);
    await connection.execAsync(
      'PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
    );
    await runMigrations(connection, version);
    return { connection, data: await loadAppData(connection) };
  } catch (error) {
    await connection.closeAsync().catch(() => undefined);
    throw error;
  }
}

/** expo-sqlite exposes SQLite's result only through the message, on both platforms. */
export function classifyDatabaseError(error: unknown): DatabaseFailure {
  if (error instanceof NewerSchemaError) return 'newerSchema';
  if (/disk is full/.test(String(error))) return 'diskFull';
  if (/malformed|not a database/.test(String(error))) return 'corrupt';
  return 'unknown';
}
