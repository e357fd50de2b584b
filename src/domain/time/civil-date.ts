import { createRange } from '../array';
import { type Instant, MS_PER_DAY } from './instant';

/** A Gregorian calendar date, 'YYYY-MM-DD'. String order is chronological order. */
export type CivilDate = string;

/** A Gregorian calendar month, 'YYYY-MM'. String order is chronological order. */
export type CivilMonth = string;

/** A 24-hour clock reading, 'HH:mm'. */
export type ClockTime = string;

export interface LocalDateTime {
  date: CivilDate;
  time: ClockTime;
}

export const MINIMUM_DATE: CivilDate = '1900-01-01';
export const MAXIMUM_DATE: CivilDate = '2100-12-31';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const DAYS_PER_WEEK = 7;

/** Returns the instant at which a UTC clock reads date and time. */
export function encodeAsUtc(date: CivilDate, time: ClockTime = '00:00'): Instant {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Returns the date and time that a UTC clock reads at instant. Seconds are truncated. */
export function decodeFromUtc(instant: Instant): LocalDateTime {
  const isoString = new Date(instant).toISOString();
  return { date: isoString.slice(0, 10), time: isoString.slice(11, 16) };
}

/** Returns whether text has the form 'YYYY-MM-DD' and names an existing date. */
export function isCivilDate(text: string): boolean {
  const instant = encodeAsUtc(text);
  // The round trip rejects dates such as 02-30, which Date.parse moves into the next month.
  return DATE_PATTERN.test(text) && !Number.isNaN(instant) && decodeFromUtc(instant).date === text;
}

/** Returns whether text is a time from '00:00' to '23:59'. */
export function isClockTime(text: string): boolean {
  return CLOCK_TIME_PATTERN.test(text);
}

export function isSupportedDate(date: CivilDate): boolean {
  return MINIMUM_DATE <= date && date <= MAXIMUM_DATE;
}

export function clampToSupportedDates(date: CivilDate): CivilDate {
  if (date < MINIMUM_DATE) {
    return MINIMUM_DATE;
  }
  return date > MAXIMUM_DATE ? MAXIMUM_DATE : date;
}

/** Returns the number of days from fromDate to toDate, negative when toDate is earlier. */
export function countDaysBetween(fromDate: CivilDate, toDate: CivilDate): number {
  return (encodeAsUtc(toDate) - encodeAsUtc(fromDate)) / MS_PER_DAY;
}

export function addDays(date: CivilDate, dayCount: number): CivilDate {
  return decodeFromUtc(encodeAsUtc(date) + dayCount * MS_PER_DAY).date;
}

/** Returns the weekday of date, from 0 (Sunday) to 6 (Saturday). */
export function getWeekday(date: CivilDate): number {
  return new Date(encodeAsUtc(date)).getUTCDay();
}

/** Returns the dates of the week that contains date, from Monday to Sunday. */
export function listWeekDates(date: CivilDate): CivilDate[] {
  const daysSinceMonday = (getWeekday(date) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return createRange(DAYS_PER_WEEK).map((index) => addDays(date, index - daysSinceMonday));
}

export function getMonth(date: CivilDate): CivilMonth {
  return date.slice(0, 7);
}

export function addMonths(month: CivilMonth, monthCount: number): CivilMonth {
  const monthStart = new Date(encodeAsUtc(`${month}-01`));
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthCount);
  return getMonth(decodeFromUtc(monthStart.getTime()).date);
}

export function listMonthDates(month: CivilMonth): CivilDate[] {
  const firstDate = `${month}-01`;
  const dayCount = countDaysBetween(firstDate, `${addMonths(month, 1)}-01`);
  return createRange(dayCount).map((index) => addDays(firstDate, index));
}
