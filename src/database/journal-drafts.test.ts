import { buildJournalDraft } from '../../test/support/builders';
import { PUNE } from '../../test/support/cities';
import { createTestDatabase } from '../../test/support/test-database';
import type { Database } from './database';
import {
  deleteJournalDraft,
  findJournalDraft,
  listJournalDrafts,
  saveJournalDraft,
  saveJournalDrafts,
} from './journal-drafts';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('finds the most recently edited draft of a target', () => {
  saveJournalDrafts(
    database,
    [1, 2].map((updatedAt) => buildJournalDraft({ updatedAt })),
  );

  expect(findJournalDraft(database, { entryId: null, pastEvent: null })?.updatedAt).toBe(2);
});

it.each([
  ['an entry', { entryId: 'entry', pastEvent: null }],
  ['a past event', { entryId: null, pastEvent: { instant: 1, city: PUNE, eventId: null } }],
])('does not match the draft of %s to a new entry', (_name, target) => {
  saveJournalDraft(database, buildJournalDraft(target));

  expect(findJournalDraft(database, { entryId: null, pastEvent: null })).toBeNull();
});

it('replaces the draft that has the same key', () => {
  const replacement = buildJournalDraft({
    key: 'new',
    pastEvent: { instant: 1, city: PUNE, eventId: null },
  });
  saveJournalDraft(database, buildJournalDraft({ key: 'new', text: 'First' }));

  saveJournalDraft(database, replacement);

  expect(listJournalDrafts(database)).toEqual([replacement]);
});

it('lists the most recently edited draft first', () => {
  saveJournalDrafts(
    database,
    [1, 2].map((updatedAt) => buildJournalDraft({ updatedAt })),
  );

  expect(listJournalDrafts(database)).toMatchObject([{ updatedAt: 2 }, { updatedAt: 1 }]);
});

it('deletes only the draft with the given key', () => {
  saveJournalDrafts(database, [
    buildJournalDraft({ key: 'deleted' }),
    buildJournalDraft({ key: 'kept' }),
  ]);

  deleteJournalDraft(database, 'deleted');

  expect(listJournalDrafts(database)).toMatchObject([{ key: 'kept' }]);
});
