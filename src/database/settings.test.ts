import { DELHI, PUNE } from '../../test/support/cities';
import { createTestDatabase } from '../../test/support/test-database';
import type { Database } from './database';
import { DEFAULT_SETTINGS, getSettings, getStoredPreferences, updateSettings } from './settings';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('returns the defaults before the first update', () => {
  expect(getSettings(database)).toEqual(DEFAULT_SETTINGS);
});

it('keeps the fields that an update omits', () => {
  updateSettings(database, { manualCity: PUNE }, 1);

  updateSettings(database, { chartStyle: 'south' }, 2);

  expect(getSettings(database)).toEqual({
    ...DEFAULT_SETTINGS,
    manualCity: PUNE,
    chartStyle: 'south',
  });
});

it.each([false, null])('stores uses24HourClock as %s', (uses24HourClock) => {
  updateSettings(database, { uses24HourClock: true }, 1);

  updateSettings(database, { uses24HourClock }, 2);

  expect(getSettings(database).uses24HourClock).toBe(uses24HourClock);
});

it('does not count a new device position as an edit', () => {
  updateSettings(database, { chartStyle: 'south' }, 1);

  updateSettings(database, { deviceCity: DELHI }, 2);

  expect(getStoredPreferences(database)?.updatedAt).toBe(1);
});
