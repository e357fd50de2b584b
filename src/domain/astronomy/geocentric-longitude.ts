import { ARCSECONDS_PER_DEGREE, toDegrees } from './angle';
import { DAYS_PER_CENTURY } from './time-scales';
import { evaluateSeries, type Orbit, ORBITS } from './vsop87';

/** Rectangular ecliptic coordinates in astronomical units. */
interface Vector {
  x: number;
  y: number;
  z: number;
}

interface EarthPosition {
  centuries: number;
  /** The sum of the leading terms. */
  estimate: Vector;
  /** estimate minus the full sum. Treating it as constant over a light time errs by under 0.03″. */
  estimateError: Vector;
}

/** Meeus, formula 33.3. */
const LIGHT_TIME_CENTURIES_PER_AU = 0.0057755183 / DAYS_PER_CENTURY;

/** A term of this amplitude changes a light time by a few seconds at most. */
const ESTIMATE_MINIMUM_AMPLITUDE = 1e-3;

let lastEarthPosition: EarthPosition | undefined;

/** Returns the distance from the Earth to the Sun, within 0.0003 astronomical units. */
export function estimateSunDistance(centuries: number): number {
  return evaluateSeries(ORBITS.earth.radius, centuries, ESTIMATE_MINIMUM_AMPLITUDE);
}

/** Returns the Sun's longitude from the mean equinox of date, with aberration, in degrees (Meeus, chapter 25). */
export function computeSunLongitude(centuries: number): number {
  const lightTimeCenturies = estimateSunDistance(centuries) * LIGHT_TIME_CENTURIES_PER_AU;
  const earthLongitude = evaluateSeries(ORBITS.earth.longitude, centuries - lightTimeCenturies);
  return toDegrees(earthLongitude) + 180 + computeFrameCorrection(centuries);
}

/**
 * Returns a planet's longitude from the mean equinox of date, in degrees. Evaluating both the planet
 * and the Earth one light time earlier corrects for light time and aberration (Meeus, chapter 33).
 */
export function computePlanetLongitude(orbit: Orbit, centuries: number): number {
  const earth = getEarthPosition(centuries);
  const displacement = subtractVectors(
    estimateHeliocentricVector(orbit, centuries),
    earth.estimate,
  );
  const emissionCenturies =
    centuries -
    Math.hypot(displacement.x, displacement.y, displacement.z) * LIGHT_TIME_CENTURIES_PER_AU;

  const earthAtEmission = subtractVectors(
    estimateHeliocentricVector(ORBITS.earth, emissionCenturies),
    earth.estimateError,
  );
  const { x, y } = subtractVectors(
    computeHeliocentricVector(orbit, emissionCenturies),
    earthAtEmission,
  );
  return toDegrees(Math.atan2(y, x)) + computeFrameCorrection(centuries);
}

/** Memoizes the last result, so that the planets of one instant share the Earth's full series. */
function getEarthPosition(centuries: number): EarthPosition {
  if (lastEarthPosition?.centuries !== centuries) {
    const estimate = estimateHeliocentricVector(ORBITS.earth, centuries);
    const estimateError = subtractVectors(
      estimate,
      computeHeliocentricVector(ORBITS.earth, centuries),
    );
    lastEarthPosition = { centuries, estimate, estimateError };
  }
  return lastEarthPosition;
}

/** Returns the offset from the equinox of VSOP87 to that of IAU 2006, in degrees. */
function computeFrameCorrection(centuries: number): number {
  return -(0.09 + 0.3 * centuries) / ARCSECONDS_PER_DEGREE;
}

function subtractVectors(first: Vector, second: Vector): Vector {
  return { x: first.x - second.x, y: first.y - second.y, z: first.z - second.z };
}

function estimateHeliocentricVector(orbit: Orbit, centuries: number): Vector {
  return computeHeliocentricVector(orbit, centuries, ESTIMATE_MINIMUM_AMPLITUDE);
}

function computeHeliocentricVector(orbit: Orbit, centuries: number, minimumAmplitude = 0): Vector {
  const longitude = evaluateSeries(orbit.longitude, centuries, minimumAmplitude);
  const latitude = evaluateSeries(orbit.latitude, centuries, minimumAmplitude);
  const radius = evaluateSeries(orbit.radius, centuries, minimumAmplitude);
  return {
    x: radius * Math.cos(latitude) * Math.cos(longitude),
    y: radius * Math.cos(latitude) * Math.sin(longitude),
    z: radius * Math.sin(latitude),
  };
}
