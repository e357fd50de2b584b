import type { Location } from '../../src/domain/location';
import { CITY_ALIASES } from './city-aliases';
import { joinCityDetails } from './details-join';
import type { CityDetails, CurrentCity } from './geonames';
import { resolveTimeZone } from './time-zone-resolver';

const SOUTH_ASIAN_COUNTRY_CODES = new Set(['BD', 'IN', 'LK', 'NP', 'PK']);

// To limit the asset's size, alternate names outside South Asia are kept only for large cities.
const MINIMUM_POPULATION_FOR_LATIN_NAMES = 50_000;
const MINIMUM_POPULATION_FOR_OTHER_SCRIPTS = 500_000;
const LATIN_NAME_PATTERN = /^\p{Script=Latin}/u;

/** GeoNames lists airport codes as names, which would return Genoa for "Goa". */
const AIRPORT_CODE_PATTERN = /^[A-Z]{3}$/;

/** Machine transliterations, such as "hua sheng dun" for Washington, start in lower case. */
const TRANSLITERATION_PATTERN = /^[a-z]/;

const SECTION_FEATURE_CODE = 'PPLX';

export interface CityRecord extends CurrentCity, Location {
  /** The rank by population, from 1. */
  id: number;
  alternateNames: string[];
  population: number;
  /** Whether GeoNames marks the row as a section of a city. */
  isSection: boolean;
}

/** Returns one record per city, in descending order of population. */
export function createCityRecords(cities: CurrentCity[], allDetails: CityDetails[]): CityRecord[] {
  const detailsByCity = joinCityDetails(cities, allDetails);

  return cities
    .map((city) => {
      const details = detailsByCity.get(city);
      const name = formatCityName(city);
      const aliases = CITY_ALIASES[city.regionCode]?.[name] ?? [];
      return {
        ...city,
        name,
        alternateNames: [...aliases, ...(details ? listAlternateNames(details) : [])],
        timeZone: resolveTimeZone(city, details, allDetails),
        population: details?.population ?? 0,
        isSection: details?.featureCode === SECTION_FEATURE_CODE,
      };
    })
    .sort((first, second) => second.population - first.population)
    .map((record, index) => ({ ...record, id: index + 1 }));
}

export function isInSouthAsia({ countryCode }: CurrentCity | CityDetails): boolean {
  return SOUTH_ASIAN_COUNTRY_CODES.has(countryCode);
}

/** Removes the transliteration marks ("Thāne") that English in South Asia does not use. */
function formatCityName(city: CurrentCity): string {
  return isInSouthAsia(city) ? city.name.normalize('NFD').replace(/\p{Mark}/gu, '') : city.name;
}

function listAlternateNames(details: CityDetails): string[] {
  const alternateNames = details.alternateNames.filter((name) => isIndexedName(name, details));
  return [details.name, details.asciiName, ...alternateNames];
}

function isIndexedName(name: string, details: CityDetails): boolean {
  if (AIRPORT_CODE_PATTERN.test(name) || TRANSLITERATION_PATTERN.test(name)) {
    return false;
  }
  const minimumPopulation = LATIN_NAME_PATTERN.test(name)
    ? MINIMUM_POPULATION_FOR_LATIN_NAMES
    : MINIMUM_POPULATION_FOR_OTHER_SCRIPTS;
  return isInSouthAsia(details) || details.population >= minimumPopulation;
}
