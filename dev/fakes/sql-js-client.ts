import type { Database as SqlJsDatabase, Statement } from 'sql.js';

import type { SqliteClient, SqliteResult, SqliteValue } from '../../src/database/sqlite-client';

/**
 * Adapts sql.js to the interface of expo-sqlite. drizzle never finalizes a statement, so each
 * execution compiles and frees its own.
 */
export function createSqlJsClient(database: SqlJsDatabase): SqliteClient {
  function executeStatement(
    source: string,
    parameters: SqliteValue[],
    readRow: (statement: Statement) => unknown,
  ): SqliteResult<unknown> {
    const rows: unknown[] = [];
    const statement = database.prepare(source);
    try {
      statement.bind(parameters);
      while (statement.step()) {
        rows.push(readRow(statement));
      }
    } finally {
      statement.free();
    }
    return {
      changes: database.getRowsModified(),
      lastInsertRowId: Number(database.exec('SELECT last_insert_rowid()')[0]?.values[0]?.[0]),
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  }

  return {
    prepareSync: (source) => ({
      executeSync: (parameters) =>
        executeStatement(source, parameters, (statement) => statement.getAsObject()),
      executeForRawResultSync: (parameters) =>
        executeStatement(source, parameters, (statement) => statement.get()),
    }),
  };
}
