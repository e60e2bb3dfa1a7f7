import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from '../db/connection';

export function createSqliteDriver(fileName: string): DatabaseDriver {
  return {
    openConnection: () => openDatabaseAsync(fileName),
    deleteDatabase: () => deleteDatabaseAsync(fileName),
  };
}
