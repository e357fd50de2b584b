import type { Instant, Interval } from '../time/instant';

export interface SunEvents {
  sunrise: Instant;
  sunset: Instant;
  nextSunrise: Instant;
}

/** The least common multiple of the 12 horas, 8 choghadiyas and 15 muhurtas of a half day. */
const UNITS_PER_HALF_DAY = 120;

/**
 * Divides the daytime and the night into partsPerHalfDay equal parts each, and returns the part at
 * index, counted from 0 at sunrise. All divisions use one integer grid, so their shared boundaries
 * are equal to the millisecond.
 */
export function getDayPart(sunEvents: SunEvents, partsPerHalfDay: number, index: number): Interval {
  const unitsPerPart = UNITS_PER_HALF_DAY / partsPerHalfDay;
  return {
    start: getGridInstant(sunEvents, index * unitsPerPart),
    end: getGridInstant(sunEvents, (index + 1) * unitsPerPart),
  };
}

function getGridInstant({ sunrise, sunset, nextSunrise }: SunEvents, unitIndex: number): Instant {
  const unitsAfterSunset = unitIndex - UNITS_PER_HALF_DAY;
  const halfDayMs = unitsAfterSunset < 0 ? sunset - sunrise : nextSunrise - sunset;
  return sunset + Math.round((halfDayMs * unitsAfterSunset) / UNITS_PER_HALF_DAY);
}
