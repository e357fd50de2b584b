import { type Instant, MS_PER_MINUTE } from '../time/instant';
import { normalizeDegrees, normalizeSignedDegrees } from './angle';
import { evaluateAyanamsa } from './ayanamsa';
import { computePlanetLongitude, computeSunLongitude } from './geocentric-longitude';
import { computeMeanNodeLongitude, computeMoonLongitude } from './moon';
import type { Planet } from './planet';
import { toJulianCenturies } from './time-scales';
import { assertEphemerisInstant } from './validation';
import { ORBITS } from './vsop87';

/** The step on each side of the central difference that gives the direction of motion. */
const DIFFERENCE_STEP_MS = 10 * MS_PER_MINUTE;

/** Returns the apparent geocentric sidereal (Lahiri) longitude of planet at instant, in degrees [0, 360). */
export function computeSiderealLongitude(planet: Planet, instant: Instant): number {
  assertEphemerisInstant(instant);
  const centuries = toJulianCenturies(instant);
  return normalizeDegrees(
    computeTropicalLongitude(planet, centuries) - evaluateAyanamsa(centuries),
  );
}

/** Returns whether the sidereal longitude of planet decreases at instant. Rahu's and Ketu's always do. */
export function isRetrograde(planet: Planet, instant: Instant): boolean {
  const earlierLongitude = computeSiderealLongitude(planet, instant - DIFFERENCE_STEP_MS);
  const laterLongitude = computeSiderealLongitude(planet, instant + DIFFERENCE_STEP_MS);
  return normalizeSignedDegrees(laterLongitude - earlierLongitude) < 0;
}

/** Returns degrees from the mean equinox of date. Nutation cancels in a sidereal longitude. */
function computeTropicalLongitude(planet: Planet, centuries: number): number {
  switch (planet) {
    case 'sun':
      return computeSunLongitude(centuries);
    case 'moon':
      return computeMoonLongitude(centuries);
    case 'rahu':
      return computeMeanNodeLongitude(centuries);
    case 'ketu':
      return computeMeanNodeLongitude(centuries) + 180;
    default:
      return computePlanetLongitude(ORBITS[planet], centuries);
  }
}
