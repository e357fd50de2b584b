import moment from 'moment-timezone';

import type { City, Coordinates } from '../domain/location';
import { type CivilDate, countDaysBetween, encodeAsUtc } from '../domain/time/civil-date';
import { MS_PER_SECOND } from '../domain/time/instant';
import { t } from './i18n';

const DATE_PATTERNS = {
  /** Thursday, 14 January */
  weekdayLong: 'dddd, D MMMM',
  /** Thu 14 Jan */
  weekdayShort: 'ddd D MMM',
  /** 14 January 2027 */
  long: 'D MMMM YYYY',
  /** 14 Jan 2027 */
  short: 'D MMM YYYY',
  dayAndMonth: 'D MMMM',
  dayAndMonthShort: 'D MMM',
  monthAndYear: 'MMMM YYYY',
  monthAndYearShort: 'MMM YYYY',
  weekdayName: 'dddd',
  weekdayNameShort: 'ddd',
  monthNameShort: 'MMM',
  dayOfMonth: 'D',
  year: 'YYYY',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

const RELATIVE_DAY_NAMES: Record<number, string | undefined> = {
  [-1]: t('common.yesterday'),
  0: t('common.today'),
  1: t('common.tomorrow'),
};

export function formatCivilDate(date: CivilDate, style: DateStyle): string {
  return moment.utc(encodeAsUtc(date)).format(DATE_PATTERNS[style]);
}

/** Returns 'Yesterday', 'Today' or 'Tomorrow', or else date in the given style. */
export function formatRelativeDate(date: CivilDate, today: CivilDate, style: DateStyle): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatCivilDate(date, style);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function splitSeconds(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** Returns '42:30', or '1:02:05' from one hour up. The last second reads '00:00'. */
export function formatCountdown(remainingMs: number): string {
  const { hours, minutes, seconds } = splitSeconds(
    Math.max(0, Math.floor(remainingMs / MS_PER_SECOND)),
  );
  const minutesAndSeconds = `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Returns '45 min', '2 hr' or '1 hr 30 min'. */
export function formatDuration(durationMinutes: number): string {
  const { hours, minutes } = splitSeconds(durationMinutes * 60);
  const hoursText = t('common.hours', { count: hours });
  const minutesText = t('common.minutes', { count: minutes });
  if (hours === 0) {
    return minutesText;
  }
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

/** Returns 'UTC+5:30', 'UTC−8:00' or 'UTC+5:53:20'. */
export function formatUtcOffset(utcOffsetSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(Math.abs(utcOffsetSeconds));
  const text = `UTC${utcOffsetSeconds < 0 ? '−' : '+'}${hours}:${padTwoDigits(minutes)}`;
  return seconds === 0 ? text : `${text}:${padTwoDigits(seconds)}`;
}

/** Returns '+15' or '−10'. */
export function formatPoints(points: number): string {
  return `${points < 0 ? '−' : '+'}${Math.abs(points)}`;
}

/** Returns '1st', '2nd', '11th'. */
export function formatOrdinal(value: number): string {
  return moment.localeData().ordinal(value);
}

/** Returns 'Maharashtra, India', or '' for manually entered coordinates. */
export function formatCityRegion({ name, region, country }: City): string {
  return [region, country].filter((part) => part && part !== name).join(', ');
}

/** Returns 'Pune, Maharashtra, India'. */
export function formatCity(city: City): string {
  return [city.name, formatCityRegion(city)].filter(Boolean).join(', ');
}

/** Returns '18.52° N, 73.86° E'. */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  const latitudeText = `${Math.abs(latitude).toFixed(2)}° ${latitude < 0 ? 'S' : 'N'}`;
  const longitudeText = `${Math.abs(longitude).toFixed(2)}° ${longitude < 0 ? 'W' : 'E'}`;
  return `${latitudeText}, ${longitudeText}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns 'Moon or Mars'. */
export function joinAlternatives(alternatives: readonly string[]): string {
  return alternatives.join(t('common.alternativeSeparator'));
}

/** Returns 'America/New York'. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}
