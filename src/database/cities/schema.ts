import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// The tables of the read-only asset. scripts/cities/database-writer.ts creates them.

/** Coordinates are stored as integers, which take half the bytes of a real. */
export const COORDINATE_UNITS_PER_DEGREE = 100_000;

/** Precedes each key in regions.searchKeys. No search key contains it. */
export const REGION_KEY_DELIMITER = ' ';

export const cities = sqliteTable('cities', {
  /** The rank by population: 1 is the most populous city. */
  id: integer('id').primaryKey(),
  name: text('name').notNull(),
  regionId: integer('region_id').notNull(),
  timeZoneId: integer('time_zone_id').notNull(),
  latitude: integer('latitude').notNull(),
  longitude: integer('longitude').notNull(),
  population: integer('population').notNull(),
  /** The enclosing city when the row is a neighbourhood, otherwise null. */
  parentId: integer('parent_id'),
});

/** The name index, ordered by (isAlternate, searchKey, cityId). */
export const cityNames = sqliteTable('city_names', {
  isAlternate: integer('is_alternate', { mode: 'boolean' }).notNull(),
  searchKey: text('search_key').notNull(),
  cityId: integer('city_id').notNull(),
});

export const regions = sqliteTable('regions', {
  id: integer('id').primaryKey(),
  name: text('name'),
  country: text('country').notNull(),
  countryCode: text('country_code').notNull(),
  /** Every spelling of "region country" and of "country", as delimited search keys. */
  searchKeys: text('search_keys').notNull(),
});

export const timeZones = sqliteTable('time_zones', {
  id: integer('id').primaryKey(),
  name: text('name').notNull(),
});
