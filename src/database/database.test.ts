import { readFileSync } from 'node:fs';

import { createSqlJsClient } from '../../dev/fakes/sql-js-client';
import backupV1 from '../../test/fixtures/backup-v1.json';
import { buildJournalDraft, buildJournalEntry } from '../../test/support/builders';
import { DELHI } from '../../test/support/cities';
import { openSqlJsDatabase } from '../../test/support/test-database';
import { createBackupText } from './backup/create-backup';
import { createDatabase, deleteAllData } from './database';
import { saveJournalDraft, deleteJournalDraft } from './journal-drafts';
import {
  deleteJournalEntry,
  saveJournalEntry,
  listJournalEntries,
  updateJournalEntryText,
} from './journal-entries';
import { getSettings } from './settings';

const DATABASE_V1 = readFileSync('test/fixtures/database-v1.db');
const PAGE_BYTES = 4096;

async function openFile(bytes?: Uint8Array) {
  const file = await openSqlJsDatabase(bytes);
  return { file, client: createSqlJsClient(file), readBytes: () => Buffer.from(file.export()) };
}

describe('a database of the first format', () => {
  it('holds the rows of the first backup format', async () => {
    const database = await createDatabase((await openFile(DATABASE_V1)).client);
    const { format, version, ...expectedContent } = backupV1;

    const content = JSON.parse(createBackupText(database, backupV1.exportedAt));

    expect(content).toMatchObject(expectedContent);
  });

  it('keeps the device settings', async () => {
    const database = await createDatabase((await openFile(DATABASE_V1)).client);

    expect(getSettings(database)).toMatchObject({
      deviceCity: DELHI,
      usesDeviceLocation: true,
      hasCompletedOnboarding: true,
    });
  });

  it('has a searchable journal', async () => {
    const database = await createDatabase((await openFile(DATABASE_V1)).client);

    const entries = listJournalEntries(database, {
      mahadashaLord: null,
      searchText: 'CAFE',
      limit: 9,
    });

    expect(entries.map((entry) => entry.text)).toEqual([
      'Met Zoë at the café.\n"100% sure", she said.',
    ]);
  });
});

describe.each([
  ['a file that is not SQLite', Buffer.from('plain text '.repeat(1000)), 'file is not a database'],
  ['a truncated file', DATABASE_V1.subarray(0, 5 * PAGE_BYTES), 'malformed'],
  [
    'a file with an overwritten page',
    Buffer.from(DATABASE_V1).fill(0xff, 6 * PAGE_BYTES, 7 * PAGE_BYTES),
    'database file is corrupt',
  ],
])('createDatabase with %s', (_name, bytes, expectedMessage) => {
  it('rejects with the cause', async () => {
    const { client } = await openFile(bytes);

    await expect(createDatabase(client)).rejects.toThrow(expectedMessage);
  });

  it('prepares no statement that writes', async () => {
    const readOnlyStatements = ['PRAGMA secure_delete = ON', 'PRAGMA quick_check(1)'];
    const { client } = await openFile(bytes);
    const prepareSpy = jest.spyOn(client, 'prepareSync');

    await Promise.allSettled([createDatabase(client)]);

    const statements = prepareSpy.mock.calls.flat();
    expect(statements.filter((statement) => !readOnlyStatements.includes(statement))).toEqual([]);
  });
});

describe('createDatabase with a file from a newer app version', () => {
  async function openNewerFile() {
    const opened = await openFile(DATABASE_V1);
    opened.file.run("INSERT INTO __drizzle_migrations (hash, created_at) VALUES ('', 9e12)");
    return opened;
  }

  it('rejects with the cause', async () => {
    const { client } = await openNewerFile();

    await expect(createDatabase(client)).rejects.toThrow('newer app version');
  });

  it('leaves every byte unchanged', async () => {
    const { client, readBytes } = await openNewerFile();
    const originalBytes = readBytes();

    await Promise.allSettled([createDatabase(client)]);

    expect(readBytes().equals(originalBytes)).toBe(true);
  });
});

describe('deleteAllData', () => {
  it('empties every table except the migration log', async () => {
    const { file, client } = await openFile(DATABASE_V1);

    deleteAllData(await createDatabase(client));

    const tableNames = file
      .exec("SELECT name FROM sqlite_schema WHERE type = 'table'")[0]
      ?.values.flat();
    const populatedTableNames = tableNames?.filter(
      (name) => file.exec(`SELECT 1 FROM ${name}`).length > 0,
    );
    expect(populatedTableNames).toEqual(['__drizzle_migrations']);
  });

  it('removes the birth date from the file', async () => {
    const { client, readBytes } = await openFile(DATABASE_V1);

    deleteAllData(await createDatabase(client));

    expect(readBytes().includes('1990-05-14')).toBe(false);
  });
});

describe('the database file', () => {
  // Longer than a page, so that the text also occupies overflow pages.
  const text = 'confidential '.repeat(380);

  async function openFileWithEntry() {
    const { client, readBytes } = await openFile();
    const database = await createDatabase(client);
    saveJournalEntry(database, buildJournalEntry({ id: 'entry', text }));
    return { database, readBytes };
  }

  it('contains the text of a saved entry', async () => {
    const { readBytes } = await openFileWithEntry();

    expect(readBytes().includes('confidential')).toBe(true);
  });

  it('does not contain the text of a deleted entry', async () => {
    const { database, readBytes } = await openFileWithEntry();

    deleteJournalEntry(database, 'entry');

    expect(readBytes().includes('confidential')).toBe(false);
  });

  it('does not contain the previous text of an edited entry', async () => {
    const { database, readBytes } = await openFileWithEntry();

    updateJournalEntryText(database, 'entry', 'Rewritten', 1);

    expect(readBytes().includes('confidential')).toBe(false);
  });

  it('does not contain the text of a deleted draft', async () => {
    const { client, readBytes } = await openFile();
    const database = await createDatabase(client);
    saveJournalDraft(database, buildJournalDraft({ key: 'draft', text }));

    deleteJournalDraft(database, 'draft');

    expect(readBytes().includes('confidential')).toBe(false);
  });
});
