import type { CivilDate, ClockTime } from '../time/civil-date';
import type { Interval } from '../time/instant';
import { getDateInterval, toInstant } from '../time/time-zone';

/** Daily clock hours. They cross midnight when end precedes start, and last all day when equal. */
export interface HourRange {
  start: ClockTime;
  end: ClockTime;
}

export const DEFAULT_ACTIVE_HOURS: HourRange = { start: '07:00', end: '22:00' };
export const WORK_HOURS: HourRange = { start: '09:00', end: '18:00' };
export const ALL_HOURS: HourRange = { start: '00:00', end: '00:00' };

export const HOURS_OPTIONS = ['active', 'work', 'any'] as const;

export type HoursOption = (typeof HOURS_OPTIONS)[number];

export function resolveHoursOption(option: HoursOption, activeHours: HourRange): HourRange {
  const hoursByOption = { active: activeHours, work: WORK_HOURS, any: ALL_HOURS };
  return hoursByOption[option];
}

/** Returns the parts of date that lie within hours, in time order. */
export function listHourIntervals(date: CivilDate, hours: HourRange, timeZone: string): Interval[] {
  if (hours.start === hours.end) {
    return [getDateInterval(date, timeZone)];
  }
  const start = toInstant(date, hours.start, timeZone);
  const end = toInstant(date, hours.end, timeZone);
  if (hours.start < hours.end) {
    return [{ start, end }];
  }
  const dateInterval = getDateInterval(date, timeZone);
  return [
    { start: dateInterval.start, end },
    { start, end: dateInterval.end },
  ];
}
