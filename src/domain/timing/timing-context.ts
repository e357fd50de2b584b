import type { NatalContext } from '../chart/natal-context';
import type { Location } from '../location';
import { containsInstant, type Instant, intersectIntervals, type Interval } from '../time/instant';
import type { Category } from './category';
import { type ScoredSegment, scoreSegment } from './score';
import { findVedicDay, listVedicDays } from './vedic-day';

/** The inputs of a score other than the time and the category. */
export interface TimingContext {
  location: Location;
  natal: NatalContext;
}

/** Returns the segments that overlap interval, unclipped and in time order. */
export function listScoredSegments(
  interval: Interval,
  { location, natal }: TimingContext,
  category: Category | null,
): ScoredSegment[] {
  return listVedicDays(interval, location)
    .flatMap((day) => day.segments)
    .filter((segment) => intersectIntervals(segment, interval) !== null)
    .map((segment) => scoreSegment(segment, natal, category));
}

/** Returns the segment that contains instant, or null when no hora does. */
export function scoreInstant(
  instant: Instant,
  { location, natal }: TimingContext,
  category: Category | null,
): ScoredSegment | null {
  const day = findVedicDay(instant, location);
  const segment = day?.segments.find((candidate) => containsInstant(candidate, instant));
  return segment === undefined ? null : scoreSegment(segment, natal, category);
}
