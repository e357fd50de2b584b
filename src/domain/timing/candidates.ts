import { getItem } from '../array';
import type { Location } from '../location';
import { addDays, type CivilDate } from '../time/civil-date';
import { type Instant, intersectIntervals, type Interval, MS_PER_MINUTE } from '../time/instant';
import { getDateRangeInterval } from './date-range';
import { type HourRange, listHourIntervals } from './hour-range';
import type { Segment } from './segment';
import { listVedicDays } from './vedic-day';

/** The part of segment that is in the future and within the searched hours. */
export interface Candidate extends Interval {
  segment: Segment;
}

interface CandidateSearch {
  /** In time order. */
  candidates: Candidate[];
  hasSegmentOutsideHours: boolean;
  hasPolarDate: boolean;
}

export const MINIMUM_WINDOW_MINUTES = 20;

/**
 * Returns the candidates that start on dates, which are consecutive. Each is clipped to hours and
 * to [now, latestEnd), and may end after midnight.
 */
export function searchCandidates(
  dates: CivilDate[],
  location: Location,
  hours: HourRange,
  now: Instant,
  latestEnd: Instant = Infinity,
): CandidateSearch {
  if (dates.length === 0) {
    return { candidates: [], hasSegmentOutsideHours: false, hasPolarDate: false };
  }
  const range = getDateRangeInterval(dates, location.timeZone);
  const bounds = { start: Math.max(range.start, now), end: latestEnd };
  const followingDate = addDays(getItem(dates, dates.length - 1), 1);
  const hourIntervals = mergeAdjacentIntervals(
    [...dates, followingDate].flatMap((date) => listHourIntervals(date, hours, location.timeZone)),
  )
    .flatMap((interval) => intersectIntervals(interval, bounds) ?? [])
    .filter(({ start }) => start < range.end);
  const days = listVedicDays(range, location);

  const candidatesBySegment = days.flatMap(({ sunrise, nextSunrise, segments }) => {
    const intervals = hourIntervals.filter(
      ({ start, end }) => start < nextSunrise && sunrise < end,
    );
    return segments
      .filter((segment) => segment.start < range.end)
      .filter((segment) => hasMinimumDuration(clipSegment(segment, bounds)))
      .map((segment) =>
        intervals.map((interval) => clipSegment(segment, interval)).filter(hasMinimumDuration),
      );
  });
  return {
    candidates: candidatesBySegment.flat(),
    hasSegmentOutsideHours: candidatesBySegment.some((candidates) => candidates.length === 0),
    hasPolarDate: dates.some((date) => days.every((day) => day.date !== date)),
  };
}

/** Joins each of intervals, which are in time order, to a predecessor that ends at its start. */
function mergeAdjacentIntervals(intervals: Interval[]): Interval[] {
  const mergedIntervals: Interval[] = [];
  for (const { start, end } of intervals) {
    const previousInterval = mergedIntervals.at(-1);
    if (previousInterval?.end === start) {
      previousInterval.end = end;
    } else {
      mergedIntervals.push({ start, end });
    }
  }
  return mergedIntervals;
}

/** The result has a negative duration when segment and interval are disjoint. */
function clipSegment(segment: Segment, { start, end }: Interval): Candidate {
  return { start: Math.max(segment.start, start), end: Math.min(segment.end, end), segment };
}

function hasMinimumDuration({ start, end }: Interval): boolean {
  return end - start >= MINIMUM_WINDOW_MINUTES * MS_PER_MINUTE;
}
