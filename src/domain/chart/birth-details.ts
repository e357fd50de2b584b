import { computeDistanceKilometers } from '../distance';
import type { City, Coordinates } from '../location';
import { type CivilDate, type ClockTime, encodeAsUtc } from '../time/civil-date';
import { type Instant, MS_PER_SECOND } from '../time/instant';
import {
  getSurroundingOffsets,
  getUtcOffsetSeconds,
  resolveLocalDateTime,
  toInstant,
  toInstantAtOffset,
} from '../time/time-zone';

export interface BirthDetails {
  date: CivilDate;
  /** null when the birth time is unknown. */
  time: ClockTime | null;
  city: City;
  /** Overrides the offset of city.timeZone, or selects one occurrence of a repeated time. */
  utcOffsetSeconds: number | null;
}

type BirthResolution =
  | { kind: 'resolved'; instant: Instant; utcOffsetSeconds: number }
  /** utcOffsetsSeconds is in order of occurrence. */
  | { kind: 'repeated'; utcOffsetsSeconds: number[] }
  | { kind: 'skipped'; offsetBeforeSeconds: number; offsetAfterSeconds: number };

/** A municipal time that tzdata omits, although birth records of its period may use it. */
interface HistoricOffset {
  name: 'bombayTime' | 'calcuttaTime';
  utcOffsetSeconds: number;
}

interface HistoricOffsetRule {
  offset: HistoricOffset;
  center: Coordinates;
  lastDate: CivilDate;
}

const DEFAULT_BIRTH_TIME: ClockTime = '12:00';

/** Includes the suburbs, which the city database lists as separate cities. */
const HISTORIC_OFFSET_RADIUS_KILOMETERS = 50;

const HISTORIC_OFFSET_RULES: HistoricOffsetRule[] = [
  {
    offset: { name: 'bombayTime', utcOffsetSeconds: 4 * 3600 + 51 * 60 },
    center: { latitude: 19.07, longitude: 72.88 },
    lastDate: '1955-12-31',
  },
  {
    offset: { name: 'calcuttaTime', utcOffsetSeconds: 5 * 3600 + 53 * 60 + 20 },
    center: { latitude: 22.56, longitude: 88.36 },
    lastDate: '1948-12-31',
  },
];

/**
 * Returns the instant of birth, using local noon for an unknown time. Without utcOffsetSeconds, a
 * repeated or skipped time resolves as in toInstant.
 */
export function getBirthInstant(birth: BirthDetails): Instant {
  const time = birth.time ?? DEFAULT_BIRTH_TIME;
  return birth.utcOffsetSeconds === null
    ? toInstant(birth.date, time, birth.city.timeZone)
    : toInstantAtOffset(birth.date, time, birth.utcOffsetSeconds);
}

/** Returns the UTC offset that getBirthInstant applies to the date and time of birth. */
export function getBirthOffsetSeconds(birth: BirthDetails): number {
  const instantAtZeroOffset = encodeAsUtc(birth.date, birth.time ?? DEFAULT_BIRTH_TIME);
  return (instantAtZeroOffset - getBirthInstant(birth)) / MS_PER_SECOND;
}

/** Resolves birth to one instant, or reports that its time is repeated or skipped. */
export function resolveBirth(birth: BirthDetails): BirthResolution {
  const { date, time, city } = birth;
  if (time !== null && birth.utcOffsetSeconds === null) {
    const instants = resolveLocalDateTime(`${date}T${time}`, city.timeZone);
    if (instants.length === 0) {
      return { kind: 'skipped', ...getSurroundingOffsets(date, time, city.timeZone) };
    }
    if (instants.length > 1) {
      return {
        kind: 'repeated',
        utcOffsetsSeconds: instants.map((instant) => getUtcOffsetSeconds(instant, city.timeZone)),
      };
    }
  }
  return {
    kind: 'resolved',
    instant: getBirthInstant(birth),
    utcOffsetSeconds: getBirthOffsetSeconds(birth),
  };
}

/** Returns the municipal times in use at the date and city of birth. None applies by default. */
export function listHistoricOffsets(birth: BirthDetails): HistoricOffset[] {
  return HISTORIC_OFFSET_RULES.filter(
    ({ center, lastDate }) =>
      birth.date <= lastDate &&
      computeDistanceKilometers(birth.city, center) <= HISTORIC_OFFSET_RADIUS_KILOMETERS,
  ).map(({ offset }) => offset);
}
