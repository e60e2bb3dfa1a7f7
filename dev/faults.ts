import type { DatabaseDriver } from '../src/db/connection';
import { NewerSchemaError } from '../src/db/migrations';
import type { Services } from '../src/services/types';

function failOpening(driver: DatabaseDriver, error: Error): DatabaseDriver {
  return { ...driver, openConnection: () => Promise.reject(error) };
}

function failWrites(driver: DatabaseDriver, error: Error): DatabaseDriver {
  return {
    ...driver,
    openConnection: async () =>
      Object.assign(await driver.openConnection(), { runAsync: () => Promise.reject(error) }),
  };
}

function FailingDatePicker(): never {
  throw new Error('Render error injected by fault=render');
}

/** Makes one service fail, so that the preview can show an error state. */
export function injectFault(services: Services, faultName: string | null): Services {
  const { database, sharing } = services;
  const diskFullError = new Error('database or disk is full');
  const faults: Record<string, Partial<Services>> = {
    write: { database: failWrites(database, new Error('disk I/O error')) },
    'write-full': { database: failWrites(database, diskFullError) },
    'open-full': { database: failOpening(database, diskFullError) },
    corrupt: { database: failOpening(database, new Error('file is not a database')) },
    newer: { database: failOpening(database, new NewerSchemaError()) },
    share: { sharing: { ...sharing, isAvailableAsync: async () => false } },
    render: { DatePicker: FailingDatePicker },
  };
  return { ...services, ...faults[faultName ?? ''] };
}
