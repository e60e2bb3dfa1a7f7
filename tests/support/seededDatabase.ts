import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestDatabase } from './testDatabase';
import { openDatabase } from '../../src/db/openDatabase';
import { saveAppData } from '../../src/db/repository';

/** Returns a migrated database that holds `plan`, which may be null. */
export async function createSeededDatabase(plan, settingsChanges = {}) {
  const database = await createTestDatabase();
  const { connection, data } = await openDatabase(database);
  const hasPlan = plan !== null;
  const settings = {
    ...data.settings,
    onboardingSeen: hasPlan,
    setupComplete: hasPlan,
    ...settingsChanges,
  };
  await saveAppData(connection, data, { settings, plan });
  return database;
}

export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures', fileName));
}
