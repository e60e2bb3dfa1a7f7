import initSqlJs from 'sql.js';

let sqlJs;

/** A `DatabaseDriver` on real SQLite. Its file outlives each connection, as a file on disk does. */
export async function createTestDatabase(initialBytes = undefined) {
  sqlJs ??= await initSqlJs();
  let database = new sqlJs.Database(initialBytes && Uint8Array.from(initialBytes));
  let interceptStatement = () => undefined;

  async function runStatement(sql, execute) {
    await interceptStatement(sql);
    return execute();
  }

  function query(sql) {
    const [result = { columns: [], values: [] }] = database.exec(sql);
    return result.values.map((values) =>
      Object.fromEntries(values.map((value, index) => [result.columns[index], value])),
    );
  }

  // sql.js closes and reopens the file to export it, which discards an open transaction.
  const exportBytes = () => database.export();

  const connection = {
    execAsync: (sql) => runStatement(sql, () => void database.exec(sql)),
    runAsync: (sql, parameters) => runStatement(sql, () => database.run(sql, parameters)),
    getAllAsync: (sql) => runStatement(sql, () => query(sql)),
    closeAsync: async () => void exportBytes(),
  };

  return {
    openConnection: async () => connection,
    deleteDatabase: async () => {
      database.close();
      database = new sqlJs.Database();
    },
    connection,
    query,
    exportBytes,
    dispose: () => database.close(),
    /** Calls `interceptor` before each statement. It may throw, or delay with a promise. */
    setInterceptor(interceptor) {
      interceptStatement = interceptor;
    },
    failStatements(pattern = /^COMMIT/, message = 'disk I/O error') {
      interceptStatement = (sql) => {
        if (pattern.test(sql)) throw new Error(message);
      };
    },
    clearInterceptor() {
      interceptStatement = () => undefined;
    },
  };
}
