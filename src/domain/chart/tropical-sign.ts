import { nutation } from 'astronomia/nutation';

import { normalizeDegrees, toDegrees } from '../astronomy/angle';
import { computeAyanamsa } from '../astronomy/ayanamsa';
import { computeEarthOrientation } from '../astronomy/earth-orientation';
import type { Instant } from '../time/instant';
import { getSign } from './zodiac';

/** Returns the sign of siderealLongitude counted from the true equinox at instant, from 1 to 12. */
export function computeTropicalSign(siderealLongitude: number, instant: Instant): number {
  const { nutationInLongitude } = computeEarthOrientation(instant, nutation);
  const trueAyanamsa = computeAyanamsa(instant) + toDegrees(nutationInLongitude);
  return getSign(normalizeDegrees(siderealLongitude + trueAyanamsa));
}
