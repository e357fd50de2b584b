import { toRadians } from './astronomy/angle';
import type { Coordinates } from './location';

const EARTH_MEAN_RADIUS_KILOMETERS = 6371;

/** Returns the great-circle distance between first and second, by the haversine formula. */
export function computeDistanceKilometers(first: Coordinates, second: Coordinates): number {
  const firstLatitude = toRadians(first.latitude);
  const secondLatitude = toRadians(second.latitude);
  const longitudeDifference = toRadians(second.longitude - first.longitude);
  const haversine =
    Math.sin((secondLatitude - firstLatitude) / 2) ** 2 +
    Math.cos(firstLatitude) * Math.cos(secondLatitude) * Math.sin(longitudeDifference / 2) ** 2;
  // Rounding can make haversine exceed 1 for antipodal points.
  return 2 * EARTH_MEAN_RADIUS_KILOMETERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
