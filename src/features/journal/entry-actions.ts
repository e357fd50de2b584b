import { atom } from 'jotai';

import { deleteJournalDraft } from '../../database/journal-drafts';
import { deleteJournalEntry, updateJournalEntryText } from '../../database/journal-entries';
import { currentInstantAtom } from '../../state/clock';
import { commitEntryChangeAtom } from '../../state/journal';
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
    set(commitEntryChangeAtom, draftKey, (database) =>
      updateJournalEntryText(database, id, text, get(currentInstantAtom)),
    );
  },
);

export const deleteEntryAtom = atom(null, (_get, set, { id, draftKey }: EditedEntry) => {
  set(commitEntryChangeAtom, draftKey, (database) => deleteJournalEntry(database, id));
});

export const deleteDraftAtom = atom(null, (get, set, draftKey: string) => {
  deleteJournalDraft(get(databaseAtom), draftKey);
  set(refreshTableAtom, 'journalDrafts');
});
