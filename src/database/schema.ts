import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { HoraLord, Planet } from '../domain/astronomy/planet';
import type { BirthDetails } from '../domain/chart/birth-details';
import type { City } from '../domain/location';
import { type Instant, MS_PER_MINUTE } from '../domain/time/instant';
import type { AnalysisRangeDays, AnalysisResult } from '../domain/timing/analysis';
import type { Category } from '../domain/timing/category';
import type { HourRange, HoursOption } from '../domain/timing/hour-range';
import type { ScoredSegment } from '../domain/timing/score';

/** The primary key of the only row of profileTable and of settingsTable. */
export const SINGLETON_KEY = 1;

export const CHART_STYLES = ['north', 'south'] as const;

export interface AlertSettings {
  horaLords: HoraLord[];
  rahuKaal: boolean;
  morningSummary: boolean;
  chapterChanges: boolean;
}

export interface DraftPastEvent {
  instant: Instant;
  city: City;
  eventId: string | null;
}

/**
 * Returns the SQL expression for an event's reminder instant, NULL without a reminder. The factor
 * is a literal because SQLite does not match a bound parameter to an index expression.
 */
export function buildReminderInstantSql(
  columns: Record<'start' | 'reminderLeadMinutes', SQLWrapper>,
): SQL {
  return sql`${columns.start} - ${columns.reminderLeadMinutes} * ${sql.raw(`${MS_PER_MINUTE}`)}`;
}

export const profileTable = sqliteTable('profile', {
  singletonKey: integer().primaryKey(),
  id: text().notNull(),
  name: text(),
  birth: text({ mode: 'json' }).$type<BirthDetails>().notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

export const settingsTable = sqliteTable('settings', {
  singletonKey: integer().primaryKey(),
  manualCity: text({ mode: 'json' }).$type<City>(),
  deviceCity: text({ mode: 'json' }).$type<City>(),
  usesDeviceLocation: integer({ mode: 'boolean' }).notNull(),
  uses24HourClock: integer('uses_24_hour_clock', { mode: 'boolean' }),
  activeHours: text({ mode: 'json' }).$type<HourRange>().notNull(),
  chartStyle: text({ enum: CHART_STYLES }).notNull(),
  alerts: text({ mode: 'json' }).$type<AlertSettings>().notNull(),
  hasCompletedOnboarding: integer({ mode: 'boolean' }).notNull(),
  updatedAt: integer().notNull(),
});

export const eventsTable = sqliteTable(
  'events',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    category: text().$type<Category>().notNull(),
    start: integer().notNull(),
    durationMinutes: integer().notNull(),
    reminderLeadMinutes: integer(),
    city: text({ mode: 'json' }).$type<City>().notNull(),
    rating: text({ mode: 'json' }).$type<ScoredSegment>(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [
    index('events_start_index').on(table.start),
    index('events_reminder_index').on(buildReminderInstantSql(table)),
  ],
);

export const analysesTable = sqliteTable(
  'analyses',
  {
    id: text().primaryKey(),
    question: text().notNull(),
    category: text().$type<Category>().notNull(),
    rangeDays: integer().$type<AnalysisRangeDays>().notNull(),
    hoursOption: text().$type<HoursOption>().notNull(),
    hours: text({ mode: 'json' }).$type<HourRange>().notNull(),
    city: text({ mode: 'json' }).$type<City>().notNull(),
    result: text({ mode: 'json' }).$type<AnalysisResult>().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('analyses_created_at_index').on(table.createdAt)],
);

export const journalEntriesTable = sqliteTable(
  'journal_entries',
  {
    id: text().primaryKey(),
    taggedInstant: integer().notNull(),
    timeZone: text().notNull(),
    mahadashaLord: text().$type<Planet>().notNull(),
    antardashaLord: text().$type<Planet>().notNull(),
    horaLord: text().$type<HoraLord>(),
    isPastEvent: integer({ mode: 'boolean' }).notNull(),
    // Not a foreign key: an entry outlives its event.
    eventId: text(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    text: text().notNull(),
    // normalizeJournalText(text). SQLite's own case folding covers only ASCII.
    searchText: text().notNull(),
  },
  (table) => [
    index('journal_entries_instant_index').on(table.taggedInstant, table.createdAt),
    index('journal_entries_mahadasha_index').on(
      table.mahadashaLord,
      table.taggedInstant,
      table.createdAt,
    ),
    index('journal_entries_event_index').on(table.eventId),
  ],
);

export const journalDraftsTable = sqliteTable('journal_drafts', {
  key: text().primaryKey(),
  text: text().notNull(),
  entryId: text(),
  pastEvent: text({ mode: 'json' }).$type<DraftPastEvent>(),
  updatedAt: integer().notNull(),
});
