import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqliteClient, SqliteResult, SqliteStatement } from '../database/sqlite-client';

/**
 * Wraps connection so that every statement runs to completion and is finalized. drizzle's driver
 * does neither: it would leak one native statement per query, and a statement left on its first
 * row makes VACUUM and DROP TABLE fail.
 */
export function createExpoSqliteClient(connection: SQLiteDatabase): SqliteClient {
  function runStatement(
    source: string,
    execute: (statement: SqliteStatement) => SqliteResult<unknown>,
  ): SqliteResult<unknown> {
    const statement = connection.prepareSync(source);
    try {
      const result = execute(statement);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0] ?? null,
      };
    } finally {
      statement.finalizeSync();
    }
  }

  return {
    prepareSync: (source) => ({
      executeSync: (parameters) =>
        runStatement(source, (statement) => statement.executeSync(parameters)),
      executeForRawResultSync: (parameters) =>
        runStatement(source, (statement) => statement.executeForRawResultSync(parameters)),
    }),
  };
}
