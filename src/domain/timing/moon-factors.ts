import { getItem } from '../array';
import { computeSiderealLongitude } from '../astronomy/ephemeris';
import type { NatalContext } from '../chart/natal-context';
import { getHouse, getNakshatra, getSign, NAKSHATRA_COUNT } from '../chart/zodiac';
import { type Instant, type Interval, MS_PER_DAY } from '../time/instant';
import { listArcTransits } from './angle-division';
import { PANCHANGA_DIVISIONS } from './panchanga';
import type { Quality } from './quality';
import type { Signal } from './score';

export interface Tarabala {
  /** 1 (Janma) to 9 (Parama Mitra). */
  tara: number;
  quality: Quality;
}

export interface Chandrabala {
  /** The house of the transit Moon from the natal Moon, 1 to 12. */
  house: number;
  quality: Quality;
}

/** A factor is null when an unknown birth time leaves its natal value uncertain. */
export interface MoonFactors {
  tarabala: Tarabala | null;
  chandrabala: Chandrabala | null;
}

/** Ordinals that are in neither list are neutral. */
interface QualityTable {
  good: readonly number[];
  bad: readonly number[];
}

const TARA_COUNT = 9;
const CHANDRASHTAMA_HOUSE = 8;

const TARA_QUALITIES: QualityTable = { good: [2, 4, 6, 8, 9], bad: [3, 5, 7] };
const HOUSE_QUALITIES: QualityTable = { good: [1, 3, 6, 7, 10, 11], bad: [4, 8, 12] };

/** Upper bound of the duration of the Moon's transit of one sign. */
const MAXIMUM_SIGN_TRANSIT_MS = 3 * MS_PER_DAY;

export function computeMoonFactors(
  instant: Instant,
  { moonNakshatra, moonSign }: NatalContext,
): MoonFactors {
  const longitude = computeSiderealLongitude('moon', instant);
  return {
    tarabala: moonNakshatra === null ? null : getTarabala(getNakshatra(longitude), moonNakshatra),
    chandrabala: moonSign === null ? null : getChandrabala(getSign(longitude), moonSign),
  };
}

/** Returns how many of the two factors have quality. */
export function countMoonFactors({ tarabala, chandrabala }: MoonFactors, quality: Quality): number {
  return Number(tarabala?.quality === quality) + Number(chandrabala?.quality === quality);
}

/** Returns the day rating of moonFactors, or null when both factors are omitted. */
export function rateMoonFactors(moonFactors: MoonFactors): Signal | null {
  const { tarabala, chandrabala } = moonFactors;
  if (tarabala === null && chandrabala === null) {
    return null;
  }
  const netCount = countMoonFactors(moonFactors, 'good') - countMoonFactors(moonFactors, 'bad');
  if (netCount < 0 || chandrabala?.house === CHANDRASHTAMA_HOUSE) {
    return 'care';
  }
  return netCount > 0 ? 'supportive' : 'neutral';
}

/** Returns the Moon's first transit of the 8th house that overlaps interval, unclipped. */
export function findChandrashtama(interval: Interval, { moonSign }: NatalContext): Interval | null {
  if (moonSign === null) {
    return null;
  }
  // The earlier start includes the preceding transit, whose end is the start of the result.
  const searchInterval = { start: interval.start - MAXIMUM_SIGN_TRANSIT_MS, end: interval.end };
  const transits = listArcTransits(PANCHANGA_DIVISIONS.moonSign, searchInterval);
  const index = transits.findIndex(
    ({ ordinal, end }) =>
      end > interval.start && getHouse(ordinal, moonSign) === CHANDRASHTAMA_HOUSE,
  );
  if (index === -1) {
    return null;
  }
  return { start: getItem(transits, index - 1).end, end: getItem(transits, index).end };
}

export function getTarabala(transitNakshatra: number, natalNakshatra: number): Tarabala {
  const tara = ((transitNakshatra - natalNakshatra + NAKSHATRA_COUNT) % TARA_COUNT) + 1;
  return { tara, quality: getQuality(TARA_QUALITIES, tara) };
}

export function getChandrabala(transitSign: number, natalSign: number): Chandrabala {
  const house = getHouse(transitSign, natalSign);
  return { house, quality: getQuality(HOUSE_QUALITIES, house) };
}

function getQuality({ good, bad }: QualityTable, ordinal: number): Quality {
  if (good.includes(ordinal)) {
    return 'good';
  }
  return bad.includes(ordinal) ? 'bad' : 'neutral';
}
