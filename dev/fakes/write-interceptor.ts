import type { SqliteClient } from '../../src/database/sqlite-client';

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete|replace)\b/i;

/** Returns a client that calls beforeWrite, which may throw, before each statement that changes rows. */
export function interceptWrites(client: SqliteClient, beforeWrite: () => void): SqliteClient {
  return {
    prepareSync(source) {
      const statement = client.prepareSync(source);
      if (!WRITE_STATEMENT_PATTERN.test(source)) {
        return statement;
      }
      return {
        executeSync(parameters) {
          beforeWrite();
          return statement.executeSync(parameters);
        },
        executeForRawResultSync(parameters) {
          beforeWrite();
          return statement.executeForRawResultSync(parameters);
        },
      };
    },
  };
}
