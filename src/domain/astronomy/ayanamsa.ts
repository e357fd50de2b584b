import type { Instant } from '../time/instant';
import { toJulianCenturies } from './time-scales';
import { assertEphemerisInstant } from './validation';

/** The Lahiri ayanamsa at J2000, in degrees. */
const J2000_AYANAMSA = 23.857092;

/** Returns the mean Lahiri ayanamsa (without nutation) at instant, in degrees. */
export function computeAyanamsa(instant: Instant): number {
  assertEphemerisInstant(instant);
  return evaluateAyanamsa(toJulianCenturies(instant));
}

/** Returns the mean Lahiri ayanamsa in degrees, given Julian centuries of TT from J2000. */
export function evaluateAyanamsa(centuries: number): number {
  return J2000_AYANAMSA + computePrecession(centuries);
}

/** Returns the general precession in longitude since J2000, in degrees (IAU 2006). */
export function computePrecession(centuries: number): number {
  return 1.396888 * centuries + 0.000307 * centuries ** 2;
}
