import { getItem } from '../array';
import { ARCSECONDS_PER_DEGREE, toDegrees } from './angle';
import { computePrecession } from './ayanamsa';
import table from './elp-mpp02.generated.json';

/** The amplitude is in arcseconds. The rest are the coefficients of the sine's argument, in radians. */
interface Term {
  amplitude: number;
  phase: number;
  frequency: number;
  acceleration: number;
}

/** The Moon's mean motion during its light time of 1.3 seconds. */
const LIGHT_TIME_ARCSECONDS = 0.7;

/** Element n holds the terms that are multiplied by centuries^n. */
const LONGITUDE_SERIES: Term[][] = table.longitude.map((rows) =>
  rows.map((row) => ({
    amplitude: getItem(row, 0),
    phase: getItem(row, 1),
    frequency: getItem(row, 2),
    acceleration: getItem(row, 3),
  })),
);

/** Returns the Moon's longitude from the mean equinox of date, in degrees (ELP/MPP02). */
export function computeMoonLongitude(centuries: number): number {
  const meanLongitudeRadians = table.meanLongitude.reduce(
    (sum, coefficient, power) => sum + coefficient * centuries ** power,
    0,
  );
  const periodicArcseconds = LONGITUDE_SERIES.reduceRight(
    (total, terms) => total * centuries + sumTerms(terms, centuries),
    0,
  );
  const correctionArcseconds = periodicArcseconds - LIGHT_TIME_ARCSECONDS;
  // ELP/MPP02 measures longitude from an origin that is fixed at J2000.
  const j2000Longitude =
    toDegrees(meanLongitudeRadians) + correctionArcseconds / ARCSECONDS_PER_DEGREE;
  return j2000Longitude + computePrecession(centuries);
}

/** Returns the mean ascending node's longitude from the mean equinox of date, in degrees (Meeus, formula 47.7). */
export function computeMeanNodeLongitude(centuries: number): number {
  return (
    125.0445479 - 1934.1362891 * centuries + 0.0020754 * centuries ** 2 + centuries ** 3 / 467_441
  );
}

function sumTerms(terms: Term[], centuries: number): number {
  const { sin } = Math;
  let sum = 0;
  for (const { amplitude, phase, frequency, acceleration } of terms) {
    sum += amplitude * sin(phase + (frequency + acceleration * centuries) * centuries);
  }
  return sum;
}
