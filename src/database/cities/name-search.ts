import type { CitySearchResult } from './city-database';
import {
  type CityQuery,
  listCityQueries,
  listEnclosingCityQueries,
  listPartialQueries,
  listPhoneticQueries,
} from './city-query';
import { type MatchType, MAXIMUM_RESULT_COUNT, type NameLookup } from './name-lookup';

interface WeightedMatchType extends MatchType {
  /** Multiplies the population of a match to give its score. */
  weight: number;
}

interface Match {
  city: CitySearchResult;
  isExact: boolean;
  score: number;
}

/**
 * The weights rank New Delhi above Delhi for "New Delhi", which is also an alternate name of Delhi,
 * but Chennai above the town in Oregon for "Madras".
 */
const MATCH_TYPES: WeightedMatchType[] = [
  { isExact: true, isAlternate: false, weight: 100 },
  { isExact: true, isAlternate: true, weight: 2 },
  { isExact: false, isAlternate: false, weight: 1 },
  { isExact: false, isAlternate: true, weight: 0.05 },
];
const EXACT_MATCH_TYPES = MATCH_TYPES.filter(({ isExact }) => isExact);
const SHORT_KEY_MATCH_TYPES = MATCH_TYPES.filter(
  ({ isExact, isAlternate }) => isExact || !isAlternate,
);

/** Ranks Santa Cruz above Santa Marta in Colombia for "Santa C". */
const REGION_QUERY_WEIGHT = 0.1;

/** The population that scores a city whose own is lower or unknown. */
const MINIMUM_SCORED_POPULATION = 1000;

/** A key that is a prefix of thousands of names. */
const SHORT_KEY_PATTERN = /^[a-z]{1,2}$/;

/** A region filter reads the row of each matching name, and "san" starts thousands of them. */
const MINIMUM_PREFIX_LENGTH_WITH_REGION = 4;

/** Approximate interpretations for text that matches nothing, in the order of their results. */
const FALLBACK_STRATEGIES = [listPhoneticQueries, listPartialQueries, listEnclosingCityQueries];

/** Returns the cities that match text, best first. */
export function searchCitiesByName(lookUpName: NameLookup, text: string): CitySearchResult[] {
  const matches = listCityQueries(text).flatMap((query) =>
    findMatches(lookUpName, query, selectMatchTypes(query)),
  );
  const rankedMatches =
    matches.length > 0 ? rankMatches(matches) : findFallbackMatches(lookUpName, text);
  return rankedMatches.map(({ city }) => city);
}

/** Omits the match types that would scan a large part of the index for query. */
function selectMatchTypes({ nameKey, regionKey }: CityQuery): WeightedMatchType[] {
  if (regionKey !== '' && nameKey.length < MINIMUM_PREFIX_LENGTH_WITH_REGION) {
    return EXACT_MATCH_TYPES;
  }
  return SHORT_KEY_PATTERN.test(nameKey) ? SHORT_KEY_MATCH_TYPES : MATCH_TYPES;
}

function findFallbackMatches(lookUpName: NameLookup, text: string): Match[] {
  return limitMatches(
    FALLBACK_STRATEGIES.flatMap((listQueries) =>
      rankMatches(findFirstExactMatches(lookUpName, listQueries(text))),
    ),
  );
}

/** Returns the exact matches of the first of queries that has any. */
function findFirstExactMatches(lookUpName: NameLookup, queries: CityQuery[]): Match[] {
  for (const query of queries) {
    const matches = findMatches(lookUpName, query, EXACT_MATCH_TYPES);
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}

function findMatches(
  lookUpName: NameLookup,
  query: CityQuery,
  matchTypes: WeightedMatchType[],
): Match[] {
  const queryWeight = query.regionKey === '' ? 1 : REGION_QUERY_WEIGHT;
  return matchTypes.flatMap((matchType) =>
    lookUpName(query, matchType).map((city) => ({
      city,
      isExact: matchType.isExact,
      score: Math.max(city.population, MINIMUM_SCORED_POPULATION) * matchType.weight * queryWeight,
    })),
  );
}

/** Sorts matches by descending score. The limit drops prefix matches before exact ones. */
function rankMatches(matches: Match[]): Match[] {
  const exactMatches = matches.filter(({ isExact }) => isExact).sort(compareScores);
  const prefixMatches = matches.filter(({ isExact }) => !isExact).sort(compareScores);
  return limitMatches([...exactMatches, ...prefixMatches]).sort(compareScores);
}

function limitMatches(matches: Match[]): Match[] {
  return matches.filter(isFirstMatchOfCity).slice(0, MAXIMUM_RESULT_COUNT);
}

function isFirstMatchOfCity(match: Match, index: number, matches: Match[]): boolean {
  return matches.findIndex(({ city }) => city.id === match.city.id) === index;
}

function compareScores(first: Match, second: Match): number {
  return second.score - first.score;
}
