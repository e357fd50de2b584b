import {
  deleteJournalDraft,
  type DraftTarget,
  saveJournalDraft,
} from '../../database/journal-drafts';
import { t } from '../../i18n/i18n';
import { currentInstantAtom } from '../../state/clock';
import { type AppStore, databaseAtom, servicesAtom } from '../../state/store';

/** Writes are throttled, not debounced, so that continuous typing cannot postpone them. */
const WRITE_INTERVAL_MS = 1000;

export interface DraftWriter {
  /** Writes text within WRITE_INTERVAL_MS. Blank text deletes the draft. */
  scheduleWrite(text: string): void;
  flushPendingWrite(): void;
  /** Drops the pending write and all later ones. */
  stopWriting(): void;
}

/** Every failed write is logged; only the first shows a toast, since typing repeats the write. */
export function createDraftWriter(store: AppStore, key: string, target: DraftTarget): DraftWriter {
  const database = store.get(databaseAtom);
  const services = store.get(servicesAtom);
  let pendingText: string | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let hasFailed = false;

  function writeDraft(text: string): void {
    try {
      if (text.trim() === '') {
        deleteJournalDraft(database, key);
      } else {
        saveJournalDraft(database, {
          ...target,
          key,
          text,
          updatedAt: store.get(currentInstantAtom),
        });
      }
    } catch (error) {
      services.logError(error);
      if (!hasFailed) {
        services.showToast({ kind: 'error', title: t('journal.drafts.writeFailed') });
      }
      hasFailed = true;
    }
  }

  function flushPendingWrite(): void {
    clearTimeout(timer);
    if (pendingText !== null && !isStopped) {
      writeDraft(pendingText);
    }
    pendingText = null;
  }

  function scheduleWrite(text: string): void {
    if (pendingText === null) {
      timer = setTimeout(flushPendingWrite, WRITE_INTERVAL_MS);
    }
    pendingText = text;
  }

  function stopWriting(): void {
    isStopped = true;
  }

  return { scheduleWrite, flushPendingWrite, stopWriting };
}
