import { useStore } from 'jotai';
import { useEffect, useState } from 'react';

import { type DraftTarget, findJournalDraft } from '../../database/journal-drafts';
import { isForegroundAtom } from '../../state/clock';
import { refreshTableAtom } from '../../state/query';
import { type AppStore, databaseAtom, servicesAtom } from '../../state/store';
import { createDraftWriter, type DraftWriter } from './draft-writer';

interface EditorDraft extends DraftWriter {
  key: string;
  /** The text that was stored when the editor opened. */
  recoveredText: string | null;
}

function openDraft(store: AppStore, target: DraftTarget): EditorDraft {
  const storedDraft = findJournalDraft(store.get(databaseAtom), target);
  const key = storedDraft?.key ?? store.get(servicesAtom).generateId();
  return {
    ...createDraftWriter(store, key, target),
    key,
    recoveredText: storedDraft?.text ?? null,
  };
}

/** Resumes or starts the draft of target. Pending text is written on background and on unmount. */
export function useDraft(target: DraftTarget): EditorDraft {
  const store = useStore();
  const [draft] = useState(() => openDraft(store, target));

  useEffect(() => {
    const unsubscribe = store.sub(isForegroundAtom, draft.flushPendingWrite);
    return () => {
      unsubscribe();
      draft.flushPendingWrite();
      // Refreshing after each write would re-render the Journal tab behind the editor.
      store.set(refreshTableAtom, 'journalDrafts');
    };
  }, [draft, store]);

  return draft;
}
