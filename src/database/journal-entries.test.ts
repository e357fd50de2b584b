import { buildJournalEntry } from '../../test/support/builders';
import { createTestDatabase } from '../../test/support/test-database';
import type { Database } from './database';
import {
  deleteJournalEntry,
  findJournalEntryForEvent,
  getJournalEntry,
  saveJournalEntry,
  type JournalEntry,
  type JournalQuery,
  listJournalEntries,
  listJournalMahadashaLords,
  saveJournalEntries,
  updateJournalEntryText,
} from './journal-entries';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function saveEntries(...overrides: Partial<JournalEntry>[]) {
  saveJournalEntries(database, overrides.map(buildJournalEntry));
}

function listTexts(query: Partial<JournalQuery> = {}) {
  const defaultQuery = { mahadashaLord: null, searchText: '', limit: 9 };
  return listJournalEntries(database, { ...defaultQuery, ...query }).map((entry) => entry.text);
}

describe('writes', () => {
  it('stores one row when an entry is inserted twice', () => {
    const entry = buildJournalEntry({ text: 'Once' });

    saveJournalEntry(database, entry);
    saveJournalEntry(database, entry);

    expect(listTexts()).toEqual(['Once']);
  });

  it('keeps the tags when the text is edited', () => {
    const entry = buildJournalEntry({ updatedAt: 1 });
    saveJournalEntry(database, entry);

    updateJournalEntryText(database, entry.id, 'Edited', 7);

    expect(getJournalEntry(database, entry.id)).toEqual({ ...entry, text: 'Edited', updatedAt: 7 });
  });

  it('increases updatedAt on an edit after the clock has moved back', () => {
    saveEntries({ id: 'entry', updatedAt: 100 });

    updateJournalEntryText(database, 'entry', 'Edited', 7);

    expect(getJournalEntry(database, 'entry')?.updatedAt).toBe(101);
  });

  it('deletes only the entry with the given id', () => {
    saveEntries({ id: 'deleted' }, { text: 'Kept' });

    deleteJournalEntry(database, 'deleted');

    expect(listTexts()).toEqual(['Kept']);
  });
});

describe('lists', () => {
  it('orders by descending tagged instant', () => {
    saveEntries(
      { text: 'Middle', taggedInstant: 2, createdAt: 5 },
      { text: 'Newest', taggedInstant: 3, createdAt: 4 },
      { text: 'Oldest', taggedInstant: 1, createdAt: 6 },
    );

    expect(listTexts()).toEqual(['Newest', 'Middle', 'Oldest']);
  });

  it('omits the oldest entries beyond the limit', () => {
    saveEntries({ text: 'Older', taggedInstant: 1 }, { text: 'Newer', taggedInstant: 2 });

    expect(listTexts({ limit: 1 })).toEqual(['Newer']);
  });

  it('filters by Mahadasha lord', () => {
    saveEntries({ text: 'Mars', mahadashaLord: 'mars' }, { text: 'Rahu', mahadashaLord: 'rahu' });

    expect(listTexts({ mahadashaLord: 'mars' })).toEqual(['Mars']);
  });

  it('lists each Mahadasha lord in use once', () => {
    saveEntries({ mahadashaLord: 'rahu' }, { mahadashaLord: 'moon' }, { mahadashaLord: 'rahu' });

    expect(listJournalMahadashaLords(database)).toEqual(['moon', 'rahu']);
  });

  it('finds the entry that reviews an event', () => {
    saveEntries({ eventId: 'other' }, { id: 'review', eventId: 'interview' });

    expect(findJournalEntryForEvent(database, 'interview')?.id).toBe('review');
  });
});

describe('search', () => {
  it.each([
    ['CAFE', 'At the café'],
    ['café', 'At the Cafe'],
    ['привет', 'ПРИВЕТ'],
    ['शांति', 'आज शांति मिली'],
    ['🙏', 'Thanks 🙏'],
    [' lease ', 'Signed the lease'],
    ['%', '100% sure'],
    ['_', 'file_name'],
    ["'", "Asha's day"],
  ])('matches %j only in %j', (searchText, text) => {
    saveEntries({ text }, { text: 'Unrelated' });

    expect(listTexts({ searchText })).toEqual([text]);
  });

  it('matches the new text of an edited entry', () => {
    saveEntries({ id: 'entry', text: 'Before' });

    updateJournalEntryText(database, 'entry', 'After', 1);

    expect(listTexts({ searchText: 'after' })).toEqual(['After']);
  });
});
