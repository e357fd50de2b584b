import { createNameKey, splitWords } from '../../src/database/cities/search-key';
import { computeDistanceKilometers } from '../../src/domain/distance';
import type { CityDetails, CurrentCity } from './geonames';
import { groupBy } from './group-by';

const MAXIMUM_DISTANCE_KILOMETERS = 15;

interface JoinRule {
  getCityKey(city: CurrentCity): string;
  listDetailsKeys(details: CityDetails): string[];
}

/** The packages share no identifier. Rules are in descending order of reliability. */
const JOIN_RULES: JoinRule[] = [
  {
    getCityKey: (city) => getPositionKey(city) + getNameKey(city.name),
    listDetailsKeys: (details) => [getPositionKey(details) + getNameKey(details.name)],
  },
  {
    getCityKey: (city) => getNameKey(city.name),
    listDetailsKeys: (details) => [getNameKey(details.name)],
  },
  {
    getCityKey: getPositionKey,
    listDetailsKeys: (details) => [getPositionKey(details)],
  },
  {
    getCityKey: (city) => getNameKey(city.name),
    listDetailsKeys: (details) => details.alternateNames.map(getNameKey),
  },
];

/** Pairs cities with nearby details of the same country. Each details row is used at most once. */
export function joinCityDetails(
  cities: CurrentCity[],
  allDetails: CityDetails[],
): Map<CurrentCity, CityDetails> {
  const detailsByCity = new Map<CurrentCity, CityDetails>();
  const unusedDetails = new Set(allDetails);

  for (const rule of JOIN_RULES) {
    const entries = [...unusedDetails].flatMap((details) =>
      rule.listDetailsKeys(details).map((key) => ({ key, details })),
    );
    const entriesByKey = groupBy(entries, ({ key }) => key);
    const unmatchedCities = cities.filter((city) => !detailsByCity.has(city));

    for (const city of unmatchedCities) {
      const match = entriesByKey
        .get(rule.getCityKey(city))
        ?.find(({ details }) => unusedDetails.has(details) && isNearby(city, details));
      if (match) {
        detailsByCity.set(city, match.details);
        unusedDetails.delete(match.details);
      }
    }
  }
  return detailsByCity;
}

function isNearby(city: CurrentCity, details: CityDetails): boolean {
  return (
    city.countryCode === details.countryCode &&
    computeDistanceKilometers(city, details) <= MAXIMUM_DISTANCE_KILOMETERS
  );
}

function getPositionKey({ latitude, longitude }: CurrentCity | CityDetails): string {
  return `${latitude},${longitude}`;
}

function getNameKey(name: string): string {
  return createNameKey(splitWords(name));
}
