import { toRadians } from '../astronomy/angle';
import type { NatalContext } from '../chart/natal-context';
import type { CivilDate } from '../time/civil-date';
import type { Instant, Interval } from '../time/instant';
import { toInstant } from '../time/time-zone';
import {
  type Chandrabala,
  computeMoonFactors,
  findChandrashtama,
  getChandrabala,
  getTarabala,
  rateMoonFactors,
  type Tarabala,
} from './moon-factors';
import { computeMoonElongation } from './moon-phase';
import { listPanchangaElements, type Panchanga, type PanchangaElement } from './panchanga';
import type { Signal } from './score';

/** The panchanga and the personal Moon factors of an interval. Every list is in time order. */
export interface Almanac extends Record<keyof Panchanga, PanchangaElement[]> {
  /** At the start of the interval, in degrees [0, 360). */
  moonElongation: number;
  /** Empty when the birth time is unknown. */
  tarabala: (Tarabala & { end: Instant })[];
  /** Empty when the natal Moon sign is uncertain. */
  chandrabala: (Chandrabala & { end: Instant })[];
  chandrashtama: Interval | null;
}

export function computeAlmanac(interval: Interval, natal: NatalContext): Almanac {
  const { moonNakshatra, moonSign } = natal;
  const elements = listPanchangaElements(interval);
  return {
    ...elements,
    moonElongation: computeMoonElongation(interval.start),
    tarabala:
      moonNakshatra === null
        ? []
        : elements.nakshatra.map(({ ordinal, end }) => ({
            ...getTarabala(ordinal, moonNakshatra),
            end,
          })),
    chandrabala:
      moonSign === null
        ? []
        : elements.moonSign.map(({ ordinal, end }) => ({
            ...getChandrabala(ordinal, moonSign),
            end,
          })),
    chandrashtama: findChandrashtama(interval, natal),
  };
}

/** Keeps the entries of almanac in force at instant, and a Chandrashtama that has not ended. */
export function narrowAlmanac(almanac: Almanac, instant: Instant): Almanac {
  function selectActiveEntries<Entry extends { end: Instant }>(entries: Entry[]): Entry[] {
    return entries.filter(({ end }) => end > instant).slice(0, 1);
  }

  const { chandrashtama } = almanac;
  return {
    tithi: selectActiveEntries(almanac.tithi),
    nakshatra: selectActiveEntries(almanac.nakshatra),
    yoga: selectActiveEntries(almanac.yoga),
    karana: selectActiveEntries(almanac.karana),
    moonSign: selectActiveEntries(almanac.moonSign),
    moonElongation: computeMoonElongation(instant),
    tarabala: selectActiveEntries(almanac.tarabala),
    chandrabala: selectActiveEntries(almanac.chandrabala),
    chandrashtama: chandrashtama && chandrashtama.end > instant ? chandrashtama : null,
  };
}

/** Returns the illuminated fraction of the Moon's disc, in [0, 1], for elongation in degrees. */
export function computeIlluminatedFraction(elongation: number): number {
  return (1 - Math.cos(toRadians(elongation))) / 2;
}

/** Returns the rating of the Moon factors at local noon of date, or null when both are omitted. */
export function rateDate(date: CivilDate, timeZone: string, natal: NatalContext): Signal | null {
  return rateMoonFactors(computeMoonFactors(toInstant(date, '12:00', timeZone), natal));
}
