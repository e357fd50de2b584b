import { normalizeDegrees } from '../astronomy/angle';
import { computeSiderealLongitude } from '../astronomy/ephemeris';
import { containsInstant, type Instant, type Interval } from '../time/instant';
import { listArcTransits } from './angle-division';

export type MoonPhase = 'new' | 'full';

interface MoonPhaseEvent {
  phase: MoonPhase;
  instant: Instant;
}

/** The elongation completes a revolution in one synodic month. */
export const MOON_ELONGATION = { computeAngle: computeMoonElongation, meanPeriodDays: 29.53 };

/** Returns the Moon's longitude minus the Sun's, in degrees [0, 360): 0 is new, 180 is full. */
export function computeMoonElongation(instant: Instant): number {
  return normalizeDegrees(
    computeSiderealLongitude('moon', instant) - computeSiderealLongitude('sun', instant),
  );
}

/** Returns the new and full Moons in interval, in time order. */
export function listMoonPhases(interval: Interval): MoonPhaseEvent[] {
  return listArcTransits({ ...MOON_ELONGATION, arcCount: 2 }, interval)
    .filter(({ end }) => containsInstant(interval, end))
    .map(({ ordinal, end }) => ({ phase: ordinal === 1 ? 'full' : 'new', instant: end }));
}
