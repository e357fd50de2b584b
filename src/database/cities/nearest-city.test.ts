import { PUNE } from '../../../test/support/cities';
import { createTestCityClient } from '../../../test/support/test-database';
import { type CityIndex, createCityIndex } from './city-search';

let cityIndex: CityIndex;

beforeAll(async () => {
  cityIndex = createCityIndex(await createTestCityClient());
});

function findNearestName(latitude: number, longitude: number) {
  return cityIndex.findNearestCity({ latitude, longitude })?.name;
}

describe('findNearestCity', () => {
  it('returns the city with its own coordinates and time zone', () => {
    expect(cityIndex.findNearestCity({ latitude: 18.5, longitude: 73.86 })).toMatchObject(PUNE);
  });

  it.each([
    ['Shivaji Nagar', 'Pune', 18.53017, 73.85263],
    ['Dharavi', 'Mumbai', 19.04, 72.85],
    ['Times Square', 'New York City', 40.758, -73.985],
    ['Camden Town', 'London', 51.54, -0.14],
  ])('resolves the neighbourhood %s to %s', (_name, expectedName, latitude, longitude) => {
    expect(findNearestName(latitude, longitude)).toBe(expectedName);
  });

  it.each([
    ['Thane', 19.2, 72.97],
    ['Noida', 28.57, 77.32],
    ['Jersey City', 40.72, -74.05],
  ])('distinguishes %s from the larger city beside it', (expectedName, latitude, longitude) => {
    expect(findNearestName(latitude, longitude)).toBe(expectedName);
  });

  it('finds a city across the antimeridian', () => {
    expect(findNearestName(-16.8, -179.99)).toBe('Savusavu');
  });

  it('finds a city across the North Pole', () => {
    expect(findNearestName(89, -165)).toBe('Longyearbyen');
  });

  it('returns the southernmost city at the South Pole', () => {
    expect(findNearestName(-90, 0)).toBe('Puerto Williams');
  });

  it('returns a distant city in the middle of an ocean', () => {
    expect(findNearestName(-40, -112)).toBe('Hanga Roa');
  });
});
