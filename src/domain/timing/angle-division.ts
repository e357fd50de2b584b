import { normalizeSignedDegrees } from '../astronomy/angle';
import { type Instant, type Interval, MS_PER_DAY, MS_PER_SECOND } from '../time/instant';

/** An angle that always increases, with its 360 degrees divided into arcCount equal arcs. */
export interface AngleDivision {
  /** Returns the angle at instant, in degrees [0, 360). */
  computeAngle: (instant: Instant) => number;
  meanPeriodDays: number;
  arcCount: number;
}

/** One passage of the angle through an arc. */
export interface ArcTransit {
  /** 1 to arcCount. */
  ordinal: number;
  end: Instant;
}

/** The secant method converges superlinearly: a step this small leaves milliseconds of error. */
const CONVERGED_STEP_MS = MS_PER_SECOND;

/** Returns the transit in progress at instant. */
export function findArcTransit(division: AngleDivision, instant: Instant): ArcTransit {
  const arcDegrees = 360 / division.arcCount;
  const angle = division.computeAngle(instant);
  const ordinal = Math.floor(angle / arcDegrees) + 1;
  return { ordinal, end: findCrossing(division, instant, angle, ordinal * arcDegrees) };
}

/** Returns each transit that overlaps interval, in time order. */
export function listArcTransits(division: AngleDivision, interval: Interval): ArcTransit[] {
  let transit = findArcTransit(division, interval.start);
  const transits = [transit];
  while (transit.end < interval.end) {
    transit = findNextArcTransit(division, transit);
    transits.push(transit);
  }
  return transits;
}

function findNextArcTransit(division: AngleDivision, previous: ArcTransit): ArcTransit {
  const arcDegrees = 360 / division.arcCount;
  const ordinal = (previous.ordinal % division.arcCount) + 1;
  const endAngle = ordinal * arcDegrees;
  return { ordinal, end: findCrossing(division, previous.end, endAngle - arcDegrees, endAngle) };
}

/** Returns the instant at which the angle, startAngle at start, reaches endAngle (secant method). */
function findCrossing(
  { computeAngle, meanPeriodDays }: AngleDivision,
  start: Instant,
  startAngle: number,
  endAngle: number,
): Instant {
  let instant = start;
  let remainingDegrees = endAngle - startAngle;
  let stepMs = (remainingDegrees / 360) * meanPeriodDays * MS_PER_DAY;
  while (Math.abs(stepMs) > CONVERGED_STEP_MS) {
    instant += stepMs;
    const nextRemainingDegrees = normalizeSignedDegrees(endAngle - computeAngle(instant));
    stepMs *= nextRemainingDegrees / (remainingDegrees - nextRemainingDegrees);
    remainingDegrees = nextRemainingDegrees;
  }
  return Math.ceil(instant + stepMs);
}
