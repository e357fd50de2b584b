import { buildEvent, buildRating } from '../../test/support/builders';
import { createTestDatabase } from '../../test/support/test-database';
import { MS_PER_MINUTE } from '../domain/time/instant';
import type { Database } from './database';
import {
  deleteEvent,
  getEvent,
  listEventsStartingIn,
  listEventsWithPendingReminder,
  listPastEvents,
  listUpcomingEvents,
  saveEvent,
  saveEvents,
  updateEventRating,
} from './events';

const NOW = Date.parse('2027-01-10T12:00:00Z');

const addMinutesToNow = (minuteCount: number) => NOW + minuteCount * MS_PER_MINUTE;

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('writes', () => {
  it('replaces the event that has the same id', () => {
    const replacement = buildEvent({ id: 'event', rating: null, reminderLeadMinutes: null });
    saveEvent(database, buildEvent({ id: 'event', reminderLeadMinutes: 15 }));

    saveEvent(database, replacement);

    expect(listUpcomingEvents(database, NOW)).toEqual([replacement]);
  });

  it('changes no other field when it updates a rating', () => {
    const event = buildEvent({ rating: null });
    const rating = buildRating();
    saveEvent(database, event);

    updateEventRating(database, event.id, rating);

    expect(getEvent(database, event.id)).toEqual({ ...event, rating });
  });

  it('deletes only the event with the given id', () => {
    saveEvents(database, [buildEvent({ id: 'deleted' }), buildEvent({ id: 'kept' })]);

    deleteEvent(database, 'deleted');

    expect(listUpcomingEvents(database, NOW)).toMatchObject([{ id: 'kept' }]);
  });
});

describe('lists', () => {
  beforeEach(() => {
    saveEvents(database, [
      buildEvent({ id: 'future', start: addMinutesToNow(60) }),
      buildEvent({ id: 'ended earlier', start: addMinutesToNow(-600) }),
      buildEvent({ id: 'ends now', start: addMinutesToNow(-30), durationMinutes: 30 }),
      buildEvent({ id: 'in progress', start: addMinutesToNow(-1439), durationMinutes: 1440 }),
    ]);
  });

  it('lists the events that have not ended, earliest first', () => {
    expect(listUpcomingEvents(database, NOW)).toMatchObject([
      { id: 'in progress' },
      { id: 'future' },
    ]);
  });

  it('limits the upcoming events', () => {
    expect(listUpcomingEvents(database, NOW, 1)).toHaveLength(1);
  });

  it('lists the events that have ended, latest first', () => {
    expect(listPastEvents(database, NOW, 9)).toMatchObject([
      { id: 'ends now' },
      { id: 'ended earlier' },
    ]);
  });

  it('includes an event at the start of an interval', () => {
    const interval = { start: addMinutesToNow(-30), end: NOW };

    expect(listEventsStartingIn(database, interval)).toMatchObject([{ id: 'ends now' }]);
  });

  it('excludes an event at the end of an interval', () => {
    const interval = { start: NOW, end: addMinutesToNow(60) };

    expect(listEventsStartingIn(database, interval)).toEqual([]);
  });
});

describe('listEventsWithPendingReminder', () => {
  it('orders by reminder instant, not by start', () => {
    saveEvents(database, [
      buildEvent({ id: 'second', start: addMinutesToNow(60), reminderLeadMinutes: 5 }),
      buildEvent({ id: 'first', start: addMinutesToNow(90), reminderLeadMinutes: 60 }),
    ]);

    expect(listEventsWithPendingReminder(database, NOW, 9)).toMatchObject([
      { id: 'first' },
      { id: 'second' },
    ]);
  });

  it.each([null, 15, 30])(
    'omits an event 15 minutes ahead with a lead of %s',
    (reminderLeadMinutes) => {
      saveEvent(database, buildEvent({ start: addMinutesToNow(15), reminderLeadMinutes }));

      expect(listEventsWithPendingReminder(database, NOW, 9)).toEqual([]);
    },
  );
});
