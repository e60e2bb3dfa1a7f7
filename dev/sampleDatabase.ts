import { createSamplePlan, type SampleOptions } from './samplePlan';
import { MAX_BOX_COUNT, MAX_ITEM_COUNT, MAX_ROOM_COUNT } from '../src/constants/limits';
import type { DatabaseDriver } from '../src/db/connection';
import { readSchemaVersion } from '../src/db/migrations';
import { openDatabase } from '../src/db/openDatabase';
import { saveAppData } from '../src/db/repository';
import { createSqliteDriver } from '../src/services/sqliteDriver';

function parseOptions(query: URLSearchParams): SampleOptions {
  function readInteger(name: string, defaultValue: number, min: number, max: number): number {
    const value = Number.parseInt(query.get(name) ?? '', 10);
    return Math.min(Math.max(Number.isNaN(value) ? defaultValue : value, min), max);
  }
  const itemCount = readInteger('items', 50, 0, MAX_ITEM_COUNT);
  return {
    itemCount,
    roomCount: readInteger('rooms', itemCount <= 100 ? 4 : 10, 0, MAX_ROOM_COUNT),
    boxCount: readInteger('boxes', 0, 0, MAX_BOX_COUNT),
    packedPercent: readInteger('packed', 40, 0, 100),
    daysLeft: readInteger('days', 30, -9999, 9999),
    seed: readInteger('seed', 1, 1, 2 ** 30),
  };
}

/** Opens a database of its own for each set of options, and fills it on first use. */
export function createSampleDriver(query: URLSearchParams): DatabaseDriver {
  const options = parseOptions(query);
  const driver = createSqliteDriver(`sample-${Object.values(options).join('_')}.db`);
  return {
    ...driver,
    async openConnection() {
      const connection = await driver.openConnection();
      if ((await readSchemaVersion(connection)) === 0) {
        const { data } = await openDatabase({ ...driver, openConnection: async () => connection });
        const settings = { ...data.settings, onboardingSeen: true, setupComplete: true };
        await saveAppData(connection, data, { settings, plan: createSamplePlan(options) });
      }
      return connection;
    },
  };
}
