import type { Coordinates } from '../location';
import { type Instant, MS_PER_DAY } from '../time/instant';
import { ARCSECONDS_PER_DEGREE, normalizeSignedDegrees, toDegrees, toRadians } from './angle';
import { type ApparentSun, computeApparentSun, extrapolateLongitude } from './apparent-sun';
import { computeDeclination, computeRightAscension } from './equatorial';
import { assertCoordinates, assertEphemerisInstant, assertLongitude } from './validation';

const MS_PER_HOUR_ANGLE_DEGREE = MS_PER_DAY / 360;
const SIDEREAL_RADIANS_PER_DAY = toRadians(360.985647);

const REFRACTION_ARCSECONDS = 34 * 60;
const SEMIDIAMETER_AT_ONE_AU_ARCSECONDS = 959.63;
const PARALLAX_ARCSECONDS = 8.794;

/** Equivalent to 0.12 seconds. */
const HOUR_ANGLE_TOLERANCE_DEGREES = 0.0005;

/**
 * Returns the Sun's upper transit at longitude that is nearest to approximateInstant.
 * Every approximateInstant near the same transit gives the same millisecond.
 */
export function findSolarNoon(approximateInstant: Instant, longitude: number): Instant {
  assertEphemerisInstant(approximateInstant);
  assertLongitude(longitude);
  const dayIndex = Math.floor(approximateInstant / MS_PER_DAY + longitude / 360);
  const solarNoon = computeSolarNoon(dayIndex, longitude);
  // Near midnight, the equation of time can make the transit of an adjacent day the nearer one.
  const dayOffset = Math.round((approximateInstant - solarNoon) / MS_PER_DAY);
  return dayOffset === 0 ? solarNoon : computeSolarNoon(dayIndex + dayOffset, longitude);
}

/** Returns the rise of the upper limb in the half solar day before solarNoon, or null if there is none. */
export function findSunrise(solarNoon: Instant, coordinates: Coordinates): Instant | null {
  return findHorizonCrossing(solarNoon, coordinates, -180);
}

/** Returns the setting of the upper limb in the half solar day after solarNoon, or null if there is none. */
export function findSunset(solarNoon: Instant, coordinates: Coordinates): Instant | null {
  return findHorizonCrossing(solarNoon, coordinates, 180);
}

/** dayIndex counts days of local mean time from 1970-01-01. */
function computeSolarNoon(dayIndex: number, longitude: number): Instant {
  const meanNoon = (dayIndex + 0.5 - longitude / 360) * MS_PER_DAY;
  return Math.round(meanNoon + computeMsToHourAngle(computeApparentSun(meanNoon), longitude, 0));
}

/**
 * Bisects the hour angle between 0 and midnightHourAngle, in degrees. Unlike the iteration of
 * Meeus, chapter 15, bisection also converges when the crossing is nearly tangent to the horizon.
 */
function findHorizonCrossing(
  solarNoon: Instant,
  coordinates: Coordinates,
  midnightHourAngle: -180 | 180,
): Instant | null {
  assertEphemerisInstant(solarNoon);
  assertCoordinates(coordinates);
  const sun = computeApparentSun(solarNoon);
  const isVisible = createVisibilityPredicate(sun, coordinates.latitude);
  if (!isVisible(0) || isVisible(midnightHourAngle)) {
    return null;
  }

  let dayHourAngle = 0;
  let nightHourAngle: number = midnightHourAngle;
  let hourAngle = midnightHourAngle / 2;
  while (Math.abs(nightHourAngle - dayHourAngle) > HOUR_ANGLE_TOLERANCE_DEGREES) {
    if (isVisible(hourAngle)) {
      dayHourAngle = hourAngle;
    } else {
      nightHourAngle = hourAngle;
    }
    hourAngle = (dayHourAngle + nightHourAngle) / 2;
  }
  return Math.round(solarNoon + computeMsToHourAngle(sun, coordinates.longitude, hourAngle));
}

/** Returns a predicate that is true when the upper limb is above the horizon at hourAngle, in degrees. */
function createVisibilityPredicate(
  noonSun: ApparentSun,
  latitude: number,
): (hourAngle: number) => boolean {
  const semidiameterArcseconds = SEMIDIAMETER_AT_ONE_AU_ARCSECONDS / noonSun.distanceAu;
  const riseAltitudeArcseconds =
    PARALLAX_ARCSECONDS - REFRACTION_ARCSECONDS - semidiameterArcseconds;
  const sinRiseAltitude = Math.sin(toRadians(riseAltitudeArcseconds / ARCSECONDS_PER_DEGREE));
  const sinLatitude = Math.sin(toRadians(latitude));
  const cosLatitude = Math.cos(toRadians(latitude));

  return (hourAngle) => {
    const eclipticLongitude = extrapolateLongitude(noonSun, hourAngle / 360);
    const declination = computeDeclination(eclipticLongitude, noonSun.obliquity);
    // Meeus, formula 13.6.
    const sinAltitude =
      sinLatitude * Math.sin(declination) +
      cosLatitude * Math.cos(declination) * Math.cos(toRadians(hourAngle));
    return sinAltitude > sinRiseAltitude;
  };
}

/** Returns the signed time from noonSun until the hour angle at longitude is hourAngle, in degrees. */
function computeMsToHourAngle(noonSun: ApparentSun, longitude: number, hourAngle: number): number {
  const estimatedDays = hourAngle / 360;
  const siderealTime = noonSun.siderealTime + SIDEREAL_RADIANS_PER_DAY * estimatedDays;
  const eclipticLongitude = extrapolateLongitude(noonSun, estimatedDays);
  const rightAscension = computeRightAscension(eclipticLongitude, noonSun.obliquity);
  const hourAngleAtEstimate = toDegrees(siderealTime - rightAscension) + longitude;
  const residualDegrees = normalizeSignedDegrees(hourAngle - hourAngleAtEstimate);
  return estimatedDays * MS_PER_DAY + residualDegrees * MS_PER_HOUR_ANGLE_DEGREE;
}
