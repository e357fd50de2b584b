import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';

import type { City } from '../../domain/location';
import { cities, COORDINATE_UNITS_PER_DEGREE, regions, timeZones } from './schema';

export type CityDatabase = ExpoSQLiteDatabase;

export interface CitySearchResult extends City {
  /** Valid for one version of the asset only, so it must not be stored. */
  id: number;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** 0 when unknown. */
  population: number;
}

/** Selects a CitySearchResult from cities joined to regions and timeZones. */
export const CITY_RESULT_COLUMNS = {
  id: cities.id,
  name: cities.name,
  region: regions.name,
  country: regions.country,
  countryCode: regions.countryCode,
  latitude: sql`${cities.latitude}`.mapWith(convertToDegrees),
  longitude: sql`${cities.longitude}`.mapWith(convertToDegrees),
  timeZone: timeZones.name,
  population: cities.population,
};

function convertToDegrees(coordinateUnits: number): number {
  return coordinateUnits / COORDINATE_UNITS_PER_DEGREE;
}
