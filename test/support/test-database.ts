import { readFileSync } from 'node:fs';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import { createSqlJsClient } from '../../dev/fakes/sql-js-client';
import { createDatabase, type Database } from '../../src/database/database';
import type { SqliteClient } from '../../src/database/sqlite-client';

/** Opens an in-memory copy of the SQLite file in bytes, or an empty database. */
export async function openSqlJsDatabase(bytes?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(bytes && new Uint8Array(bytes));
}

export async function createTestSqliteClient(bytes?: Uint8Array): Promise<SqliteClient> {
  return createSqlJsClient(await openSqlJsDatabase(bytes));
}

/** Returns an empty, migrated, in-memory database. */
export async function createTestDatabase(): Promise<Database> {
  return createDatabase(await createTestSqliteClient());
}

export function createTestCityClient(): Promise<SqliteClient> {
  return createTestSqliteClient(readFileSync(`${__dirname}/../../assets/cities.db`));
}
