import { atom } from 'jotai';

import {
  deleteEvent,
  getEvent,
  listEventsStartingIn,
  type PlannedEvent,
  saveEvent,
} from '../database/events';
import { MAXIMUM_DURATION_MINUTES } from '../database/limits';
import { MS_PER_MINUTE } from '../domain/time/instant';
import { getDateInterval } from '../domain/time/time-zone';
import { getEventInterval } from '../domain/timing/event-times';
import { scoreInstant } from '../domain/timing/timing-context';
import { currentInstantAtom, currentMinuteAtom } from './clock';
import { timeZoneAtom, todayAtom } from './location';
import { natalContextAtom } from './profile';
import { createQueryAtom, refreshTableAtom } from './query';
import { databaseAtom } from './store';

export type EventInput = Omit<PlannedEvent, 'rating' | 'createdAt' | 'updatedAt'>;

/** The start of today, and the end of each event that can end today. */
const todayCutoffsAtom = createQueryAtom('events', (database, get) => {
  const { start, end } = getDateInterval(get(todayAtom), get(timeZoneAtom));
  const earliestStart = start - MAXIMUM_DURATION_MINUTES * MS_PER_MINUTE;
  const events = listEventsStartingIn(database, { start: earliestStart, end });
  return [start, ...events.map((event) => getEventInterval(event).end)];
});

/**
 * Separates ended events from upcoming ones as the current instant does, but changes only at
 * midnight and when an event ends, so that lists are not queried each minute.
 */
export const eventCutoffAtom = atom((get) => {
  const now = get(currentMinuteAtom);
  return Math.max(...get(todayCutoffsAtom).filter((cutoff) => cutoff <= now));
});

/** Inserts or updates an event. Its rating is kept unless its start or category changes. */
export const saveEventAtom = atom(null, (get, set, input: EventInput) => {
  const database = get(databaseAtom);
  const now = get(currentInstantAtom);
  const stored = getEvent(database, input.id);
  const context = { location: input.city, natal: get(natalContextAtom) };
  const rating =
    stored?.start === input.start && stored.category === input.category
      ? stored.rating
      : scoreInstant(input.start, context, input.category);

  // A merge keeps the larger updatedAt, so it must increase even if the clock was set back.
  const updatedAt = Math.max(now, (stored?.updatedAt ?? 0) + 1);
  saveEvent(database, { ...input, rating, createdAt: stored?.createdAt ?? now, updatedAt });
  set(refreshTableAtom, 'events');
});

export const deleteEventAtom = atom(null, (get, set, id: string) => {
  deleteEvent(get(databaseAtom), id);
  set(refreshTableAtom, 'events');
});
