import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';

import { archiveDatabase, deleteArchivedDatabases, openDatabase } from './user-database';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseSync: jest.fn(() => ({ closeSync: jest.fn() })),
}));
jest.useFakeTimers({ now: 1_800_000_000_000 });

const databaseDirectory = new Directory(Paths.document, 'SQLite');

beforeEach(() => databaseDirectory.create());

afterEach(async () => {
  await archiveDatabase();
  databaseDirectory.delete();
  jest.clearAllMocks();
});

it('reuses the connection when the database is opened again', async () => {
  await openDatabase();

  await openDatabase();

  expect(openDatabaseSync.mock.calls).toEqual([['vedic-timing.db']]);
});

it('rejects when the file cannot be opened', async () => {
  openDatabaseSync.mockImplementationOnce(() => {
    throw new Error('Could not open database');
  });

  await expect(openDatabase()).rejects.toThrow('Could not open database');
});

it('closes the connection when it archives', async () => {
  await openDatabase();

  await archiveDatabase();

  expect(openDatabaseSync.mock.results[0].value.closeSync).toHaveBeenCalledTimes(1);
});

it('opens a new connection after archiving', async () => {
  await openDatabase();
  await archiveDatabase();

  await openDatabase();

  expect(openDatabaseSync).toHaveBeenCalledTimes(2);
});

it('renames the database together with its rollback journal', async () => {
  new File(databaseDirectory, 'vedic-timing.db').create();
  new File(databaseDirectory, 'vedic-timing.db-journal').create();

  await archiveDatabase();

  expect(databaseDirectory.list().map((file) => file.name)).toEqual([
    'archived-1800000000000-vedic-timing.db',
    'archived-1800000000000-vedic-timing.db-journal',
  ]);
});

it('deletes an archived database and its journal', async () => {
  new File(databaseDirectory, 'vedic-timing.db').create();
  new File(databaseDirectory, 'vedic-timing.db-journal').create();
  await archiveDatabase();

  await deleteArchivedDatabases();

  expect(databaseDirectory.list()).toEqual([]);
});

it('keeps the current database when it deletes the archives', async () => {
  new File(databaseDirectory, 'vedic-timing.db').create();

  await deleteArchivedDatabases();

  expect(databaseDirectory.list().map((file) => file.name)).toEqual(['vedic-timing.db']);
});
