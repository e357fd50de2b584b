import { and, between, eq, sql } from 'drizzle-orm';

import { toDegrees, toRadians } from '../../domain/astronomy/angle';
import { computeDistanceKilometers } from '../../domain/distance';
import type { Coordinates } from '../../domain/location';
import { CITY_RESULT_COLUMNS, type CityDatabase, type CitySearchResult } from './city-database';
import { cities, COORDINATE_UNITS_PER_DEGREE, regions, timeZones } from './schema';

/** Searched in order. The last covers the globe. */
const SEARCH_RADII_DEGREES = [0.1, 0.5, 2, 5, 10, 15, 20, 30, 45, 180];

const KILOMETERS_PER_DEGREE = 111.2;
const FULL_CIRCLE_UNITS = 360 * COORDINATE_UNITS_PER_DEGREE;

type NearestCityLookup = (coordinates: Coordinates) => CitySearchResult | null;

export function prepareNearestCityLookup(database: CityDatabase): NearestCityLookup {
  const longitudeDifference = sql`abs(${cities.longitude} - ${sql.placeholder('longitude')})`;
  const wrappedDifference = sql`min(${longitudeDifference}, ${FULL_CIRCLE_UNITS} - ${longitudeDifference})`;
  const boundingBoxStatement = database
    .select({
      cityId: sql<number>`coalesce(${cities.parentId}, ${cities.id})`,
      latitude: CITY_RESULT_COLUMNS.latitude,
      longitude: CITY_RESULT_COLUMNS.longitude,
    })
    .from(cities)
    .where(
      and(
        between(cities.latitude, sql.placeholder('south'), sql.placeholder('north')),
        sql`${wrappedDifference} <= ${sql.placeholder('longitudeRadius')}`,
      ),
    )
    .prepare();
  const cityStatement = database
    .select(CITY_RESULT_COLUMNS)
    .from(cities)
    .innerJoin(regions, eq(regions.id, cities.regionId))
    .innerJoin(timeZones, eq(timeZones.id, cities.timeZoneId))
    .where(eq(cities.id, sql.placeholder('cityId')))
    .prepare();

  return (center) => {
    for (const radius of SEARCH_RADII_DEGREES) {
      const candidates = boundingBoxStatement.all({
        south: (center.latitude - radius) * COORDINATE_UNITS_PER_DEGREE,
        north: (center.latitude + radius) * COORDINATE_UNITS_PER_DEGREE,
        longitude: center.longitude * COORDINATE_UNITS_PER_DEGREE,
        longitudeRadius:
          computeLongitudeRadius(center.latitude, radius) * COORDINATE_UNITS_PER_DEGREE,
      });
      // A candidate in a corner of the box may be farther than a city outside the box.
      const [nearest] = candidates
        .map((candidate) => ({
          cityId: candidate.cityId,
          distance: computeDistanceKilometers(center, candidate),
        }))
        .filter(({ distance }) => distance <= radius * KILOMETERS_PER_DEGREE)
        .sort((first, second) => first.distance - second.distance);
      if (nearest) {
        return cityStatement.get({ cityId: nearest.cityId }) ?? null;
      }
    }
    return null;
  };
}

/** Returns half the longitude span of a circle of radius centred at latitude, all in degrees. */
function computeLongitudeRadius(latitude: number, radius: number): number {
  const containsPole = Math.abs(latitude) + radius >= 90;
  if (containsPole) {
    return 180;
  }
  return toDegrees(Math.asin(Math.sin(toRadians(radius)) / Math.cos(toRadians(latitude))));
}
