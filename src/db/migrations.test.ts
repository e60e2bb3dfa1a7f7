import { SCHEMA_VERSION } from './migrations';
import { openDatabase } from './openDatabase';
import { readFixture } from '../../tests/support/seededDatabase';
import { createTestDatabase } from '../../tests/support/testDatabase';

const VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

test('a new database follows the system theme and has no plan', async () => {
  const { data } = await openDatabase(await createTestDatabase());
  expect(data).toEqual({
    plan: null,
    settings: { theme: 'SYSTEM', onboardingSeen: false, setupComplete: false },
  });
});

test.each(VERSIONS)('the version %i fixture opens whole', async (version) => {
  const { data } = await openDatabase(
    await createTestDatabase(readFixture(`database-v${version}.sqlite`)),
  );
  const { plan } = JSON.parse(readFixture(`backup-v${version}.json`));
  expect(data).toMatchObject({ plan, settings: { theme: 'DARK', setupComplete: true } });
});

test.each([/CREATE TABLE boxes/, /user_version = 2/, /^COMMIT/])(
  'a migration interrupted at %p leaves version 1 intact',
  async (pattern) => {
    const database = await createTestDatabase(readFixture('database-v1.sqlite'));
    const dumpDatabase = () =>
      ['PRAGMA user_version', 'SELECT * FROM sqlite_schema', 'SELECT * FROM items'].map(
        database.query,
      );
    const initialDump = dumpDatabase();
    database.failStatements(pattern);

    await expect(openDatabase(database)).rejects.toThrow('disk I/O error');
    expect(dumpDatabase()).toEqual(initialDump);
  },
);
