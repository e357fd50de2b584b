import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { SQLiteDatabase, SQLiteRunResult } from 'expo-sqlite';

import migrations from './migrations/migrations';
import {
  analysesTable,
  eventsTable,
  journalDraftsTable,
  journalEntriesTable,
  profileTable,
  settingsTable,
} from './schema';
import type { SqliteClient } from './sqlite-client';

/** The database, or a transaction on it. */
export type Database = BaseSQLiteDatabase<'sync', SQLiteRunResult>;

const TABLES = [
  analysesTable,
  eventsTable,
  journalDraftsTable,
  journalEntriesTable,
  profileTable,
  settingsTable,
];

/**
 * Wraps client and applies pending migrations. Rejects, without writing, when the file is corrupt
 * or has a migration from a newer version of the app.
 */
export async function createDatabase(client: SqliteClient): Promise<Database> {
  // The driver's type requires the whole class, but it calls only the methods of SqliteClient.
  const database = drizzle(client as SQLiteDatabase, { casing: 'snake_case' });
  // Unlike run(), all() keeps SQLite's error message for a corrupt file.
  database.all(sql`PRAGMA secure_delete = ON`);
  assertIntegrity(database);
  await migrate(database, migrations);
  assertNoNewerMigration(database);
  return database;
}

export function deleteAllData(database: Database): void {
  database.transaction((transaction) => {
    for (const table of TABLES) {
      transaction.delete(table).run();
    }
  });
}

function assertIntegrity(database: Database): void {
  const result = database.values<[string]>(sql`PRAGMA quick_check(1)`)[0]?.[0];
  if (result !== 'ok') {
    throw new Error(`database file is corrupt: quick_check returned "${result}"`);
  }
}

function assertNoNewerMigration(database: Database): void {
  const latestTimestamp = Math.max(...migrations.journal.entries.map((entry) => entry.when));
  const newerTimestamps = database.values<[number]>(
    sql`SELECT created_at FROM __drizzle_migrations WHERE created_at > ${latestTimestamp}`,
  );
  if (newerTimestamps.length > 0) {
    throw new Error(
      `database is from a newer app version: migration timestamp must be at most ${latestTimestamp}, received ${newerTimestamps.join(', ')}`,
    );
  }
}
