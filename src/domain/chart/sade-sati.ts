import { getItem } from '../array';
import {
  computeElapsedPercent,
  containsInstant,
  type Instant,
  intersectIntervals,
  type Interval,
  MS_PER_DAY,
} from '../time/instant';
import { SATURN_STAYS, TABULATED_INTERVAL } from './saturn-stays';
import { getHouse } from './zodiac';

export const SADE_SATI_PHASES = ['rising', 'peak', 'setting'] as const;

export type SadeSatiPhase = (typeof SADE_SATI_PHASES)[number];

export interface SadeSatiStay extends Interval {
  phase: SadeSatiPhase;
}

/** Runs from the first ingress to the final egress. Retrograde motion can leave gaps in stays. */
export interface SadeSatiCycle extends Interval {
  stays: SadeSatiStay[];
}

interface ActiveSadeSati extends Interval {
  status: 'active';
  isActive: true;
  phase: SadeSatiPhase;
  elapsedPercent: number;
}

/** Between two stays of one cycle. */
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

/** Keyed by Saturn's house from the natal Moon. */
export const HOUSE_BY_PHASE: Record<SadeSatiPhase, number> = { rising: 12, peak: 1, setting: 2 };

/** Stays separated by less than this belong to one cycle. */
const CYCLE_SEPARATION_MS = 2 * 365.25 * MS_PER_DAY;

function listStays(moonSign: number): SadeSatiStay[] {
  return SATURN_STAYS.flatMap(({ sign, start, end }) => {
    const phase = SADE_SATI_PHASES.find(
      (name) => HOUSE_BY_PHASE[name] === getHouse(sign, moonSign),
    );
    return phase === undefined ? [] : [{ phase, start, end }];
  });
}

function groupIntoCycles(stays: SadeSatiStay[]): SadeSatiCycle[] {
  const cycles: SadeSatiCycle[] = [];
  for (const stay of stays) {
    const lastCycle = cycles.at(-1);
    if (lastCycle !== undefined && stay.start - lastCycle.end < CYCLE_SEPARATION_MS) {
      lastCycle.stays.push(stay);
      lastCycle.end = stay.end;
    } else {
      cycles.push({ start: stay.start, end: stay.end, stays: [stay] });
    }
  }
  return cycles;
}

/** Returns false for a cycle that could have further stays outside the ingress table. */
function isCompleteCycle(cycle: SadeSatiCycle): boolean {
  return (
    cycle.start - TABULATED_INTERVAL.start >= CYCLE_SEPARATION_MS &&
    TABULATED_INTERVAL.end - cycle.end >= CYCLE_SEPARATION_MS
  );
}

/** Returns the unclipped cycles of the natal moonSign that overlap interval, in time order. */
export function listSadeSatiCycles(moonSign: number, interval: Interval): SadeSatiCycle[] {
  return groupIntoCycles(listStays(moonSign)).filter(
    (cycle) => isCompleteCycle(cycle) && intersectIntervals(cycle, interval) !== null,
  );
}

function computeStateInCycle(cycle: SadeSatiCycle, instant: Instant): SadeSatiState {
  const { start, end, stays } = cycle;
  const progress = { start, end, elapsedPercent: computeElapsedPercent(cycle, instant) };
  const remainingStays = stays.filter((stay) => instant < stay.end);
  const stay = getItem(remainingStays, 0);
  return containsInstant(stay, instant)
    ? { status: 'active', isActive: true, phase: stay.phase, ...progress }
    : { status: 'paused', isActive: false, phase: null, ...progress, resumeInstant: stay.start };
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
