import { desc, eq } from 'drizzle-orm';

import type { Instant } from '../domain/time/instant';
import type { Database } from './database';
import { type DraftPastEvent, journalDraftsTable } from './schema';
import { upsertRows } from './upsert';

/** Identifies the editor that a draft belongs to. */
export interface DraftTarget {
  /** The entry being edited; null for a new entry. */
  entryId: string | null;
  pastEvent: DraftPastEvent | null;
}

/** Unsaved editor text, stored so that it survives termination of the app. */
export interface JournalDraft extends DraftTarget {
  /** A UUID, so that a restored draft never replaces another draft of the same target. */
  key: string;
  text: string;
  updatedAt: Instant;
}

export function isSameDraftTarget(first: DraftTarget, second: DraftTarget): boolean {
  return (
    first.entryId === second.entryId &&
    first.pastEvent?.instant === second.pastEvent?.instant &&
    first.pastEvent?.eventId === second.pastEvent?.eventId
  );
}

/** Returns the most recently edited draft of target. */
export function findJournalDraft(database: Database, target: DraftTarget): JournalDraft | null {
  return listJournalDrafts(database).find((draft) => isSameDraftTarget(draft, target)) ?? null;
}

/** Returns the drafts, most recently edited first. */
export function listJournalDrafts(database: Database): JournalDraft[] {
  return database
    .select()
    .from(journalDraftsTable)
    .orderBy(desc(journalDraftsTable.updatedAt))
    .all();
}

/** Inserts draft, or replaces the draft that has its key. */
export function saveJournalDraft(database: Database, draft: JournalDraft): void {
  saveJournalDrafts(database, [draft]);
}

export function saveJournalDrafts(database: Database, drafts: JournalDraft[]): void {
  upsertRows(database, journalDraftsTable, journalDraftsTable.key, drafts);
}

export function deleteJournalDraft(database: Database, key: string): void {
  database.delete(journalDraftsTable).where(eq(journalDraftsTable.key, key)).run();
}
