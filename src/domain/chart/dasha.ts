import { getCyclicItem, getItem } from '../array';
import type { Planet } from '../astronomy/planet';
import { containsInstant, type Instant, type Interval, MS_PER_DAY } from '../time/instant';
import { getNakshatra, getNakshatraFraction } from './zodiac';

export interface DashaPeriod extends Interval {
  lord: Planet;
}

export interface Mahadasha extends DashaPeriod {
  antardashas: DashaPeriod[];
}

export interface ActiveDasha {
  mahadasha: Mahadasha;
  antardasha: DashaPeriod;
}

/** The Vimshottari order. Repeated three times, it gives the lords of the 27 nakshatras. */
const DASHA_LORDS: readonly Planet[] = [
  'ketu',
  'venus',
  'sun',
  'moon',
  'mars',
  'rahu',
  'jupiter',
  'saturn',
  'mercury',
];

export const MAHADASHA_YEARS: Record<Planet, number> = {
  ketu: 7,
  venus: 20,
  sun: 6,
  moon: 10,
  mars: 7,
  rahu: 18,
  jupiter: 16,
  saturn: 19,
  mercury: 17,
};

const CYCLE_YEARS = 120;
/** A multiple of CYCLE_YEARS, so every period lasts a whole number of milliseconds. */
export const MS_PER_YEAR = 365.25 * MS_PER_DAY;
const MS_PER_CYCLE = CYCLE_YEARS * MS_PER_YEAR;

/** Returns the nine lords in Vimshottari order, starting with firstLord. */
export function listDashaLordsFrom(firstLord: Planet): Planet[] {
  const firstIndex = DASHA_LORDS.indexOf(firstLord);
  return [...DASHA_LORDS.slice(firstIndex), ...DASHA_LORDS.slice(0, firstIndex)];
}

/** Divides period among the nine lords in proportion to their years, starting with its own lord. */
function subdividePeriod(period: DashaPeriod): DashaPeriod[] {
  const durationMs = period.end - period.start;
  const subperiods: DashaPeriod[] = [];
  let start = period.start;
  for (const lord of listDashaLordsFrom(period.lord)) {
    const end = start + (durationMs * MAHADASHA_YEARS[lord]) / CYCLE_YEARS;
    subperiods.push({ lord, start, end });
    start = end;
  }
  return subperiods;
}

function createCycle(firstLord: Planet, start: Instant): Mahadasha[] {
  const periods = subdividePeriod({ lord: firstLord, start, end: start + MS_PER_CYCLE });
  return periods.map((period) => ({ ...period, antardashas: subdividePeriod(period) }));
}

/**
 * Returns the nine Mahadashas of the cycle that contains birthInstant. The first one starts before
 * birth, by the fraction of its nakshatra that the Moon has already crossed.
 */
export function computeMahadashas(birthInstant: Instant, moonLongitude: number): Mahadasha[] {
  const firstLord = getCyclicItem(DASHA_LORDS, getNakshatra(moonLongitude) - 1);
  const elapsedYears = getNakshatraFraction(moonLongitude) * MAHADASHA_YEARS[firstLord];
  return createCycle(firstLord, birthInstant - Math.floor(elapsedYears * MS_PER_YEAR));
}

/**
 * Returns mahadashas shifted by whole 120-year cycles so that they contain instant, or the same
 * array if they already do.
 */
export function getCycleAt(mahadashas: Mahadasha[], instant: Instant): Mahadasha[] {
  const { lord, start } = getItem(mahadashas, 0);
  const cycleIndex = Math.floor((instant - start) / MS_PER_CYCLE);
  return cycleIndex === 0 ? mahadashas : createCycle(lord, start + cycleIndex * MS_PER_CYCLE);
}

function getPeriodAt<Period extends Interval>(periods: Period[], instant: Instant): Period {
  const index = periods.findIndex((period) => containsInstant(period, instant));
  return getItem(periods, index);
}

/** Returns the periods that contain instant, taken from getCycleAt(mahadashas, instant). */
export function findActiveDasha(mahadashas: Mahadasha[], instant: Instant): ActiveDasha {
  const mahadasha = getPeriodAt(getCycleAt(mahadashas, instant), instant);
  return { mahadasha, antardasha: getPeriodAt(mahadasha.antardashas, instant) };
}
