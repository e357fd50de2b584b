import type { NatalContext } from '../chart/natal-context';
import { type CivilDate, type CivilMonth, listMonthDates } from '../time/civil-date';
import { toLocalDateTime } from '../time/time-zone';
import { rateDate } from './almanac';
import { getDateRangeInterval } from './date-range';
import { listMoonPhases, type MoonPhase } from './moon-phase';
import type { Signal } from './score';

export interface MonthDay {
  date: CivilDate;
  /** The rating of the Moon factors at local noon; null when both are omitted. */
  signal: Signal | null;
  moonPhase: MoonPhase | null;
}

/** Returns each date of month with its personal rating and its new or full Moon. */
export function computeMonthDays(
  month: CivilMonth,
  timeZone: string,
  natal: NatalContext,
): MonthDay[] {
  const dates = listMonthDates(month);
  const moonPhases = listMoonPhases(getDateRangeInterval(dates, timeZone));
  const moonPhasesByDate = new Map(
    moonPhases.map(({ phase, instant }) => [toLocalDateTime(instant, timeZone).date, phase]),
  );
  return dates.map((date) => ({
    date,
    signal: rateDate(date, timeZone, natal),
    moonPhase: moonPhasesByDate.get(date) ?? null,
  }));
}
