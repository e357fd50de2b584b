import { atom } from 'jotai';

import { MS_PER_DAY } from '../../domain/time/instant';
import type { ScoredSegment } from '../../domain/timing/score';
import { listScoredSegments } from '../../domain/timing/timing-context';
import { currentTimingAtom, timingContextAtom } from '../../state/timing';

/** The segments of the 24 hours after the current one, across the next sunrise. */
export const upcomingSegmentsAtom = atom((get): ScoredSegment[] => {
  const start = get(currentTimingAtom)?.segment.end;
  const context = get(timingContextAtom);
  return start !== undefined && context
    ? listScoredSegments({ start, end: start + MS_PER_DAY }, context, null)
    : [];
});
