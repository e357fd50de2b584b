import { getItem } from '../array';
import {
  computeElapsedPercent,
  containsInstant,
  type Instant,
  intersectIntervals,
  type Interval,
} from '../time/instant';
import { MS_PER_YEAR } from './dasha';
import { SATURN_TRANSITS, TABULATED_INTERVAL } from './saturn-transits';
import { getHouse } from './zodiac';

export const SADE_SATI_PHASES = ['rising', 'peak', 'setting'] as const;

export type SadeSatiPhase = (typeof SADE_SATI_PHASES)[number];

interface SadeSatiTransit extends Interval {
  phase: SadeSatiPhase;
}

/** Spans the first ingress to the final egress, including the gaps of retrograde motion. */
export interface SadeSatiCycle extends Interval {
  transits: SadeSatiTransit[];
}

interface ActiveSadeSati extends Interval {
  status: 'active';
  isActive: true;
  phase: SadeSatiPhase;
  elapsedPercent: number;
}

/** Between two transits of one cycle. */
interface PausedSadeSati extends Interval {
  status: 'paused';
  isActive: false;
  phase: null;
  elapsedPercent: number;
  resumeInstant: Instant;
}

/** Between two cycles. previousEnd or nextStart is null when that cycle is not tabulated. */
interface InactiveSadeSati {
  status: 'inactive';
  isActive: false;
  phase: null;
  start: null;
  end: null;
  elapsedPercent: null;
  previousEnd: Instant | null;
  nextStart: Instant | null;
}

export type SadeSatiState = ActiveSadeSati | PausedSadeSati | InactiveSadeSati;

/** Saturn's house from the natal Moon in each phase. */
export const HOUSE_BY_PHASE: Record<SadeSatiPhase, number> = { rising: 12, peak: 1, setting: 2 };

/** Transits separated by less than this belong to one cycle. */
const CYCLE_SEPARATION_MS = 2 * MS_PER_YEAR;

function listTransits(moonSign: number): SadeSatiTransit[] {
  return SATURN_TRANSITS.flatMap(({ sign, start, end }) => {
    const phase = SADE_SATI_PHASES.find(
      (name) => HOUSE_BY_PHASE[name] === getHouse(sign, moonSign),
    );
    return phase === undefined ? [] : [{ phase, start, end }];
  });
}

function groupIntoCycles(transits: SadeSatiTransit[]): SadeSatiCycle[] {
  const cycles: SadeSatiCycle[] = [];
  for (const transit of transits) {
    const lastCycle = cycles.at(-1);
    if (lastCycle !== undefined && transit.start - lastCycle.end < CYCLE_SEPARATION_MS) {
      lastCycle.transits.push(transit);
      lastCycle.end = transit.end;
    } else {
      cycles.push({ start: transit.start, end: transit.end, transits: [transit] });
    }
  }
  return cycles;
}

/** Returns false for a cycle that could have further transits outside the ingress table. */
function isCompleteCycle(cycle: SadeSatiCycle): boolean {
  return (
    cycle.start - TABULATED_INTERVAL.start >= CYCLE_SEPARATION_MS &&
    TABULATED_INTERVAL.end - cycle.end >= CYCLE_SEPARATION_MS
  );
}

/** Returns the unclipped cycles of the natal moonSign that overlap interval, in time order. */
export function listSadeSatiCycles(moonSign: number, interval: Interval): SadeSatiCycle[] {
  return groupIntoCycles(listTransits(moonSign)).filter(
    (cycle) => isCompleteCycle(cycle) && intersectIntervals(cycle, interval) !== null,
  );
}

function computeStateInCycle(cycle: SadeSatiCycle, instant: Instant): SadeSatiState {
  const { start, end, transits } = cycle;
  const progress = { start, end, elapsedPercent: computeElapsedPercent(cycle, instant) };
  const remainingTransits = transits.filter((transit) => instant < transit.end);
  const transit = getItem(remainingTransits, 0);
  return containsInstant(transit, instant)
    ? { status: 'active', isActive: true, phase: transit.phase, ...progress }
    : { status: 'paused', isActive: false, phase: null, ...progress, resumeInstant: transit.start };
}

/** Returns the state at instant for the natal moonSign. start and end bound the whole cycle. */
export function computeSadeSati(moonSign: number, instant: Instant): SadeSatiState {
  const cycles = listSadeSatiCycles(moonSign, TABULATED_INTERVAL);
  const currentCycle = cycles.find((cycle) => containsInstant(cycle, instant));
  if (currentCycle !== undefined) {
    return computeStateInCycle(currentCycle, instant);
  }
  return {
    status: 'inactive',
    isActive: false,
    phase: null,
    start: null,
    end: null,
    elapsedPercent: null,
    previousEnd: cycles.filter((cycle) => cycle.end <= instant).at(-1)?.end ?? null,
    nextStart: cycles.find((cycle) => instant < cycle.start)?.start ?? null,
  };
}

/** Returns the phase of an active state, or the status of any other. */
export function getPhaseOrStatus(state: SadeSatiState): SadeSatiPhase | 'paused' | 'inactive' {
  return state.isActive ? state.phase : state.status;
}
