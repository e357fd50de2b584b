export type SqliteValue = string | number | null | Uint8Array;

export interface SqliteResult<Row> {
  changes: number;
  lastInsertRowId: number;
  getAllSync(): Row[];
  getFirstSync(): Row | null;
}

export interface SqliteStatement {
  executeSync(parameters: SqliteValue[]): SqliteResult<unknown>;
  executeForRawResultSync(parameters: SqliteValue[]): SqliteResult<unknown>;
}

/** The part of expo-sqlite's SQLiteDatabase that drizzle's Expo driver calls. */
export interface SqliteClient {
  prepareSync(source: string): SqliteStatement;
}
