import { and, desc, eq, gt, gte, lt, lte, sql } from 'drizzle-orm';

import type { City } from '../domain/location';
import { type Instant, type Interval, MS_PER_MINUTE } from '../domain/time/instant';
import type { Category } from '../domain/timing/category';
import type { ScoredSegment } from '../domain/timing/score';
import type { Database } from './database';
import { MAXIMUM_DURATION_MINUTES } from './limits';
import { buildReminderInstantSql, eventsTable } from './schema';
import { upsertRows } from './upsert';

export interface PlannedEvent {
  id: string;
  title: string;
  category: Category;
  start: Instant;
  durationMinutes: number;
  reminderLeadMinutes: number | null;
  city: City;
  /** A snapshot of the segment at start; null on a date without horas. */
  rating: ScoredSegment | null;
  createdAt: Instant;
  updatedAt: Instant;
}

/** drizzle omits the LIMIT clause for a negative value. */
const NO_LIMIT = -1;

const endInstant = sql`${eventsTable.start} + ${eventsTable.durationMinutes} * ${MS_PER_MINUTE}`;
const reminderInstant = buildReminderInstantSql(eventsTable);

export function getEvent(database: Database, id: string): PlannedEvent | null {
  return database.select().from(eventsTable).where(eq(eventsTable.id, id)).get() ?? null;
}

export function hasEvents(database: Database): boolean {
  return database.select({ id: eventsTable.id }).from(eventsTable).limit(1).get() !== undefined;
}

/** Inserts event, or replaces the event that has its id. */
export function saveEvent(database: Database, event: PlannedEvent): void {
  saveEvents(database, [event]);
}

export function saveEvents(database: Database, events: PlannedEvent[]): void {
  upsertRows(database, eventsTable, eventsTable.id, events);
}

/** Leaves updatedAt unchanged: a recomputed rating is not an edit by the user. */
export function updateEventRating(
  database: Database,
  id: string,
  rating: ScoredSegment | null,
): void {
  database.update(eventsTable).set({ rating }).where(eq(eventsTable.id, id)).run();
}

export function deleteEvent(database: Database, id: string): void {
  database.delete(eventsTable).where(eq(eventsTable.id, id)).run();
}

/** Returns the events that have not ended at now, by ascending start. */
export function listUpcomingEvents(
  database: Database,
  now: Instant,
  limit: number = NO_LIMIT,
): PlannedEvent[] {
  // The bound on start lets the index skip past events.
  const earliestStart = now - MAXIMUM_DURATION_MINUTES * MS_PER_MINUTE;
  return database
    .select()
    .from(eventsTable)
    .where(and(gt(eventsTable.start, earliestStart), gt(endInstant, now)))
    .orderBy(eventsTable.start)
    .limit(limit)
    .all();
}

/** Returns the events that have ended at now, by descending start. */
export function listPastEvents(database: Database, now: Instant, limit: number): PlannedEvent[] {
  // The bound on start lets the index skip future events.
  return database
    .select()
    .from(eventsTable)
    .where(and(lt(eventsTable.start, now), lte(endInstant, now)))
    .orderBy(desc(eventsTable.start))
    .limit(limit)
    .all();
}

export function listEventsStartingIn(database: Database, interval: Interval): PlannedEvent[] {
  return database
    .select()
    .from(eventsTable)
    .where(and(gte(eventsTable.start, interval.start), lt(eventsTable.start, interval.end)))
    .orderBy(eventsTable.start)
    .all();
}

/** Returns the events whose reminder is due after now, by ascending reminder instant. */
export function listEventsWithPendingReminder(
  database: Database,
  now: Instant,
  limit: number,
): PlannedEvent[] {
  return database
    .select()
    .from(eventsTable)
    .where(gt(reminderInstant, now))
    .orderBy(reminderInstant)
    .limit(limit)
    .all();
}
