import type { NatalContext } from '../chart/natal-context';
import type { CivilDate } from '../time/civil-date';
import { type Instant, type Interval, MS_PER_HOUR } from '../time/instant';
import { toInstant } from '../time/time-zone';
import {
  type Chandrabala,
  computeMoonFactors,
  findChandrashtama,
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

/** A Moon factor is evaluated this long before its nakshatra or sign ends, clear of the boundary. */
const SAMPLE_OFFSET_MS = MS_PER_HOUR;

export function computeAlmanac(interval: Interval, natal: NatalContext): Almanac {
  const elements = listPanchangaElements(interval);
  return {
    ...elements,
    moonElongation: computeMoonElongation(interval.start),
    tarabala: elements.nakshatra.flatMap(({ end }) => {
      const { tarabala } = computeMoonFactors(end - SAMPLE_OFFSET_MS, natal);
      return tarabala ? { ...tarabala, end } : [];
    }),
    chandrabala: elements.moonSign.flatMap(({ end }) => {
      const { chandrabala } = computeMoonFactors(end - SAMPLE_OFFSET_MS, natal);
      return chandrabala ? { ...chandrabala, end } : [];
    }),
    chandrashtama: findChandrashtama(interval, natal),
  };
}

/** Keeps the entries of almanac in force at instant, and a Chandrashtama that has not ended. */
export function narrowAlmanac(almanac: Almanac, instant: Instant): Almanac {
  function selectActive<Entry extends { end: Instant }>(entries: Entry[]): Entry[] {
    return entries.filter(({ end }) => end > instant).slice(0, 1);
  }

  const { chandrashtama } = almanac;
  return {
    tithi: selectActive(almanac.tithi),
    nakshatra: selectActive(almanac.nakshatra),
    yoga: selectActive(almanac.yoga),
    karana: selectActive(almanac.karana),
    moonSign: selectActive(almanac.moonSign),
    moonElongation: computeMoonElongation(instant),
    tarabala: selectActive(almanac.tarabala),
    chandrabala: selectActive(almanac.chandrabala),
    chandrashtama: chandrashtama && chandrashtama.end > instant ? chandrashtama : null,
  };
}

/** Returns the lit part of the Moon's disc, in [0, 1], for elongation in degrees. */
export function computeIlluminatedFraction(elongation: number): number {
  return (1 - Math.cos((elongation * Math.PI) / 180)) / 2;
}

/** Returns the rating of the Moon factors at local noon of date, or null when both are omitted. */
export function rateDate(date: CivilDate, timeZone: string, natal: NatalContext): Signal | null {
  return rateMoonFactors(computeMoonFactors(toInstant(date, '12:00', timeZone), natal));
}
