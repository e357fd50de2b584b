import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import type { Database } from '../database/database';
import { deleteJournalDraft } from '../database/journal-drafts';
import { getJournalEntry, saveJournalEntry, type JournalEntry } from '../database/journal-entries';
import type { DraftPastEvent } from '../database/schema';
import { computeJournalTags } from '../domain/journal-tags';
import { currentInstantAtom } from './clock';
import { currentCityAtom, timeZoneAtom } from './location';
import { natalContextAtom } from './profile';
import { createQueryAtom, refreshTableAtom } from './query';
import { databaseAtom } from './store';

interface NewJournalEntry {
  id: string;
  text: string;
  /** null tags the entry with the current instant and location. */
  pastEvent: DraftPastEvent | null;
  /** The draft that the entry replaces. */
  draftKey?: string;
}

/** Runs writeEntry and deletes the draft that has draftKey, in one transaction. */
export const commitEntryChangeAtom = atom(
  null,
  (get, set, draftKey: string | undefined, writeEntry: (database: Database) => void) => {
    get(databaseAtom).transaction((transaction) => {
      writeEntry(transaction);
      if (draftKey !== undefined) {
        deleteJournalDraft(transaction, draftKey);
      }
    });
    set(refreshTableAtom, 'journalEntries');
    set(refreshTableAtom, 'journalDrafts');
  },
);

/** Stores an entry with its tags, which are never computed again. */
export const addJournalEntryAtom = atom(
  null,
  (get, set, { id, text, pastEvent, draftKey }: NewJournalEntry) => {
    const now = get(currentInstantAtom);
    const taggedInstant = pastEvent?.instant ?? now;
    const city = pastEvent?.city ?? get(currentCityAtom);
    const entry: JournalEntry = {
      ...computeJournalTags(get(natalContextAtom).mahadashas, taggedInstant, city),
      id,
      text,
      taggedInstant,
      timeZone: city?.timeZone ?? get(timeZoneAtom),
      isPastEvent: pastEvent !== null,
      eventId: pastEvent?.eventId ?? null,
      createdAt: now,
      updatedAt: now,
    };

    set(commitEntryChangeAtom, draftKey, (database) => saveJournalEntry(database, entry));
  },
);

/** Returns null while no entry has entryId. */
export function useJournalEntry(entryId: string): JournalEntry | null {
  const entryAtom = useMemo(
    () => createQueryAtom('journalEntries', (database) => getJournalEntry(database, entryId)),
    [entryId],
  );
  return useAtomValue(entryAtom);
}
