import { addDays, type CivilDate } from '../time/civil-date';
import type { Instant } from '../time/instant';
import { toLocalDateTime } from '../time/time-zone';
import { type Candidate, searchCandidates } from './candidates';
import type { Category } from './category';
import { listSupportedDates } from './date-range';
import type { HourRange } from './hour-range';
import { computeMoonFactors, type MoonFactors } from './moon-factors';
import { type ScoredSegment, scoreSegment } from './score';
import { scoreInstant, type TimingContext } from './timing-context';

export interface WindowQuery {
  context: TimingContext;
  category: Category | null;
  hours: HourRange;
  now: Instant;
}

/** A segment that may be recommended. start and end are clipped; moonFactors apply at start. */
export interface TimingWindow extends ScoredSegment {
  moonFactors: MoonFactors;
}

type SegmentExclusion = 'inauspiciousPeriod' | 'adverseHora' | 'careRating';

interface WindowSelection {
  windows: TimingWindow[];
  exclusions: SegmentExclusion[];
}

/** The number of dates by which a search extends when its own dates have too few windows. */
export const EXTENSION_DAYS = 7;

/** Scores candidates. Returns those that may be recommended, and why the others may not. */
export function selectWindows(
  candidates: Candidate[],
  { context: { natal }, category }: WindowQuery,
): WindowSelection {
  const windows: TimingWindow[] = [];
  const exclusions = new Set<SegmentExclusion>();
  for (const { segment, start, end } of candidates) {
    const scoredSegment = scoreSegment(segment, natal, category);
    const exclusion = findExclusion(scoredSegment);
    if (exclusion === null) {
      windows.push({ ...scoredSegment, start, end, moonFactors: computeMoonFactors(start, natal) });
    } else {
      exclusions.add(exclusion);
    }
  }
  return { windows, exclusions: [...exclusions] };
}

/** Returns the supportive windows that start on the civil date, in time order. */
export function listSupportiveWindows(date: CivilDate, query: WindowQuery): TimingWindow[] {
  const { candidates } = searchCandidates([date], query.context.location, query.hours, query.now);
  return selectWindows(candidates, query).windows.filter(({ signal }) => signal === 'supportive');
}

/** Returns the first supportive window from instant onwards, within EXTENSION_DAYS of its date. */
export function findNextSupportiveWindow(
  instant: Instant,
  query: WindowQuery,
): TimingWindow | null {
  const earliestStart = Math.max(instant, query.now);
  const firstDate = toLocalDateTime(earliestStart, query.context.location.timeZone).date;
  for (const date of listSupportedDates(firstDate, EXTENSION_DAYS + 1)) {
    const [window] = listSupportiveWindows(date, { ...query, now: earliestStart });
    if (window !== undefined) {
      return window;
    }
  }
  return null;
}

/**
 * Returns the future supportive window that starts nearest to start, earlier or later. Returns null
 * when there is none, or when the segment at start is itself supportive and not excluded.
 */
export function findNearestBetterWindow(start: Instant, query: WindowQuery): TimingWindow | null {
  const segment = scoreInstant(start, query.context, query.category);
  if (segment?.signal === 'supportive' && findExclusion(segment) === null) {
    return null;
  }
  const previousWindow = findPreviousSupportiveWindow(start, query);
  const nextWindow = findNextSupportiveWindow(start, query);
  if (previousWindow === null || nextWindow === null) {
    return previousWindow ?? nextWindow;
  }
  return start - previousWindow.start < nextWindow.start - start ? previousWindow : nextWindow;
}

function findPreviousSupportiveWindow(instant: Instant, query: WindowQuery): TimingWindow | null {
  const { timeZone } = query.context.location;
  const currentDate = toLocalDateTime(query.now, timeZone).date;
  const firstDate = addDays(toLocalDateTime(instant, timeZone).date, -EXTENSION_DAYS);
  const dates = listSupportedDates(firstDate, EXTENSION_DAYS + 1).filter(
    (date) => date >= currentDate,
  );
  for (const date of dates.reverse()) {
    const window = listSupportiveWindows(date, query)
      .reverse()
      .find(({ start }) => start < instant);
    if (window !== undefined) {
      return window;
    }
  }
  return null;
}

function findExclusion(segment: ScoredSegment): SegmentExclusion | null {
  if (segment.inauspiciousPeriod !== null) {
    return 'inauspiciousPeriod';
  }
  if (segment.factors.some(({ kind, points }) => kind === 'category' && points < 0)) {
    return 'adverseHora';
  }
  return segment.signal === 'care' ? 'careRating' : null;
}
