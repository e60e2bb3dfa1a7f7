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
    // ROLLBACK fails when SQLite has already rolled back, as it does on a full disk.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
