import { and, between, eq, exists, inArray, or, sql } from 'drizzle-orm';

import { CITY_RESULT_COLUMNS, type CityDatabase, type CitySearchResult } from './city-database';
import type { CityQuery } from './city-query';
import { cities, cityNames, REGION_KEY_DELIMITER, regions, timeZones } from './schema';

export const MAXIMUM_RESULT_COUNT = 30;

/** Sorts after every other character, so that a prefix match is an index range. */
const LAST_CODE_POINT = '\u{10ffff}';

export interface MatchType {
  /** Whether the whole name must match, rather than its start. */
  isExact: boolean;
  /** Whether to match former names and translations, rather than the displayed name. */
  isAlternate: boolean;
}

/** Returns the most populous cities that match query, in descending order of population. */
export type NameLookup = (query: CityQuery, matchType: MatchType) => CitySearchResult[];

export function prepareNameLookup(database: CityDatabase): NameLookup {
  const regionKey = sql.placeholder('regionKey');
  const matchingRegion = database
    .select({ id: regions.id })
    .from(cities)
    .innerJoin(regions, eq(regions.id, cities.regionId))
    .where(
      and(
        eq(cities.id, cityNames.cityId),
        sql`instr(${regions.searchKeys}, ${REGION_KEY_DELIMITER} || ${regionKey}) > 0`,
      ),
    );
  // Ids are ranks by population, so the index alone yields the most populous matches.
  const matchingCityIds = database
    .select({ id: cityNames.cityId })
    .from(cityNames)
    .where(
      and(
        eq(cityNames.isAlternate, sql.placeholder('isAlternate')),
        between(cityNames.searchKey, sql.placeholder('firstKey'), sql.placeholder('lastKey')),
        or(sql`${regionKey} = ''`, exists(matchingRegion)),
      ),
    )
    .orderBy(cityNames.cityId)
    .limit(MAXIMUM_RESULT_COUNT);
  const statement = database
    .select(CITY_RESULT_COLUMNS)
    .from(cities)
    .innerJoin(regions, eq(regions.id, cities.regionId))
    .innerJoin(timeZones, eq(timeZones.id, cities.timeZoneId))
    .where(inArray(cities.id, matchingCityIds))
    .orderBy(cities.id)
    .prepare();

  return (query, { isExact, isAlternate }) =>
    statement.all({
      isAlternate: Number(isAlternate),
      firstKey: query.nameKey,
      lastKey: isExact ? query.nameKey : query.nameKey + LAST_CODE_POINT,
      regionKey: query.regionKey,
    });
}
