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

/** Returns the transits of cycle and the gaps between them. Together they tile the cycle. */
export function listCycleIntervals({ transits }: SadeSatiCycle): SadeSatiInterval[] {
  return transits.flatMap((transit, index): SadeSatiInterval[] => {
    const nextTransit = transits[index + 1];
    return nextTransit !== undefined && transit.end < nextTransit.start
      ? [transit, { phase: null, start: transit.end, end: nextTransit.start }]
      : [transit];
  });
}
