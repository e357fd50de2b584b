import { Asset } from 'expo-asset';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import sqlJsWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import { createDatabase, type Database } from '../src/database/database';
import type { SqliteClient } from '../src/database/sqlite-client';
import { createSqlJsClient } from './fakes/sql-js-client';
import { interceptWrites } from './fakes/write-interceptor';
import { deleteFile, listFileNames, readFile, writeFile } from './file-store';

export const DATABASE_FILE_NAME = 'vedic-timing.db';
const ARCHIVE_PREFIX = 'archived-';

async function openSqlJsDatabase(bytes: Uint8Array | undefined): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs({
    locateFile: () => Asset.fromModule(sqlJsWasm).uri,
  });
  return new sqlJs.Database(bytes);
}

/** Opens the database kept in IndexedDB. seedDatabase runs only when there is no such file yet. */
export async function openPersistentDatabase(
  seedDatabase: ((database: Database) => void) | null,
): Promise<SqliteClient> {
  const bytes = await readFile(DATABASE_FILE_NAME);
  const sqlJsDatabase = await openSqlJsDatabase(bytes);
  const client = createSqlJsClient(sqlJsDatabase);
  if (bytes === undefined) {
    // Migrating here keeps fail=writes from failing the app's first launch.
    const database = await createDatabase(client);
    if (seedDatabase !== null) {
      database.transaction(seedDatabase);
      await writeFile(DATABASE_FILE_NAME, sqlJsDatabase.export());
    }
  }

  // Transactions are synchronous, so a microtask runs after the commit and saves once.
  let isSaveQueued = false;
  return interceptWrites(client, () => {
    if (!isSaveQueued) {
      isSaveQueued = true;
      queueMicrotask(() => {
        isSaveQueued = false;
        void writeFile(DATABASE_FILE_NAME, sqlJsDatabase.export());
      });
    }
  });
}

export async function archiveDatabaseFile(): Promise<void> {
  const bytes = await readFile(DATABASE_FILE_NAME);
  if (bytes !== undefined) {
    await writeFile(`${ARCHIVE_PREFIX}${Date.now()}-${DATABASE_FILE_NAME}`, bytes);
    await deleteFile(DATABASE_FILE_NAME);
  }
}

export async function deleteArchivedDatabases(): Promise<void> {
  const fileNames = await listFileNames();
  await Promise.all(fileNames.filter((name) => name.startsWith(ARCHIVE_PREFIX)).map(deleteFile));
}

export async function openCityDatabase(): Promise<SqliteClient> {
  const response = await fetch(Asset.fromModule(require('../assets/cities.db')).uri);
  return createSqlJsClient(await openSqlJsDatabase(new Uint8Array(await response.arrayBuffer())));
}
