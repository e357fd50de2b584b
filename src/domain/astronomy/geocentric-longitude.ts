import { ARCSECONDS_PER_DEGREE, toDegrees } from './angle';
import { DAYS_PER_CENTURY } from './time-scales';
import { evaluateSeries, type Orbit, ORBITS } from './vsop87';

/** Rectangular ecliptic coordinates in astronomical units. */
interface Vector {
  x: number;
  y: number;
  z: number;
}

/** Meeus, formula 33.3. */
const LIGHT_TIME_CENTURIES_PER_AU = 0.0057755183 / DAYS_PER_CENTURY;

/** A term of this amplitude changes a light time by a few seconds at most. */
const DISTANCE_MINIMUM_AMPLITUDE = 1e-3;

/** Returns the distance from the Earth to the Sun, within 0.0003 astronomical units. */
export function estimateSunDistance(centuries: number): number {
  return evaluateSeries(ORBITS.earth.radius, centuries, DISTANCE_MINIMUM_AMPLITUDE);
}

/** Returns the Sun's longitude from the mean equinox of date, with aberration, in degrees (Meeus, chapter 25). */
export function computeSunLongitude(centuries: number): number {
  const lightTime = estimateSunDistance(centuries) * LIGHT_TIME_CENTURIES_PER_AU;
  const earthLongitude = evaluateSeries(ORBITS.earth.longitude, centuries - lightTime);
  return toDegrees(earthLongitude) + 180 + computeFrameCorrection(centuries);
}

/**
 * Returns a planet's longitude from the mean equinox of date, in degrees. Evaluating both the planet
 * and the Earth one light time earlier corrects for light time and aberration (Meeus, chapter 33).
 */
export function computePlanetLongitude(orbit: Orbit, centuries: number): number {
  const estimate = computeGeocentricVector(orbit, centuries, DISTANCE_MINIMUM_AMPLITUDE);
  const lightTime = Math.hypot(estimate.x, estimate.y, estimate.z) * LIGHT_TIME_CENTURIES_PER_AU;
  const { x, y } = computeGeocentricVector(orbit, centuries - lightTime);
  return toDegrees(Math.atan2(y, x)) + computeFrameCorrection(centuries);
}

/** Returns the offset from the equinox of VSOP87 to that of IAU 2006, in degrees. */
function computeFrameCorrection(centuries: number): number {
  return -(0.09 + 0.3 * centuries) / ARCSECONDS_PER_DEGREE;
}

function computeGeocentricVector(orbit: Orbit, centuries: number, minimumAmplitude = 0): Vector {
  const planet = computeHeliocentricVector(orbit, centuries, minimumAmplitude);
  const earth = computeHeliocentricVector(ORBITS.earth, centuries, minimumAmplitude);
  return { x: planet.x - earth.x, y: planet.y - earth.y, z: planet.z - earth.z };
}

function computeHeliocentricVector(
  orbit: Orbit,
  centuries: number,
  minimumAmplitude: number,
): Vector {
  const longitude = evaluateSeries(orbit.longitude, centuries, minimumAmplitude);
  const latitude = evaluateSeries(orbit.latitude, centuries, minimumAmplitude);
  const radius = evaluateSeries(orbit.radius, centuries, minimumAmplitude);
  return {
    x: radius * Math.cos(latitude) * Math.cos(longitude),
    y: radius * Math.cos(latitude) * Math.sin(longitude),
    z: radius * Math.sin(latitude),
  };
}
