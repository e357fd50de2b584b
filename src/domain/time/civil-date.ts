import { type Instant, MS_PER_DAY } from './instant';

/** A Gregorian calendar date, 'YYYY-MM-DD'. String order is chronological order. */
export type CivilDate = string;

/** A 24-hour clock reading, 'HH:mm'. */
export type ClockTime = string;

export interface LocalDateTime {
  date: CivilDate;
  time: ClockTime;
}

export const MINIMUM_DATE: CivilDate = '1900-01-01';
export const MAXIMUM_DATE: CivilDate = '2100-12-31';

/** Returns the instant at which a UTC clock reads date and time. */
export function encodeAsUtc(date: CivilDate, time: ClockTime = '00:00'): Instant {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Returns the date and time that a UTC clock reads at instant. Seconds are truncated. */
export function decodeFromUtc(instant: Instant): LocalDateTime {
  const isoString = new Date(instant).toISOString();
  return { date: isoString.slice(0, 10), time: isoString.slice(11, 16) };
}

export function addDays(date: CivilDate, dayCount: number): CivilDate {
  return decodeFromUtc(encodeAsUtc(date) + dayCount * MS_PER_DAY).date;
}

/** Returns the weekday of date, from 0 (Sunday) to 6 (Saturday). */
export function getWeekday(date: CivilDate): number {
  return new Date(encodeAsUtc(date)).getUTCDay();
}
