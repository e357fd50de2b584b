import { getCyclicItem } from '../array';
import { normalizeDegrees } from '../astronomy/angle';
import { computeSiderealLongitude } from '../astronomy/ephemeris';
import type { Instant, Interval } from '../time/instant';
import {
  type AngleDivision,
  type ArcTransit,
  findArcTransit,
  listArcTransits,
} from './angle-division';
import { MOON_ELONGATION } from './moon-phase';

export type PanchangaElement = ArcTransit;

export interface Panchanga {
  tithi: PanchangaElement;
  nakshatra: PanchangaElement;
  yoga: PanchangaElement;
  karana: PanchangaElement;
  moonSign: PanchangaElement;
}

/** The waxing (shukla) or waning (krishna) half of the lunar month. */
type Paksha = 'shukla' | 'krishna';

const MOVABLE_KARANAS = [
  'bava',
  'balava',
  'kaulava',
  'taitila',
  'gara',
  'vanija',
  'vishti',
] as const;

type FixedKaranaName = 'kimstughna' | 'shakuni' | 'chatushpada' | 'naga';

type KaranaName = (typeof MOVABLE_KARANAS)[number] | FixedKaranaName;

const FIXED_KARANAS_BY_ORDINAL: Record<number, FixedKaranaName> = {
  1: 'kimstughna',
  58: 'shakuni',
  59: 'chatushpada',
  60: 'naga',
};

const TITHIS_PER_PAKSHA = 15;

const MOON_LONGITUDE = { computeAngle: computeSiderealMoonLongitude, meanPeriodDays: 27.32 };
const LONGITUDE_SUM = { computeAngle: computeLongitudeSum, meanPeriodDays: 25.42 };

export const PANCHANGA_DIVISIONS: Record<keyof Panchanga, AngleDivision> = {
  tithi: { ...MOON_ELONGATION, arcCount: 30 },
  nakshatra: { ...MOON_LONGITUDE, arcCount: 27 },
  yoga: { ...LONGITUDE_SUM, arcCount: 27 },
  karana: { ...MOON_ELONGATION, arcCount: 60 },
  moonSign: { ...MOON_LONGITUDE, arcCount: 12 },
};

/** Returns the elements in force at instant, each with its 1-based ordinal and its end. */
export function computePanchanga(instant: Instant): Panchanga {
  return mapDivisions((division) => findArcTransit(division, instant));
}

/** Returns every element in force during interval, in time order. */
export function listPanchangaElements(
  interval: Interval,
): Record<keyof Panchanga, PanchangaElement[]> {
  return mapDivisions((division) => listArcTransits(division, interval));
}

/** Returns the paksha of tithi, an ordinal from 1 to 30. */
export function getPaksha(tithi: number): Paksha {
  return tithi <= TITHIS_PER_PAKSHA ? 'shukla' : 'krishna';
}

/** Returns the name of karanaOrdinal, 1 to 60. The movable karanas repeat from 2 to 57. */
export function getKaranaName(karanaOrdinal: number): KaranaName {
  return (
    FIXED_KARANAS_BY_ORDINAL[karanaOrdinal] ?? getCyclicItem(MOVABLE_KARANAS, karanaOrdinal - 2)
  );
}

function mapDivisions<Result>(
  transform: (division: AngleDivision) => Result,
): Record<keyof Panchanga, Result> {
  return {
    tithi: transform(PANCHANGA_DIVISIONS.tithi),
    nakshatra: transform(PANCHANGA_DIVISIONS.nakshatra),
    yoga: transform(PANCHANGA_DIVISIONS.yoga),
    karana: transform(PANCHANGA_DIVISIONS.karana),
    moonSign: transform(PANCHANGA_DIVISIONS.moonSign),
  };
}

function computeSiderealMoonLongitude(instant: Instant): number {
  return computeSiderealLongitude('moon', instant);
}

function computeLongitudeSum(instant: Instant): number {
  return normalizeDegrees(
    computeSiderealMoonLongitude(instant) + computeSiderealLongitude('sun', instant),
  );
}
