import { nutation } from 'astronomia/nutation';

import type { Coordinates } from '../location';
import type { Instant } from '../time/instant';
import { normalizeDegrees, toDegrees, toRadians } from './angle';
import { computeAyanamsa } from './ayanamsa';
import { computeEarthOrientation } from './earth-orientation';
import { computeRightAscension } from './equatorial';
import { assertCoordinates, assertEphemerisInstant } from './validation';

/** Returns the sidereal longitude of the ecliptic's eastern intersection with the horizon, in degrees [0, 360). */
export function computeAscendant(instant: Instant, coordinates: Coordinates): number {
  assertEphemerisInstant(instant);
  assertCoordinates(coordinates);
  const { nutationInLongitude, obliquity, siderealTime } = computeEarthOrientation(
    instant,
    nutation,
  );
  const localSiderealTime = siderealTime + toRadians(coordinates.longitude);
  const latitude = toRadians(coordinates.latitude);

  // Meeus, formula 14.2.
  const intersection = Math.atan2(
    Math.cos(localSiderealTime),
    -Math.sin(obliquity) * Math.tan(latitude) - Math.cos(obliquity) * Math.sin(localSiderealTime),
  );
  // Beyond the polar circles the formula gives the western intersection for part of each day.
  const hourAngle = localSiderealTime - computeRightAscension(intersection, obliquity);
  const isWestern = Math.sin(hourAngle) > 0;
  const ascendant = isWestern ? intersection + Math.PI : intersection;

  return normalizeDegrees(toDegrees(ascendant - nutationInLongitude) - computeAyanamsa(instant));
}
