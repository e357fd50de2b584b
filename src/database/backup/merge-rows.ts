import type { Instant } from '../../domain/time/instant';
import { saveAnalyses } from '../analyses';
import type { Database } from '../database';
import { saveEvents } from '../events';
import { saveJournalEntries } from '../journal-entries';
import { analysesTable, eventsTable, journalEntriesTable } from '../schema';
import type { Backup } from './backup-schema';

/** Counts of a backup's events, analyses and journal entries. */
export interface MergeCounts {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

interface RowChanges<Row> {
  added: Row[];
  updated: Row[];
  unchanged: Row[];
}

/** An analysis is never edited, so it has no updatedAt. */
interface MergeableRow {
  id: string;
  createdAt: Instant;
  updatedAt?: Instant;
}

type MergeableTable = typeof eventsTable | typeof analysesTable | typeof journalEntriesTable;

/** Writes the events, analyses and journal entries of backup that are missing or newer. */
export function mergeRows(database: Database, backup: Backup): MergeCounts {
  const events = classifyRows(database, eventsTable, backup.events);
  const analyses = classifyRows(database, analysesTable, backup.analyses);
  const entries = classifyRows(database, journalEntriesTable, backup.journalEntries);

  saveEvents(database, [...events.added, ...events.updated]);
  saveAnalyses(database, [...analyses.added, ...analyses.updated]);
  saveJournalEntries(database, [...entries.added, ...entries.updated]);

  const countRows = (change: keyof RowChanges<unknown>): number =>
    events[change].length + analyses[change].length + entries[change].length;
  return {
    addedCount: countRows('added'),
    updatedCount: countRows('updated'),
    unchangedCount: countRows('unchanged'),
  };
}

function classifyRows<Row extends MergeableRow>(
  database: Database,
  table: MergeableTable,
  rows: Row[],
): RowChanges<Row> {
  const storedEditInstants = readEditInstants(database, table);
  const changes: RowChanges<Row> = { added: [], updated: [], unchanged: [] };
  for (const row of rows) {
    const storedEditInstant = storedEditInstants.get(row.id);
    if (storedEditInstant === undefined) {
      changes.added.push(row);
    } else if ((row.updatedAt ?? row.createdAt) > storedEditInstant) {
      changes.updated.push(row);
    } else {
      changes.unchanged.push(row);
    }
  }
  return changes;
}

/** Returns the instant of each row's last edit, by id. */
function readEditInstants(database: Database, table: MergeableTable): Map<string, Instant> {
  const editInstant = 'updatedAt' in table ? table.updatedAt : table.createdAt;
  const rows = database.select({ id: table.id, editInstant }).from(table).all();
  return new Map(rows.map((row) => [row.id, row.editInstant]));
}
