import * as fc from 'fast-check';

import birthTimes from '../../../test/fixtures/birth-times.json';
import { MS_PER_HOUR, MS_PER_MINUTE } from './instant';
import {
  getDateInterval,
  getUtcOffsetSeconds,
  isTimeZone,
  listTimeZones,
  resolveLocalDateTime,
  toInstant,
  toLocalDateTime,
} from './time-zone';

describe('resolveLocalDateTime', () => {
  it.each(birthTimes.cases)(
    'resolves $localDateTime in $timeZone as $kind',
    ({ localDateTime, timeZone, instants }) => {
      expect(resolveLocalDateTime(localDateTime, timeZone)).toEqual(instants.map(Date.parse));
    },
  );

  it('inverts toLocalDateTime to the minute in any time zone', () => {
    const instants = fc.noBias(fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2101, 0) }));
    const timeZones = fc.constantFrom(...listTimeZones());

    const property = fc.property(instants, timeZones, (instant, timeZone) => {
      const { date, time } = toLocalDateTime(instant, timeZone);

      const minuteStarts = resolveLocalDateTime(`${date}T${time}`, timeZone);

      const matches = minuteStarts.filter(
        (start) => start <= instant && instant < start + MS_PER_MINUTE,
      );
      expect(matches).toHaveLength(1);
    });

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  it('throws for a malformed localDateTime', () => {
    expect(() => resolveLocalDateTime('1990-05-14', 'Asia/Kolkata')).toThrow(
      'localDateTime must be YYYY-MM-DDTHH:mm, received "1990-05-14"',
    );
  });
});

describe('getUtcOffsetSeconds', () => {
  it.each([
    [0, 'Europe/London', '2027-01-15'],
    [-18_000, 'America/New_York', '2027-01-15'],
    [19_800, 'Asia/Calcutta', '2027-01-15'],
    [-2670, 'Africa/Monrovia', '1971-01-15'],
    [1172, 'Europe/Amsterdam', '1930-01-15'],
    [3600, 'Europe/Amsterdam', '1970-01-01'],
  ])('returns %d for %s on %s', (expectedOffsetSeconds, timeZone, date) => {
    expect(getUtcOffsetSeconds(Date.parse(date), timeZone)).toBe(expectedOffsetSeconds);
  });

  it('changes exactly at a backzone transition', () => {
    const transition = Date.parse('1947-12-31T21:30Z');

    expect(getUtcOffsetSeconds(transition - 1, 'Africa/Kampala')).toBe(9000);
    expect(getUtcOffsetSeconds(transition, 'Africa/Kampala')).toBe(9900);
  });

  it('throws for an unknown time zone', () => {
    expect(() => getUtcOffsetSeconds(0, 'Asia/Pune')).toThrow(
      'timeZone must be an IANA identifier, received "Asia/Pune"',
    );
  });
});

describe('toLocalDateTime', () => {
  it('returns the local date when it differs from the UTC date', () => {
    const localDateTime = toLocalDateTime(Date.parse('2025-06-20T23:54Z'), 'Asia/Kolkata');

    expect(localDateTime).toEqual({ date: '2025-06-21', time: '05:24' });
  });
});

describe('toInstant', () => {
  it('returns the first occurrence of a repeated time', () => {
    expect(toInstant('2021-11-07', '01:30', 'America/New_York')).toBe(
      Date.parse('2021-11-07T01:30-04:00'),
    );
  });

  it('moves a skipped time forward by the gap', () => {
    expect(toInstant('2021-03-14', '02:30', 'America/New_York')).toBe(
      Date.parse('2021-03-14T03:30-04:00'),
    );
  });
});

describe('getDateInterval', () => {
  it('runs from local midnight to the next', () => {
    expect(getDateInterval('2027-01-09', 'Asia/Kolkata')).toEqual({
      start: Date.parse('2027-01-09T00:00+05:30'),
      end: Date.parse('2027-01-10T00:00+05:30'),
    });
  });

  it('starts at the transition when midnight is skipped', () => {
    const { start } = getDateInterval('2018-11-04', 'America/Sao_Paulo');

    expect(start).toBe(Date.parse('2018-11-04T01:00-02:00'));
  });

  it.each([
    [24, '2022-09-24', 'Pacific/Auckland'],
    [23, '2022-09-25', 'Pacific/Auckland'],
    [25, '2021-11-07', 'America/New_York'],
    [0, '2011-12-30', 'Pacific/Apia'],
  ])('lasts %d hours on %s in %s', (expectedHours, date, timeZone) => {
    const { start, end } = getDateInterval(date, timeZone);

    expect((end - start) / MS_PER_HOUR).toBe(expectedHours);
  });
});

describe('isTimeZone', () => {
  it.each(['Asia/Kolkata', 'Asia/Calcutta', 'Europe/Amsterdam', 'UTC'])('accepts %s', (name) => {
    expect(isTimeZone(name)).toBe(true);
  });

  it.each(['Asia/Pune', '+05:30', 'constructor', '__proto__', ''])('rejects "%s"', (name) => {
    expect(isTimeZone(name)).toBe(false);
  });
});

describe('listTimeZones', () => {
  it.each(['Asia/Kolkata', 'Europe/Amsterdam', 'Europe/Brussels'])('lists %s once', (timeZone) => {
    expect(listTimeZones().filter((name) => name === timeZone)).toHaveLength(1);
  });

  it.each(['Asia/Calcutta', 'Etc/GMT+5'])('omits %s', (timeZone) => {
    expect(listTimeZones()).not.toContain(timeZone);
  });
});
