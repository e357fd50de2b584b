import sunEvents from '../../../test/fixtures/sun-events.json';
import { PUNE, TROMSO } from '../../../test/support/cities';
import { MS_PER_DAY, MS_PER_HOUR, roundToMinute } from '../time/instant';
import { toInstant } from '../time/time-zone';
import { findSolarNoon, findSunrise, findSunset } from './sun-events';

const PUNE_NOON = Date.parse('2027-01-14T07:13:00Z');

describe('findSolarNoon', () => {
  it('is 16 minutes before mean noon at Greenwich in early November', () => {
    const solarNoon = findSolarNoon(Date.parse('2024-11-03T12:00:00Z'), 0);

    expect(roundToMinute(solarNoon)).toBe(Date.parse('2024-11-03T11:44:00Z'));
  });

  it('returns the same millisecond from either side of a transit', () => {
    const noonFromBefore = findSolarNoon(PUNE_NOON - 11 * MS_PER_HOUR, PUNE.longitude);
    const noonFromAfter = findSolarNoon(PUNE_NOON + 11 * MS_PER_HOUR, PUNE.longitude);

    expect(noonFromBefore).toBe(noonFromAfter);
  });

  it("returns the next date's transit once solar midnight has passed", () => {
    const solarNoon = findSolarNoon(Date.parse('2024-11-02T23:50:00Z'), 0);

    expect(roundToMinute(solarNoon)).toBe(Date.parse('2024-11-03T11:44:00Z'));
  });

  it('rejects a longitude outside [-180, 180]', () => {
    expect(() => findSolarNoon(PUNE_NOON, 181)).toThrow(
      new RangeError('longitude must be in [-180, 180], received 181'),
    );
  });

  it('rejects an instant that is NaN', () => {
    expect(() => findSolarNoon(NaN, 0)).toThrow(RangeError);
  });
});

describe.each([
  { eventName: 'sunrise', findEvent: findSunrise, dayOffset: 0 },
  { eventName: 'sunset', findEvent: findSunset, dayOffset: 0 },
  { eventName: 'nextSunrise', findEvent: findSunrise, dayOffset: 1 },
])('$eventName against Swiss Ephemeris', ({ eventName, findEvent, dayOffset }) => {
  const casesWithEvent = sunEvents.cases.filter((testCase) => testCase[eventName] !== null);

  function findCaseEvent({ date, timeZone, latitude, longitude }) {
    const localNoon = toInstant(date, '12:00', timeZone) + dayOffset * MS_PER_DAY;
    return findEvent(findSolarNoon(localNoon, longitude), { latitude, longitude });
  }

  function computeErrorSeconds(testCase) {
    return Math.abs(findCaseEvent(testCase) - Date.parse(testCase[eventName])) / 1000;
  }

  it('is within 1 second below 60 degrees of latitude', () => {
    const cases = casesWithEvent.filter(({ latitude }) => Math.abs(latitude) < 60);

    const errorsSeconds = cases.map(computeErrorSeconds);

    expect(errorsSeconds).not.toHaveLength(0);
    expect(Math.max(...errorsSeconds)).toBeLessThanOrEqual(1);
  });

  it('is within 10 seconds beyond 60 degrees of latitude', () => {
    const cases = casesWithEvent.filter(({ latitude }) => Math.abs(latitude) >= 60);

    const errorsSeconds = cases.map(computeErrorSeconds);

    expect(errorsSeconds).not.toHaveLength(0);
    expect(Math.max(...errorsSeconds)).toBeLessThanOrEqual(10);
  });

  it('is null on the same dates', () => {
    const expectedCases = sunEvents.cases.filter((testCase) => testCase[eventName] === null);

    const casesWithoutEvent = sunEvents.cases.filter(
      (testCase) => findCaseEvent(testCase) === null,
    );

    expect(casesWithoutEvent).toEqual(expectedCases);
  });
});

describe.each([
  ['findSunrise', findSunrise],
  ['findSunset', findSunset],
])('%s', (_functionName, findEvent) => {
  it('returns whole milliseconds', () => {
    const solarNoon = findSolarNoon(PUNE_NOON, PUNE.longitude);

    expect(Number.isInteger(findEvent(solarNoon, PUNE))).toBe(true);
  });

  it.each([
    ['polar day', '2025-06-21T11:00:00Z'],
    ['polar night', '2025-12-21T11:00:00Z'],
  ])('returns null during the %s', (_season, approximateNoon) => {
    const solarNoon = findSolarNoon(Date.parse(approximateNoon), TROMSO.longitude);

    expect(findEvent(solarNoon, TROMSO)).toBeNull();
  });

  it('rejects a latitude outside [-90, 90]', () => {
    expect(() => findEvent(PUNE_NOON, { latitude: -91, longitude: 0 })).toThrow(
      new RangeError('latitude must be in [-90, 90], received -91'),
    );
  });

  it('rejects an instant that is NaN', () => {
    expect(() => findEvent(NaN, PUNE)).toThrow(RangeError);
  });
});
