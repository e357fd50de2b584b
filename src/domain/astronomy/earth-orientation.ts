import { meanObliquity, type nutation } from 'astronomia/nutation';
import { mean as computeMeanSiderealSeconds } from 'astronomia/sidereal';

import type { Instant } from '../time/instant';
import { toRadians } from './angle';
import { toJulianDay } from './time-scales';

const SIDEREAL_SECONDS_PER_DEGREE = 240;

/** All angles are in radians. */
interface EarthOrientation {
  nutationInLongitude: number;
  /** The true obliquity of the ecliptic. */
  obliquity: number;
  /** Greenwich apparent sidereal time. */
  siderealTime: number;
}

/**
 * Returns the Earth's orientation at instant (Meeus, chapters 12 and 22).
 * computeNutation selects the precision: astronomia's nutation or its faster approxNutation.
 */
export function computeEarthOrientation(
  instant: Instant,
  computeNutation: typeof nutation,
): EarthOrientation {
  // UT approximates TT: nutation and obliquity change by under 0.001 arcseconds during delta-T.
  const julianDay = toJulianDay(instant);
  const [nutationInLongitude, nutationInObliquity] = computeNutation(julianDay);
  const obliquity = meanObliquity(julianDay) + nutationInObliquity;
  const meanSiderealTime = toRadians(
    computeMeanSiderealSeconds(julianDay) / SIDEREAL_SECONDS_PER_DEGREE,
  );
  return {
    nutationInLongitude,
    obliquity,
    siderealTime: meanSiderealTime + nutationInLongitude * Math.cos(obliquity),
  };
}
