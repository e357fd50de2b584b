import type { Interval } from '../time/instant';
import { getSignOfHouse } from './placements';
import { HOUSE_BY_PHASE, type SadeSatiCycle, type SadeSatiPhase } from './sade-sati';

export interface SadeSatiInterval extends Interval {
  /** null in a retrograde gap. */
  phase: SadeSatiPhase | null;
}

/** Returns Saturn's sign during phase for the natal moonSign. */
export function getPhaseSign(phase: SadeSatiPhase, moonSign: number): number {
  return getSignOfHouse(HOUSE_BY_PHASE[phase], moonSign);
}

/** Returns the stays of cycle and the gaps between them. Together they tile the cycle. */
export function listCycleIntervals({ stays }: SadeSatiCycle): SadeSatiInterval[] {
  return stays.flatMap((stay, index): SadeSatiInterval[] => {
    const nextStay = stays[index + 1];
    return nextStay !== undefined && stay.end < nextStay.start
      ? [stay, { phase: null, start: stay.end, end: nextStay.start }]
      : [stay];
  });
}
