import { deltaT } from 'astronomia/deltat';

import { type Instant, MS_PER_DAY, MS_PER_SECOND } from '../time/instant';

export const DAYS_PER_CENTURY = 36_525;

const UNIX_EPOCH_JULIAN_DAY = 2_440_587.5;
const J2000_JULIAN_DAY = 2_451_545;
const MS_PER_GREGORIAN_YEAR = 365.2425 * MS_PER_DAY;
const FIRST_FORECAST_YEAR = 2023;

/**
 * Returns delta-T (TT - UT) at instant, in seconds: observed values before FIRST_FORECAST_YEAR,
 * then a quadratic fitted to the forecast of Swiss Ephemeris 2.10.
 */
export function computeDeltaTSeconds(instant: Instant): number {
  const decimalYear = 1970 + instant / MS_PER_GREGORIAN_YEAR;
  if (decimalYear < FIRST_FORECAST_YEAR) {
    return deltaT(decimalYear);
  }
  const forecastYears = decimalYear - FIRST_FORECAST_YEAR;
  return 69.2 + 0.1 * forecastYears + 0.0028 * forecastYears ** 2;
}

/** Returns the Julian day of instant in Universal Time (UT). UTC is taken as UT1. */
export function toJulianDay(instant: Instant): number {
  return UNIX_EPOCH_JULIAN_DAY + instant / MS_PER_DAY;
}

/**
 * Returns the Julian centuries of Terrestrial Time (TT) from J2000 to instant.
 * Every parameter named centuries in this directory takes this value.
 */
export function toJulianCenturies(instant: Instant): number {
  const julianEphemerisDay = toJulianDay(instant + computeDeltaTSeconds(instant) * MS_PER_SECOND);
  return (julianEphemerisDay - J2000_JULIAN_DAY) / DAYS_PER_CENTURY;
}
