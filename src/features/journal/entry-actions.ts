import { atom } from 'jotai';

import { deleteJournalDraft } from '../../database/journal-drafts';
import { deleteJournalEntry, updateJournalEntryText } from '../../database/journal-entries';
import { currentInstantAtom } from '../../state/clock';
import { refreshTableAtom } from '../../state/query';
import { databaseAtom } from '../../state/store';

interface EditedEntry {
  id: string;
  /** The editor's draft, which is deleted in the same transaction. */
  draftKey: string;
}

export const updateEntryTextAtom = atom(
  null,
  (get, set, { id, draftKey, text }: EditedEntry & { text: string }) => {
    get(databaseAtom).transaction((transaction) => {
      updateJournalEntryText(transaction, id, text, get(currentInstantAtom));
      deleteJournalDraft(transaction, draftKey);
    });
    set(refreshTableAtom, 'journalEntries');
    set(refreshTableAtom, 'journalDrafts');
  },
);

export const deleteEntryAtom = atom(null, (get, set, { id, draftKey }: EditedEntry) => {
  get(databaseAtom).transaction((transaction) => {
    deleteJournalEntry(transaction, id);
    deleteJournalDraft(transaction, draftKey);
  });
  set(refreshTableAtom, 'journalEntries');
  set(refreshTableAtom, 'journalDrafts');
});

export const deleteDraftAtom = atom(null, (get, set, draftKey: string) => {
  deleteJournalDraft(get(databaseAtom), draftKey);
  set(refreshTableAtom, 'journalDrafts');
});
