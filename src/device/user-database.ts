import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteClient } from '../database/sqlite-client';
import { createExpoSqliteClient } from './expo-sqlite-client';
import { toFileUri } from './file-uri';

const DATABASE_FILE_NAME = 'vedic-timing.db';
/** SQLite pairs a database with its journals by file name, so they are renamed together. */
const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

/** expo-sqlite counts references: after opening the file twice, one close would leave it open. */
let connection: SQLiteDatabase | null = null;

export function getDatabaseFile(suffix = ''): File {
  return new File(toFileUri(defaultDatabaseDirectory), DATABASE_FILE_NAME + suffix);
}

export async function openDatabase(): Promise<SqliteClient> {
  connection ??= openDatabaseSync(DATABASE_FILE_NAME);
  return createExpoSqliteClient(connection);
}

export async function archiveDatabase(): Promise<void> {
  connection?.closeSync();
  connection = null;

  const archivePrefix = `archived-${Date.now()}-`;
  for (const suffix of FILE_SUFFIXES) {
    const file = getDatabaseFile(suffix);
    if (file.exists) {
      file.rename(archivePrefix + file.name);
    }
  }
}
