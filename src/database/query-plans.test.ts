import { createSqlJsClient } from '../../dev/fakes/sql-js-client';
import { openSqlJsDatabase } from '../../test/support/test-database';
import { listAnalyses } from './analyses';
import { createDatabase, type Database } from './database';
import {
  listEventsStartingIn,
  listEventsWithPendingReminder,
  listPastEvents,
  listUpcomingEvents,
} from './events';
import {
  findJournalEntryForEvent,
  listJournalEntries,
  listJournalMahadashaLords,
} from './journal-entries';

type Query = (database: Database) => unknown;

/** Returns the steps of SQLite's plan for the statement that runQuery prepares. */
async function explainQuery(runQuery: Query) {
  const file = await openSqlJsDatabase();
  const client = createSqlJsClient(file);
  const prepareSpy = jest.spyOn(client, 'prepareSync');
  runQuery(await createDatabase(client));
  const [plan] = file.exec(`EXPLAIN QUERY PLAN ${prepareSpy.mock.lastCall?.[0]}`);
  return plan?.values.map((row) => row.at(-1));
}

// A plan of one step has no sort, so SQLite stops reading at the query's LIMIT.
it.each<[string, Query, string]>([
  [
    'the journal',
    (database) => listJournalEntries(database, { mahadashaLord: null, searchText: '', limit: 30 }),
    'SCAN journal_entries USING INDEX journal_entries_instant_index',
  ],
  [
    'the journal of one Mahadasha',
    (database) => listJournalEntries(database, { mahadashaLord: 'sun', searchText: '', limit: 30 }),
    'SEARCH journal_entries USING INDEX journal_entries_mahadasha_index (mahadasha_lord=?)',
  ],
  [
    'the Mahadasha lords in use',
    listJournalMahadashaLords,
    'SEARCH journal_entries USING COVERING INDEX journal_entries_mahadasha_index (mahadasha_lord=?)',
  ],
  [
    'the entry for an event',
    (database) => findJournalEntryForEvent(database, 'event'),
    'SEARCH journal_entries USING INDEX journal_entries_event_index (event_id=?)',
  ],
  [
    'upcoming events',
    (database) => listUpcomingEvents(database, 0, 30),
    'SEARCH events USING INDEX events_start_index (start>?)',
  ],
  [
    'past events',
    (database) => listPastEvents(database, 0, 30),
    'SEARCH events USING INDEX events_start_index (start<?)',
  ],
  [
    'the events in an interval',
    (database) => listEventsStartingIn(database, { start: 0, end: 1 }),
    'SEARCH events USING INDEX events_start_index (start>? AND start<?)',
  ],
  [
    'pending reminders',
    (database) => listEventsWithPendingReminder(database, 0, 60),
    'SEARCH events USING INDEX events_reminder_index (<expr>>?)',
  ],
  [
    'saved analyses',
    (database) => listAnalyses(database, 30),
    'SCAN analyses USING INDEX analyses_created_at_index',
  ],
])('reads %s through an index, without sorting', async (_name, runQuery, expectedStep) => {
  expect(await explainQuery(runQuery)).toEqual([expectedStep]);
});
