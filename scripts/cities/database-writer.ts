import initSqlJs, { type Database, type SqlValue } from 'sql.js';

import {
  COORDINATE_UNITS_PER_DEGREE,
  REGION_KEY_DELIMITER,
} from '../../src/database/cities/schema';
import { createNameKey, createPhoneticKey, splitWords } from '../../src/database/cities/search-key';
import { getItem } from '../../src/domain/array';
import { type CityRecord, isInSouthAsia } from './city-records';
import { findParentIds } from './neighborhoods';
import { createRegionRecord } from './region-records';

/** The tables of src/database/cities/schema.ts. drizzle cannot declare WITHOUT ROWID. */
const SCHEMA_SQL = `
  CREATE TABLE cities (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    region_id INTEGER NOT NULL,
    time_zone_id INTEGER NOT NULL,
    latitude INTEGER NOT NULL,
    longitude INTEGER NOT NULL,
    population INTEGER NOT NULL,
    parent_id INTEGER
  );
  CREATE INDEX cities_position ON cities (latitude, longitude);
  CREATE TABLE city_names (
    is_alternate INTEGER NOT NULL,
    search_key TEXT NOT NULL,
    city_id INTEGER NOT NULL,
    PRIMARY KEY (is_alternate, search_key, city_id)
  ) WITHOUT ROWID;
  CREATE TABLE regions (
    id INTEGER PRIMARY KEY,
    name TEXT,
    country TEXT NOT NULL,
    country_code TEXT NOT NULL,
    search_keys TEXT NOT NULL
  );
  CREATE TABLE time_zones (id INTEGER PRIMARY KEY, name TEXT NOT NULL);
`;

/** Values by column name. */
type Row = Record<string, SqlValue>;

/** Returns the bytes of the SQLite file. */
export async function serializeCityDatabase(
  records: CityRecord[],
  regionNames: Map<string, string>,
): Promise<Uint8Array> {
  const regionCodes = [...new Set(records.map((record) => record.regionCode))];
  const timeZones = [...new Set(records.map((record) => record.timeZone))];
  const timeZoneRows = timeZones.map((name, id) => ({ id, name }));

  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database();
  database.run(SCHEMA_SQL);
  insertRows(database, 'cities', createCityRows(records, regionCodes, timeZones));
  insertRows(database, 'city_names', records.flatMap(createNameRows));
  insertRows(database, 'regions', createRegionRows(regionCodes, regionNames));
  insertRows(database, 'time_zones', timeZoneRows);
  database.run('VACUUM');
  return database.export();
}

function createCityRows(records: CityRecord[], regionCodes: string[], timeZones: string[]): Row[] {
  const parentIds = findParentIds(records);
  return records.map((record) => ({
    id: record.id,
    name: record.name,
    region_id: regionCodes.indexOf(record.regionCode),
    time_zone_id: timeZones.indexOf(record.timeZone),
    latitude: Math.round(record.latitude * COORDINATE_UNITS_PER_DEGREE),
    longitude: Math.round(record.longitude * COORDINATE_UNITS_PER_DEGREE),
    population: record.population,
    parent_id: parentIds.get(record.id) ?? null,
  }));
}

function createNameRows(record: CityRecord): Row[] {
  const nameKeys = [record.name, ...record.alternateNames].map(splitWords).map(createNameKey);
  const phoneticKeys = isInSouthAsia(record) ? nameKeys.map(createPhoneticKey) : [];
  const [displayedKey] = nameKeys;
  return [...new Set([...nameKeys, ...phoneticKeys])]
    .filter((key) => key !== null && key !== '')
    .map((key) => ({
      is_alternate: Number(key !== displayedKey),
      search_key: key,
      city_id: record.id,
    }));
}

function createRegionRows(regionCodes: string[], regionNames: Map<string, string>): Row[] {
  return regionCodes.map((regionCode, id) => {
    const region = createRegionRecord(regionCode, regionNames.get(regionCode) ?? null);
    return {
      id,
      name: region.name,
      country: region.country,
      country_code: region.countryCode,
      search_keys: region.searchKeys.map((key) => REGION_KEY_DELIMITER + key).join(''),
    };
  });
}

function insertRows(database: Database, table: string, rows: Row[]): void {
  const columns = Object.keys(getItem(rows, 0));
  const placeholders = columns.map(() => '?');
  const statement = database.prepare(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`,
  );
  database.run('BEGIN');
  for (const row of rows) {
    statement.run(Object.values(row));
  }
  database.run('COMMIT');
  statement.free();
}
