import { createCityIndex } from '../../src/database/cities/city-search';
import type { City } from '../../src/domain/location';
import { openCityDatabase } from '../databases';
import { ParameterError } from '../parameter-error';
import type { PreviewParameters } from '../parameters';

export interface SampleCities {
  birthCity: City;
  currentCity: City;
}

async function findCity(parameterName: string, query: string): Promise<City> {
  const [result] = createCityIndex(await openCityDatabase()).searchCities(query);
  if (result === undefined) {
    throw new ParameterError(`${parameterName} must match a listed city, received "${query}"`);
  }
  const { name, region, country, latitude, longitude, timeZone } = result;
  return { name, region, country, latitude, longitude, timeZone };
}

// The defaults are literals so that an ordinary launch does not load the city database.
const PUNE: City = {
  name: 'Pune',
  region: 'Maharashtra',
  country: 'India',
  latitude: 18.51957,
  longitude: 73.85535,
  timeZone: 'Asia/Kolkata',
};
const LONGYEARBYEN: City = {
  name: 'Longyearbyen',
  region: 'Svalbard',
  country: 'Svalbard and Jan Mayen',
  latitude: 78.22334,
  longitude: 15.64689,
  timeZone: 'Arctic/Longyearbyen',
};

export async function resolveSampleCities({
  sample,
  birthCity,
  city,
}: PreviewParameters): Promise<SampleCities> {
  const defaultCity = sample === 'polar' ? LONGYEARBYEN : PUNE;
  return {
    birthCity: birthCity === undefined ? PUNE : await findCity('birthCity', birthCity),
    currentCity: city === undefined ? defaultCity : await findCity('city', city),
  };
}
