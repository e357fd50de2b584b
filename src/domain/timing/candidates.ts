import type { Location } from '../location';
import type { CivilDate } from '../time/civil-date';
import { type Instant, type Interval, MS_PER_MINUTE } from '../time/instant';
import { getDateRangeInterval } from './date-range';
import { type HourRange, listHourIntervals } from './hour-range';
import type { Segment } from './segment';
import { listVedicDays } from './vedic-day';

/** The part of segment that is in the future, on one civil date and within the searched hours. */
export interface Candidate extends Interval {
  segment: Segment;
}

export interface CandidateSearch {
  /** In time order. */
  candidates: Candidate[];
  hasSegmentOutsideHours: boolean;
  hasPolarDate: boolean;
}

export const MINIMUM_WINDOW_MINUTES = 20;

/** Clips the segments of dates, which are consecutive, to now and to hours. */
export function searchCandidates(
  dates: CivilDate[],
  location: Location,
  hours: HourRange,
  now: Instant,
): CandidateSearch {
  if (dates.length === 0) {
    return { candidates: [], hasSegmentOutsideHours: false, hasPolarDate: false };
  }
  const range = getDateRangeInterval(dates, location.timeZone);
  const futureRange = { start: Math.max(range.start, now), end: range.end };
  const hourIntervals = dates
    .flatMap((date) => listHourIntervals(date, hours, location.timeZone))
    .map(({ start, end }) => ({ start: Math.max(start, now), end }));
  const days = listVedicDays(range, location);

  const candidatesBySegment = days.flatMap(({ sunrise, nextSunrise, segments }) => {
    const intervals = hourIntervals.filter(
      ({ start, end }) => start < nextSunrise && sunrise < end,
    );
    return segments
      .filter((segment) => hasMinimumDuration(clipSegment(segment, futureRange)))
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

/** The result has a negative duration when segment and interval are disjoint. */
function clipSegment(segment: Segment, { start, end }: Interval): Candidate {
  return { start: Math.max(segment.start, start), end: Math.min(segment.end, end), segment };
}

function hasMinimumDuration({ start, end }: Interval): boolean {
  return end - start >= MINIMUM_WINDOW_MINUTES * MS_PER_MINUTE;
}
