import { createRange, getItem } from '../array';
import { addDays, type CivilDate, isSupportedDate } from '../time/civil-date';
import type { Interval } from '../time/instant';
import { getDateInterval } from '../time/time-zone';

/** Returns the supported dates among the dateCount consecutive dates from firstDate. */
export function listSupportedDates(firstDate: CivilDate, dateCount: number): CivilDate[] {
  return createRange(dateCount)
    .map((dayOffset) => addDays(firstDate, dayOffset))
    .filter(isSupportedDate);
}

/** Returns the interval from the start of the first of dates to the end of the last. */
export function getDateRangeInterval(dates: CivilDate[], timeZone: string): Interval {
  return {
    start: getDateInterval(getItem(dates, 0), timeZone).start,
    end: getDateInterval(getItem(dates, dates.length - 1), timeZone).end,
  };
}
