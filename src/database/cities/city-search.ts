import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { Coordinates } from '../../domain/location';
import type { SqliteClient } from '../sqlite-client';
import type { CitySearchResult } from './city-database';
import { prepareNameLookup } from './name-lookup';
import { searchCitiesByName } from './name-search';
import { prepareNearestCityLookup } from './nearest-city';

export interface CityIndex {
  /** Returns up to 30 cities for a name or its start, optionally followed by region and country. */
  searchCities(query: string): CitySearchResult[];
  /** Returns the nearest city at any distance. A neighbourhood resolves to its enclosing city. */
  findNearestCity(coordinates: Coordinates): CitySearchResult | null;
}

/** Prepares the statements on client, an open assets/cities.db. Call it once per connection. */
export function createCityIndex(client: SqliteClient): CityIndex {
  const database = drizzle(client as SQLiteDatabase);
  const lookUpName = prepareNameLookup(database);

  return {
    searchCities: (query) => searchCitiesByName(lookUpName, query),
    findNearestCity: prepareNearestCityLookup(database),
  };
}
