/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export type SqlConnection = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: (string | number)[]): Promise<unknown>;
  getAllAsync<Row>(sql: string): Promise<Row[]>;
  closeAsync(): Promise<void>;
};

export type DatabaseDriver = {
  openConnection: () => Promise<SqlConnection>;
  /** Requires that no connection is open. */
  deleteDatabase: () => Promise<void>;
};

/**
 * Retries once, because a transaction that stays open fails the next write. Both attempts fail
 * harmlessly when SQLite has already rolled back, as it may on a full disk.
 */
async function rollBackTransaction(connection: SqlConnection): Promise<void> {
  await connection
    .execAsync('ROLLBACK')
    .catch(() => connection.execAsync('ROLLBACK'))
    .catch(() => undefined);
}

/**
 * Runs `task` atomically. Callers must not overlap transactions on one connection.
 *
 * Unlike expo-sqlite's `withTransactionAsync`, this also rolls back when BEGIN fails, which ends a
 * transaction that an earlier failed ROLLBACK left open.
 */
export async function runTransaction(
  connection: SqlConnection,
  task: () => Promise<void>,
): Promise<void> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    await task();
    await connection.execAsync('COMMIT');
  } catch (error) {
    await rollBackTransaction(connection);
    throw error;
  }
}
