import {
  buildAnalysis,
  buildBackup,
  buildEvent,
  buildJournalEntry,
} from '../../../test/support/builders';
import { createTestDatabase, createTestSqliteClient } from '../../../test/support/test-database';
import { createRange } from '../../domain/array';
import { saveAnalysis } from '../analyses';
import { createDatabase, type Database } from '../database';
import { getEvent, saveEvent } from '../events';
import { getJournalEntry, saveJournalEntry, listJournalEntries } from '../journal-entries';
import { mergeRows } from './merge-rows';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe.each([
  { age: 'newer', updatedAt: 3, expected: 'restored' },
  { age: 'equally old', updatedAt: 2, expected: 'stored' },
  { age: 'older', updatedAt: 1, expected: 'stored' },
])("when the backup's edit is $age", ({ updatedAt, expected }) => {
  it(`keeps the ${expected} event`, () => {
    saveEvent(database, buildEvent({ id: 'event', title: 'stored', updatedAt: 2 }));
    const events = [buildEvent({ id: 'event', title: 'restored', updatedAt })];

    mergeRows(database, buildBackup({ events }));

    expect(getEvent(database, 'event')?.title).toBe(expected);
  });

  it(`keeps the ${expected} journal entry`, () => {
    saveJournalEntry(database, buildJournalEntry({ id: 'entry', text: 'stored', updatedAt: 2 }));
    const journalEntries = [buildJournalEntry({ id: 'entry', text: 'restored', updatedAt })];

    mergeRows(database, buildBackup({ journalEntries }));

    expect(getJournalEntry(database, 'entry')?.text).toBe(expected);
  });
});

it('keeps an entry that the backup lacks', () => {
  const storedEntry = buildJournalEntry();
  saveJournalEntry(database, storedEntry);

  mergeRows(database, buildBackup({ journalEntries: [buildJournalEntry()] }));

  expect(getJournalEntry(database, storedEntry.id)).toEqual(storedEntry);
});

it('makes a restored entry searchable', () => {
  const journalEntries = [buildJournalEntry({ text: 'Café' })];

  mergeRows(database, buildBackup({ journalEntries }));

  const query = { mahadashaLord: null, searchText: 'cafe', limit: 9 };
  expect(listJournalEntries(database, query)).toEqual(journalEntries);
});

it('counts added, updated and unchanged rows across the tables', () => {
  saveEvent(database, buildEvent({ id: 'updated', updatedAt: 1 }));
  saveAnalysis(database, buildAnalysis({ id: 'unchanged' }));
  saveJournalEntry(database, buildJournalEntry({ id: 'unchanged' }));
  const backup = buildBackup({
    events: [buildEvent(), buildEvent({ id: 'updated', updatedAt: 2 })],
    analyses: [buildAnalysis(), buildAnalysis({ id: 'unchanged' })],
    journalEntries: [buildJournalEntry(), buildJournalEntry({ id: 'unchanged' })],
  });

  expect(mergeRows(database, backup)).toEqual({
    addedCount: 3,
    updatedCount: 1,
    unchangedCount: 2,
  });
});

it('prepares one read and one write per table for 200 rows', async () => {
  const client = await createTestSqliteClient();
  const observedDatabase = await createDatabase(client);
  const prepareSpy = jest.spyOn(client, 'prepareSync');
  const journalEntries = createRange(200).map(() => buildJournalEntry());

  mergeRows(observedDatabase, buildBackup({ journalEntries }));

  expect(prepareSpy).toHaveBeenCalledTimes(6);
});
