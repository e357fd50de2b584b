import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteClient } from '../database/sqlite-client';
import { createExpoSqliteClient } from './expo-sqlite-client';
import { toFileUri } from './file-uri';

const DATABASE_FILE_NAME = 'vedic-timing.db';
const ARCHIVE_PREFIX = 'archived-';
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

  const timestamp = Date.now();
  for (const suffix of FILE_SUFFIXES) {
    const file = getDatabaseFile(suffix);
    if (file.exists) {
      file.rename(`${ARCHIVE_PREFIX}${timestamp}-${file.name}`);
    }
  }
}

export async function deleteArchivedDatabases(): Promise<void> {
  for (const file of new Directory(toFileUri(defaultDatabaseDirectory)).list()) {
    if (file.name.startsWith(ARCHIVE_PREFIX)) {
      file.delete();
    }
  }
}
