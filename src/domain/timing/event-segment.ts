import { type Instant, MS_PER_MINUTE } from '../time/instant';
import type { ScoredSegment } from './score';

function isInauspicious(segment: ScoredSegment): boolean {
  return segment.inauspiciousPeriod !== null;
}

/**
 * Returns the segment in which a new event should start, or null when none outlasts the minute that
 * starts at now. It prefers no inauspicious period, then the higher score, then the earlier start.
 */
export function selectEventSegment(segments: ScoredSegment[], now: Instant): ScoredSegment | null {
  const rankedSegments = segments
    .filter(({ end }) => end > now + MS_PER_MINUTE)
    .sort(
      (first, second) =>
        Number(isInauspicious(first)) - Number(isInauspicious(second)) ||
        second.score - first.score ||
        first.start - second.start,
    );
  return rankedSegments[0] ?? null;
}
