import { addDays, type CivilDate } from '../time/civil-date';
import { getDateInterval, toLocalDateTime } from '../time/time-zone';
import { searchCandidates } from './candidates';
import { listSupportedDates } from './date-range';
import { countMoonFactors } from './moon-factors';
import { EXTENSION_DAYS, selectWindows, type TimingWindow, type WindowQuery } from './windows';

/** Numbers of civil dates, starting with the current date. */
export const ANALYSIS_RANGES = [1, 7, 30] as const;

export type AnalysisRangeDays = (typeof ANALYSIS_RANGES)[number];

export const EXCLUSION_REASONS = [
  'outsideHours',
  'inauspiciousPeriod',
  'adverseHora',
  'careRating',
  'polarDate',
] as const;

type ExclusionReason = (typeof EXCLUSION_REASONS)[number];

export interface AnalysisResult {
  /** At most RESULT_COUNT windows in the range, best first. */
  windows: TimingWindow[];
  /** Windows after the range that increase the total to RESULT_COUNT, best first. */
  laterWindows: TimingWindow[];
  /** The reasons that removed at least one segment or date. */
  exclusions: ExclusionReason[];
}

type RangeResult = Omit<AnalysisResult, 'laterWindows'>;

const RESULT_COUNT = 3;

/** Returns the best windows of the rangeDays civil dates that start with the date of query.now. */
export function findBestWindows(rangeDays: AnalysisRangeDays, query: WindowQuery): AnalysisResult {
  const currentDate = toLocalDateTime(query.now, query.context.location.timeZone).date;
  const { windows, exclusions } = searchRange(currentDate, rangeDays, query);
  if (windows.length === RESULT_COUNT) {
    return { windows, laterWindows: [], exclusions: normalizeExclusions(exclusions) };
  }
  const extension = searchRange(addDays(currentDate, rangeDays), EXTENSION_DAYS, query);
  const laterWindows = extension.windows
    .filter((laterWindow) => !windows.some((window) => isSameHora(window, laterWindow)))
    .slice(0, RESULT_COUNT - windows.length);
  return {
    windows,
    laterWindows,
    exclusions: normalizeExclusions([...exclusions, ...extension.exclusions]),
  };
}

function searchRange(firstDate: CivilDate, dateCount: number, query: WindowQuery): RangeResult {
  const { location } = query.context;
  const dates = listSupportedDates(firstDate, dateCount);
  const isSingleDate = dateCount === 1;
  const latestEnd = isSingleDate ? getDateInterval(firstDate, location.timeZone).end : Infinity;
  const search = searchCandidates(dates, location, query.hours, query.now, latestEnd);
  const selection = selectWindows(search.candidates, query);

  const exclusions: ExclusionReason[] = [...selection.exclusions];
  if (search.hasSegmentOutsideHours) {
    exclusions.push('outsideHours');
  }
  if (search.hasPolarDate) {
    exclusions.push('polarDate');
  }
  const windows = takeDistinctWindows(
    selection.windows.sort(compareWindows),
    (first, second) =>
      isSameHora(first, second) || (!isSingleDate && isSameDate(first, second, location.timeZone)),
  );
  return { windows, exclusions };
}

/** Orders the better window first. */
function compareWindows(first: TimingWindow, second: TimingWindow): number {
  const firstBadCount = countMoonFactors(first.moonFactors, 'bad');
  const secondBadCount = countMoonFactors(second.moonFactors, 'bad');
  const isFirstPreferred = first.signal === 'supportive' && firstBadCount === 0;
  const isSecondPreferred = second.signal === 'supportive' && secondBadCount === 0;
  return (
    Number(isSecondPreferred) - Number(isFirstPreferred) ||
    second.score - first.score ||
    firstBadCount - secondBadCount ||
    first.start - second.start
  );
}

function takeDistinctWindows(
  windows: TimingWindow[],
  isDuplicate: (first: TimingWindow, second: TimingWindow) => boolean,
): TimingWindow[] {
  const results: TimingWindow[] = [];
  for (const window of windows) {
    if (results.length < RESULT_COUNT && !results.some((result) => isDuplicate(result, window))) {
      results.push(window);
    }
  }
  return results;
}

function isSameHora(first: TimingWindow, second: TimingWindow): boolean {
  return first.date === second.date && first.horaIndex === second.horaIndex;
}

function isSameDate(first: TimingWindow, second: TimingWindow, timeZone: string): boolean {
  return (
    toLocalDateTime(first.start, timeZone).date === toLocalDateTime(second.start, timeZone).date
  );
}

/** Returns each of exclusions once, in the order of EXCLUSION_REASONS. */
function normalizeExclusions(exclusions: ExclusionReason[]): ExclusionReason[] {
  return EXCLUSION_REASONS.filter((reason) => exclusions.includes(reason));
}
