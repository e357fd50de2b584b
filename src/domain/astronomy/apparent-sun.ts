import { approxNutation } from 'astronomia/nutation';

import type { Instant } from '../time/instant';
import { toRadians } from './angle';
import { computeEarthOrientation } from './earth-orientation';
import { computeSunLongitude, estimateSunDistance } from './geocentric-longitude';
import { toJulianCenturies } from './time-scales';

/** The Sun's motion in longitude at a distance of one astronomical unit, in radians a day. */
const DAILY_MOTION_AT_ONE_AU = toRadians(0.98551);

/** The Sun at one instant. Angles are in radians. */
export interface ApparentSun {
  /** Measured from the true equinox of date. */
  eclipticLongitude: number;
  distanceAu: number;
  obliquity: number;
  /** Greenwich apparent sidereal time. */
  siderealTime: number;
}

export function computeApparentSun(instant: Instant): ApparentSun {
  const centuries = toJulianCenturies(instant);
  const { nutationInLongitude, obliquity, siderealTime } = computeEarthOrientation(
    instant,
    approxNutation,
  );
  return {
    eclipticLongitude: toRadians(computeSunLongitude(centuries)) + nutationInLongitude,
    distanceAu: estimateSunDistance(centuries),
    obliquity,
    siderealTime,
  };
}

/**
 * Returns the ecliptic longitude of sun after elapsedDays, in radians, by Kepler's second law.
 * The error stays below 2 arcseconds for elapsedDays in [-0.5, 0.5].
 */
export function extrapolateLongitude(sun: ApparentSun, elapsedDays: number): number {
  return sun.eclipticLongitude + (elapsedDays * DAILY_MOTION_AT_ONE_AU) / sun.distanceAu ** 2;
}
