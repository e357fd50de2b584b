import { computeDistanceKilometers } from '../../src/domain/distance';
import type { CityRecord } from './city-records';
import { groupBy } from './group-by';

const MINIMUM_PARENT_POPULATION = 50_000;

/** GeoNames has no boundaries, so a city is modelled as a disc of this density. */
const POPULATION_PER_SQUARE_KILOMETER = 10_000;

/** A row that GeoNames marks as a section of a city may lie this many radii from its centre. */
const SECTION_RADIUS_FACTOR = 2;

/** Any other row inside the disc is a neighbourhood if the city is this many times as populous. */
const MINIMUM_POPULATION_RATIO = 20;

/** Returns the enclosing city's id by neighbourhood id. records descend by population. */
export function findParentIds(records: CityRecord[]): Map<number, number> {
  const parentIds = new Map<number, number>();
  for (const regionRecords of groupBy(records, (record) => record.regionCode).values()) {
    const largerCities: CityRecord[] = [];
    for (const record of regionRecords) {
      const parent = largerCities.find((city) => isNeighborhoodOf(record, city));
      if (parent) {
        parentIds.set(record.id, parent.id);
      } else if (record.population >= MINIMUM_PARENT_POPULATION) {
        largerCities.push(record);
      }
    }
  }
  return parentIds;
}

function isNeighborhoodOf(record: CityRecord, city: CityRecord): boolean {
  const radius = Math.sqrt(city.population / POPULATION_PER_SQUARE_KILOMETER / Math.PI);
  const distance = computeDistanceKilometers(record, city);
  if (record.isSection) {
    return distance <= radius * SECTION_RADIUS_FACTOR;
  }
  return distance <= radius && city.population >= record.population * MINIMUM_POPULATION_RATIO;
}
