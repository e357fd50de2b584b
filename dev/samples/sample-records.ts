import { saveAnalysis } from '../../src/database/analyses';
import type { Database } from '../../src/database/database';
import { saveEvent } from '../../src/database/events';
import { saveJournalEntry } from '../../src/database/journal-entries';
import { createRange, getCyclicItem } from '../../src/domain/array';
import { computeJournalTags } from '../../src/domain/journal-tags';
import type { City } from '../../src/domain/location';
import { addDays } from '../../src/domain/time/civil-date';
import type { Instant } from '../../src/domain/time/instant';
import { toInstant, toLocalDateTime } from '../../src/domain/time/time-zone';
import { findBestWindows } from '../../src/domain/timing/analysis';
import { DEFAULT_ACTIVE_HOURS } from '../../src/domain/timing/hour-range';
import { scoreInstant, type TimingContext } from '../../src/domain/timing/timing-context';
import {
  type RelativeTime,
  SAMPLE_EVENTS,
  SAMPLE_JOURNAL_ENTRIES,
  SAMPLE_QUESTION,
  type SampleEvent,
  type SampleJournalEntry,
} from './sample-content';

interface SampleContext extends TimingContext {
  location: City;
  now: Instant;
}

function resolveRelativeTime({ dayOffset, time }: RelativeTime, context: SampleContext): Instant {
  const { timeZone } = context.location;
  const currentDate = toLocalDateTime(context.now, timeZone).date;
  return toInstant(addDays(currentDate, dayOffset), time, timeZone);
}

function seedEvent(database: Database, event: SampleEvent, context: SampleContext): void {
  const start = resolveRelativeTime(event, context);
  saveEvent(database, {
    id: crypto.randomUUID(),
    title: event.title,
    category: event.category,
    start,
    durationMinutes: event.durationMinutes,
    reminderLeadMinutes: event.reminderLeadMinutes,
    city: context.location,
    rating: scoreInstant(start, context, event.category),
    createdAt: context.now,
    updatedAt: context.now,
  });
}

function seedJournalEntry(
  database: Database,
  entry: SampleJournalEntry,
  context: SampleContext,
): void {
  const { text, isPastEvent = false } = entry;
  const taggedInstant = resolveRelativeTime(entry, context);
  const createdAt = isPastEvent ? context.now : taggedInstant;
  saveJournalEntry(database, {
    id: crypto.randomUUID(),
    text,
    taggedInstant,
    timeZone: context.location.timeZone,
    ...computeJournalTags(context.natal.mahadashas, taggedInstant, context.location),
    isPastEvent,
    eventId: null,
    createdAt,
    updatedAt: createdAt,
  });
}

function seedAnalysis(database: Database, context: SampleContext): void {
  const rangeDays = 7;
  const category = 'communication';
  const hours = DEFAULT_ACTIVE_HOURS;
  saveAnalysis(database, {
    id: crypto.randomUUID(),
    question: SAMPLE_QUESTION,
    category,
    rangeDays,
    hoursOption: 'active',
    hours,
    city: context.location,
    result: findBestWindows(rangeDays, { context, category, hours, now: context.now }),
    createdAt: context.now,
  });
}

export function seedSampleRecords(database: Database, context: SampleContext): void {
  SAMPLE_EVENTS.forEach((event) => seedEvent(database, event, context));
  SAMPLE_JOURNAL_ENTRIES.forEach((entry) => seedJournalEntry(database, entry, context));
  seedAnalysis(database, context);
}

/** Seeds rowCount daily events centred on the current date, and rowCount daily entries before it. */
export function seedGeneratedRows(
  database: Database,
  rowCount: number,
  context: SampleContext,
): void {
  for (const index of createRange(rowCount)) {
    const event = getCyclicItem(SAMPLE_EVENTS, index);
    const { text, time } = getCyclicItem(SAMPLE_JOURNAL_ENTRIES, index);
    seedEvent(database, { ...event, dayOffset: index - Math.floor(rowCount / 2) }, context);
    seedJournalEntry(database, { text, time, dayOffset: -1 - index }, context);
  }
}
