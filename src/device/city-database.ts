import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';

import { CITY_DATABASE_VERSION } from '../database/cities/version';
import type { SqliteClient } from '../database/sqlite-client';
import { deleteCacheDirectory } from './cached-files';
import { createExpoSqliteClient } from './expo-sqlite-client';

const CITY_DIRECTORY_NAME = 'cities';

/** Copies the bundled database to destination, and deletes the copies of earlier versions. */
async function installCityDatabase(destination: File): Promise<void> {
  // In a release build, downloadAsync reads from the app package and uses no network.
  const { localUri } = await Asset.fromModule(require('../../assets/cities.db')).downloadAsync();
  if (localUri === null) {
    throw new Error('localUri of assets/cities.db is null after downloadAsync');
  }
  deleteCacheDirectory(CITY_DIRECTORY_NAME);
  destination.parentDirectory.create();

  // The rename is atomic, so an interrupted copy is never opened as the database.
  const temporaryFile = new File(`${destination.uri}.partial`);
  await new File(localUri).copy(temporaryFile);
  temporaryFile.rename(destination.name);
}

/** Opens a copy in the cache, which the system excludes from backups and may purge. */
export async function openCityDatabase(): Promise<SqliteClient> {
  const file = new File(Paths.cache, CITY_DIRECTORY_NAME, `cities-${CITY_DATABASE_VERSION}.db`);
  if (!file.exists) {
    await installCityDatabase(file);
  }
  return createExpoSqliteClient(openDatabaseSync(file.name, {}, file.parentDirectory.uri));
}
