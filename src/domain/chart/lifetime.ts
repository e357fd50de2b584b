import type { Instant, Interval } from '../time/instant';
import { MS_PER_YEAR } from './dasha';

const LIFETIME_YEARS = 100;
const MONTHS_PER_YEAR = 12;
const DASHA_DAYS_PER_MONTH = 30;

interface DashaLength {
  years: number;
  months: number;
  days: number;
}

/** Returns the completed years of 365.25 days at instant. Negative before birthInstant. */
export function computeAge(birthInstant: Instant, instant: Instant): number {
  return Math.floor((instant - birthInstant) / MS_PER_YEAR);
}

/** Returns the 100 years from birthInstant, extended to a year after now for a greater age. */
export function getLifetime(birthInstant: Instant, now: Instant): Interval {
  const end = Math.max(birthInstant + LIFETIME_YEARS * MS_PER_YEAR, now + MS_PER_YEAR);
  return { start: birthInstant, end };
}

/**
 * Returns the length of interval in the units of Dasha tables: a month is 1/12 and a day is 1/360
 * of a 365.25-day year. Every Antardasha is a whole number of these days.
 */
export function computeDashaLength({ start, end }: Interval): DashaLength {
  const dayCount = Math.round(
    ((end - start) / MS_PER_YEAR) * MONTHS_PER_YEAR * DASHA_DAYS_PER_MONTH,
  );
  const monthCount = Math.floor(dayCount / DASHA_DAYS_PER_MONTH);
  return {
    years: Math.floor(monthCount / MONTHS_PER_YEAR),
    months: monthCount % MONTHS_PER_YEAR,
    days: dayCount % DASHA_DAYS_PER_MONTH,
  };
}
