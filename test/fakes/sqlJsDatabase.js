import initSqlJs from 'sql.js';

/**
 * Real SQLite behind the calls of expo-sqlite that the repository makes. `bytes` is a database
 * file to start from. `intercept(sql)` runs before each statement, and fails it by throwing.
 */
export async function openSqlJsDatabase(bytes) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(bytes && Uint8Array.from(bytes));

  function rows(sql, values) {
    const statement = sqlite.prepare(sql, values);
    try {
      const found = [];
      while (statement.step()) found.push(statement.getAsObject());
      return found;
    } finally {
      statement.free();
    }
  }

  const intercepted = (call) => async (sql, values) => {
    await db.intercept(sql);
    return call(sql, values);
  };

  const db = {
    intercept() {},
    closed: false,
    rows,
    // sql.js reopens the file to export it, which resets the connection's pragmas.
    exportFile: () => sqlite.export(),

    execAsync: intercepted((sql) => void sqlite.exec(sql)),
    getAllAsync: intercepted(rows),
    getFirstAsync: intercepted((sql, values) => rows(sql, values)[0] ?? null),
    runAsync: intercepted((sql, values) => {
      rows(sql, values);
      return { changes: sqlite.getRowsModified() };
    }),
    async isInTransactionAsync() {
      try {
        sqlite.exec('BEGIN; ROLLBACK');
        return false;
      } catch {
        return true;
      }
    },
    async closeAsync() {
      db.closed = true;
    },
  };
  return db;
}
