import { assert, constantFrom, integer, property, record } from 'fast-check';

import { CHATHAM, DELHI, LONDON, PUNE, REYKJAVIK, TROMSO } from '../../../test/support/cities';
import { computeMahadashas } from '../chart/dasha';
import { addDays, decodeFromUtc } from '../time/civil-date';
import { intersectIntervals } from '../time/instant';
import { toLocalDateTime } from '../time/time-zone';
import { findBestWindows } from './analysis';
import { CATEGORIES } from './category';
import { ALL_HOURS, DEFAULT_ACTIVE_HOURS, WORK_HOURS } from './hour-range';
import { scoreInstant } from './timing-context';
import { computeVedicDay } from './vedic-day';
import { findNearestBetterWindow, findNextSupportiveWindow } from './windows';

const NON_POLAR_LOCATIONS = [PUNE, DELHI, LONDON, CHATHAM, REYKJAVIK];
const NIGHT_HOURS = { start: '20:15', end: '05:40' };

const instantArbitrary = integer({
  min: Date.parse('1900-01-02') / 60_000,
  max: Date.parse('2100-12-01') / 60_000,
}).map((minutes) => minutes * 60_000);

const dayArbitrary = record({
  date: instantArbitrary.map((instant) => decodeFromUtc(instant).date),
  location: constantFrom(...NON_POLAR_LOCATIONS),
});

function createQueryArbitrary(locations) {
  const natal = record({
    mahadashas: integer({ min: 0, max: 359 }).map((longitude) => computeMahadashas(0, longitude)),
    moonNakshatra: integer({ min: 1, max: 27 }),
    moonSign: integer({ min: 1, max: 12 }),
  });
  return record({
    context: record({ location: constantFrom(...locations), natal }),
    category: constantFrom(null, ...CATEGORIES),
    hours: constantFrom(DEFAULT_ACTIVE_HOURS, WORK_HOURS, ALL_HOURS, NIGHT_HOURS),
    now: instantArbitrary,
  });
}

function checkProperty(arbitrary, predicate) {
  assert(property(arbitrary, predicate), { seed: 108, numRuns: 40 });
}

describe('a Vedic day', () => {
  it.each([
    [24, 'horas'],
    [16, 'choghadiyas'],
    [32, 'segments'],
  ])('is tiled by its %i %s', (expectedCount, listName) => {
    checkProperty(dayArbitrary, ({ date, location }) => {
      const day = computeVedicDay(date, location);

      const parts = day[listName].filter(({ start, end }) => start < end);
      expect(parts).toHaveLength(expectedCount);
      expect([...parts.map(({ start }) => start), day.nextSunrise]).toEqual([
        day.sunrise,
        ...parts.map(({ end }) => end),
      ]);
    });
  });

  it('ends at the millisecond at which the next one starts', () => {
    checkProperty(dayArbitrary, ({ date, location }) => {
      const day = computeVedicDay(date, location);
      const nextDay = computeVedicDay(addDays(date, 1), location);

      expect(day.nextSunrise).toBe(nextDay.sunrise);
    });
  });
});

describe('a score', () => {
  it('equals the sum of its factors', () => {
    checkProperty(createQueryArbitrary(NON_POLAR_LOCATIONS), ({ now, context, category }) => {
      const { score, factors } = scoreInstant(now, context, category);

      expect(factors.reduce((sum, { points }) => sum + points, 0)).toBe(score);
    });
  });
});

describe('a recommended window', () => {
  function checkWindows(predicate) {
    checkProperty(createQueryArbitrary([...NON_POLAR_LOCATIONS, TROMSO]), (query) => {
      const { windows, laterWindows } = findBestWindows(1, query);
      const recommendations = [
        ...windows,
        ...laterWindows,
        ...findBestWindows(7, query).windows,
        findNextSupportiveWindow(query.now, query),
        findNearestBetterWindow(query.now + 3_600_000, query),
      ];
      recommendations.filter(Boolean).forEach((window) => predicate(window, query));
    });
  }

  function isWithinHours(time, { start, end }) {
    return start < end ? start <= time && time < end : start <= time || time < end;
  }

  it('is never in the past', () => {
    checkWindows((window, { now }) => {
      expect(window.start).toBeGreaterThanOrEqual(now);
    });
  });

  it('lasts at least 20 minutes', () => {
    checkWindows(({ start, end }) => {
      expect(end - start).toBeGreaterThanOrEqual(20 * 60_000);
    });
  });

  it('is never outside the chosen hours', () => {
    checkWindows(({ start, end }, { context, hours }) => {
      const times = [start, end - 1].map(
        (instant) => toLocalDateTime(instant, context.location.timeZone).time,
      );

      expect(times.filter((time) => !isWithinHours(time, hours))).toEqual([]);
    });
  });

  it('never overlaps an inauspicious period', () => {
    checkWindows((window, { context }) => {
      const { inauspiciousPeriods } = computeVedicDay(window.date, context.location);

      expect(inauspiciousPeriods.filter((period) => intersectIntervals(period, window))).toEqual(
        [],
      );
    });
  });
});

describe('an analysis of today', () => {
  it('has three windows at any hour', () => {
    checkProperty(createQueryArbitrary(NON_POLAR_LOCATIONS), (query) => {
      const { windows, laterWindows } = findBestWindows(1, query);

      expect([...windows, ...laterWindows]).toHaveLength(3);
    });
  });
});
