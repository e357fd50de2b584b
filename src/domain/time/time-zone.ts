// Offsets come from bundled data, because Hermes's Intl reports wrong historic offsets.
import moment from 'moment-timezone';

import backzoneOverlay from './backzone.generated.json';
import {
  addDays,
  type CivilDate,
  type ClockTime,
  decodeFromUtc,
  encodeAsUtc,
  type LocalDateTime,
} from './civil-date';
import { type Instant, type Interval, MS_PER_DAY, MS_PER_SECOND } from './instant';

/** A UTC offset that applies from the end of the previous period until end. */
export interface OffsetPeriod {
  end: Instant;
  offsetSeconds: number;
}

interface SurroundingOffsets {
  offsetBeforeSeconds: number;
  offsetAfterSeconds: number;
}

/**
 * The pre-1970 history from tzdata's backzone file. moment-timezone lacks it and gives these zones
 * another city's history, for example that of Europe/Brussels for Europe/Amsterdam.
 */
const BACKZONE_PERIODS: Record<string, OffsetPeriod[]> = backzoneOverlay.zones;
const BACKZONE_END = encodeAsUtc('1970-01-01');

/** Returns whether name is an IANA time zone identifier or an alias of one. */
export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

/** Returns the time zones of all countries, sorted, without aliases and fixed offsets. */
export function listTimeZones(): string[] {
  const names = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  return [...new Set(names)].sort();
}

/** Returns the UTC offset of timeZone at instant, positive east of Greenwich. */
export function getUtcOffsetSeconds(instant: Instant, timeZone: string): number {
  const zone = moment.tz.zone(timeZone);
  if (zone === null) {
    throw new RangeError(`timeZone must be an IANA identifier, received "${timeZone}"`);
  }
  if (instant < BACKZONE_END) {
    const period = BACKZONE_PERIODS[zone.name]?.find(({ end }) => instant < end);
    if (period !== undefined) {
      return period.offsetSeconds;
    }
  }
  const minutesWest = zone.utcOffset(instant);
  // Unlike negation, subtraction never returns -0.
  return 0 - Math.round(minutesWest * 60);
}

/** Returns the date and time in timeZone at instant. Seconds are truncated. */
export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  return decodeFromUtc(instant + getUtcOffsetSeconds(instant, timeZone) * MS_PER_SECOND);
}

/** Returns the instant at which a clock with the fixed offsetSeconds reads date and time. */
export function toInstantAtOffset(
  date: CivilDate,
  time: ClockTime,
  offsetSeconds: number,
): Instant {
  return encodeAsUtc(date, time) - offsetSeconds * MS_PER_SECOND;
}

/**
 * Returns the offsets of timeZone about one day before and after date and time. They differ only
 * near an offset transition.
 */
export function getSurroundingOffsets(
  date: CivilDate,
  time: ClockTime,
  timeZone: string,
): SurroundingOffsets {
  const approximateInstant = encodeAsUtc(date, time);
  return {
    offsetBeforeSeconds: getUtcOffsetSeconds(approximateInstant - MS_PER_DAY, timeZone),
    offsetAfterSeconds: getUtcOffsetSeconds(approximateInstant + MS_PER_DAY, timeZone),
  };
}

/**
 * Returns the instants at which clocks in timeZone read localDateTime ('YYYY-MM-DDTHH:mm'), in
 * ascending order: none if an offset transition skips it, two if one repeats it.
 */
export function resolveLocalDateTime(localDateTime: string, timeZone: string): Instant[] {
  const date = localDateTime.slice(0, 10);
  const time = localDateTime.slice(11);
  if (Number.isNaN(encodeAsUtc(date, time))) {
    throw new RangeError(`localDateTime must be YYYY-MM-DDTHH:mm, received "${localDateTime}"`);
  }
  const { offsetBeforeSeconds, offsetAfterSeconds } = getSurroundingOffsets(date, time, timeZone);
  return [...new Set([offsetBeforeSeconds, offsetAfterSeconds])].flatMap((offsetSeconds) => {
    const instant = toInstantAtOffset(date, time, offsetSeconds);
    return getUtcOffsetSeconds(instant, timeZone) === offsetSeconds ? [instant] : [];
  });
}

/**
 * Returns the instant of date and time in timeZone. A repeated time resolves to its first
 * occurrence; a skipped time moves forward by the length of the gap.
 */
export function toInstant(date: CivilDate, time: ClockTime, timeZone: string): Instant {
  const [firstInstant] = resolveLocalDateTime(`${date}T${time}`, timeZone);
  if (firstInstant !== undefined) {
    return firstInstant;
  }
  const { offsetBeforeSeconds } = getSurroundingOffsets(date, time, timeZone);
  return toInstantAtOffset(date, time, offsetBeforeSeconds);
}

/** Returns the interval from the midnight that starts date in timeZone to the next midnight. */
export function getDateInterval(date: CivilDate, timeZone: string): Interval {
  return {
    start: toInstant(date, '00:00', timeZone),
    end: toInstant(addDays(date, 1), '00:00', timeZone),
  };
}
