import { runTransaction } from './connection';
import { createSeededDatabase } from '../../tests/support/seededDatabase';

test('a transaction whose ROLLBACK failed is never committed by a later one', async () => {
  const database = await createSeededDatabase(null);
  const { connection } = database;
  const updateSettings = (assignment) =>
    runTransaction(connection, () => connection.execAsync(`UPDATE settings SET ${assignment}`));

  database.failStatements(/COMMIT|ROLLBACK/);
  await expect(updateSettings("theme = 'DARK'")).rejects.toThrow('disk I/O error');
  database.clearInterceptor();
  await expect(updateSettings('onboardingSeen = 1')).rejects.toThrow('within a transaction');
  await updateSettings('onboardingSeen = 1');

  expect(database.query('SELECT theme, onboardingSeen FROM settings')).toEqual([
    { theme: 'SYSTEM', onboardingSeen: 1 },
  ]);
});

test('a ROLLBACK that fails once still discards the transaction', async () => {
  const database = await createSeededDatabase(null);
  const { connection } = database;
  const failingStatements = new Set(['COMMIT', 'ROLLBACK']);
  database.setInterceptor((sql) => {
    if (failingStatements.delete(sql)) throw new Error('disk I/O error');
  });

  const transaction = runTransaction(connection, () =>
    connection.execAsync("UPDATE settings SET theme = 'DARK'"),
  );
  await expect(transaction).rejects.toThrow('disk I/O error');
  expect(database.query('SELECT theme FROM settings')).toEqual([{ theme: 'SYSTEM' }]);
});
