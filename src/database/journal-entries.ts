import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import { type Planet, PLANETS } from '../domain/astronomy/planet';
import type { JournalTags } from '../domain/journal-tags';
import type { Instant } from '../domain/time/instant';
import type { Database } from './database';
import { journalEntriesTable } from './schema';
import { normalizeSearchText } from './search-text';
import { upsertRows } from './upsert';

export interface JournalEntry extends JournalTags {
  id: string;
  text: string;
  /** The instant that the tags describe, and the sort key of the list. */
  taggedInstant: Instant;
  timeZone: string;
  isPastEvent: boolean;
  /** The planned event that the entry reviews. That event may have been deleted. */
  eventId: string | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface JournalQuery {
  mahadashaLord: Planet | null;
  searchText: string;
  limit: number;
}

const { searchText: searchTextColumn, ...entryColumns } = getTableColumns(journalEntriesTable);

/**
 * Folds text for searching. Quotation marks are folded too, because iOS types curly ones in the
 * editor and may type straight ones in a search field. Each run of whitespace becomes one space.
 */
export function normalizeJournalText(text: string): string {
  return normalizeSearchText(text.trim())
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ');
}

export function getJournalEntry(database: Database, id: string): JournalEntry | null {
  return findJournalEntry(database, eq(entryColumns.id, id));
}

export function findJournalEntryForEvent(database: Database, eventId: string): JournalEntry | null {
  return findJournalEntry(database, eq(entryColumns.eventId, eventId));
}

/** Idempotent: a second call with the same entry.id leaves one row. */
export function saveJournalEntry(database: Database, entry: JournalEntry): void {
  saveJournalEntries(database, [entry]);
}

export function saveJournalEntries(database: Database, entries: JournalEntry[]): void {
  const rows = entries.map((entry) => ({ ...entry, searchText: normalizeJournalText(entry.text) }));
  upsertRows(database, journalEntriesTable, entryColumns.id, rows);
}

/**
 * updatedAt increases even when the device clock has moved back, so that the previous text in a
 * backup never counts as the newer edit.
 */
export function updateJournalEntryText(
  database: Database,
  id: string,
  text: string,
  now: Instant,
): void {
  const updatedAt = sql`max(${now}, ${entryColumns.updatedAt} + 1)`;
  database
    .update(journalEntriesTable)
    .set({ text, searchText: normalizeJournalText(text), updatedAt })
    .where(eq(entryColumns.id, id))
    .run();
}

export function deleteJournalEntry(database: Database, id: string): void {
  database.delete(journalEntriesTable).where(eq(entryColumns.id, id)).run();
}

/** Returns the entries that match query, newest first. query.searchText has no wildcards. */
export function listJournalEntries(database: Database, query: JournalQuery): JournalEntry[] {
  const searchText = normalizeJournalText(query.searchText);
  return database
    .select(entryColumns)
    .from(journalEntriesTable)
    .where(
      and(
        query.mahadashaLord ? eq(entryColumns.mahadashaLord, query.mahadashaLord) : undefined,
        searchText ? sql`instr(${searchTextColumn}, ${searchText}) > 0` : undefined,
      ),
    )
    .orderBy(desc(entryColumns.taggedInstant), desc(entryColumns.createdAt))
    .limit(query.limit)
    .all();
}

/** Returns every entry, in insertion order. */
export function listAllJournalEntries(database: Database): JournalEntry[] {
  return database.select(entryColumns).from(journalEntriesTable).all();
}

/** Returns the Mahadasha lords that tag at least one entry, in the order of PLANETS. */
export function listJournalMahadashaLords(database: Database): Planet[] {
  // One index lookup per planet; SELECT DISTINCT would scan the whole index.
  const statement = database
    .select({ mahadashaLord: entryColumns.mahadashaLord })
    .from(journalEntriesTable)
    .where(eq(entryColumns.mahadashaLord, sql.placeholder('planet')))
    .limit(1)
    .prepare();
  return PLANETS.filter((planet) => statement.get({ planet }) !== undefined);
}

function findJournalEntry(database: Database, condition: SQL): JournalEntry | null {
  const query = database.select(entryColumns).from(journalEntriesTable).where(condition);
  return query.limit(1).get() ?? null;
}
