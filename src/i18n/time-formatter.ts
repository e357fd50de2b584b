import { type CivilDate, type ClockTime, countDaysBetween } from '../domain/time/civil-date';
import { type Instant, type Interval, roundToMinute } from '../domain/time/instant';
import { toLocalDateTime } from '../domain/time/time-zone';
import { type DateStyle, formatCivilDate } from './format';
import { t } from './i18n';

/** Formats instants in one time zone, rounded to the nearest minute as in almanacs. */
export interface TimeFormatter {
  /** Returns '2:35 pm' or '14:35'. */
  formatClockTime(time: ClockTime): string;
  /** Returns '2:35 pm' or '14:35'. */
  formatTime(instant: Instant): string;
  /** Returns '2:35' or '14:35', for columns whose heading gives the part of the day. */
  formatShortTime(instant: Instant): string;
  /** Returns '1:39 pm – 2:35 pm'. */
  formatTimeRange(interval: Interval): string;
  /** Returns '2:35 pm', '2:35 pm tomorrow' or '2:35 pm on Sat 16 Jan'. */
  formatRelativeTime(instant: Instant, today: CivilDate): string;
  formatDate(instant: Instant, style: DateStyle): string;
}

export function createTimeFormatter(timeZone: string, uses24HourClock: boolean): TimeFormatter {
  const getDate = (instant: Instant): CivilDate =>
    toLocalDateTime(roundToMinute(instant), timeZone).date;
  const getTime = (instant: Instant): ClockTime =>
    toLocalDateTime(roundToMinute(instant), timeZone).time;

  function formatDigits(time: ClockTime): string {
    return uses24HourClock ? time : `${Number(time.slice(0, 2)) % 12 || 12}${time.slice(2)}`;
  }

  function formatClockTime(time: ClockTime): string {
    // A no-break space keeps the digits and the meridiem on one line.
    return uses24HourClock ? time : `${formatDigits(time)}\u00A0${time < '12:00' ? 'am' : 'pm'}`;
  }

  function formatTime(instant: Instant): string {
    return formatClockTime(getTime(instant));
  }

  function formatDate(instant: Instant, style: DateStyle): string {
    return formatCivilDate(getDate(instant), style);
  }

  function formatRelativeTime(instant: Instant, today: CivilDate): string {
    const time = formatTime(instant);
    switch (countDaysBetween(today, getDate(instant))) {
      case -1:
        return t('common.timeYesterday', { time });
      case 0:
        return time;
      case 1:
        return t('common.timeTomorrow', { time });
      default:
        return t('common.timeOnDate', { time, date: formatDate(instant, 'weekdayShort') });
    }
  }

  return {
    formatClockTime,
    formatTime,
    formatShortTime: (instant) => formatDigits(getTime(instant)),
    formatTimeRange: ({ start, end }) => `${formatTime(start)} – ${formatTime(end)}`,
    formatRelativeTime,
    formatDate,
  };
}
