import { getTableColumns } from 'drizzle-orm';

import type { City } from '../domain/location';
import type { Instant } from '../domain/time/instant';
import { DEFAULT_ACTIVE_HOURS, type HourRange } from '../domain/timing/hour-range';
import type { Database } from './database';
import { type AlertSettings, type CHART_STYLES, settingsTable, SINGLETON_KEY } from './schema';

export type { AlertSettings };

/** The settings that a backup carries to another device. */
interface Preferences {
  manualCity: City | null;
  /** null follows the device. */
  uses24HourClock: boolean | null;
  activeHours: HourRange;
  chartStyle: (typeof CHART_STYLES)[number];
  alerts: AlertSettings;
}

export interface StoredPreferences extends Preferences {
  updatedAt: Instant;
}

export interface Settings extends Preferences {
  /** The last device position, labelled with the nearest city. */
  deviceCity: City | null;
  usesDeviceLocation: boolean;
  hasCompletedOnboarding: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  manualCity: null,
  deviceCity: null,
  usesDeviceLocation: false,
  uses24HourClock: null,
  activeHours: DEFAULT_ACTIVE_HOURS,
  chartStyle: 'north',
  alerts: { horaLords: [], rahuKaal: false, morningSummary: false, chapterChanges: false },
  hasCompletedOnboarding: false,
};

const {
  singletonKey,
  updatedAt: updatedAtColumn,
  ...settingsColumns
} = getTableColumns(settingsTable);

const preferenceColumns = {
  manualCity: settingsTable.manualCity,
  uses24HourClock: settingsTable.uses24HourClock,
  activeHours: settingsTable.activeHours,
  chartStyle: settingsTable.chartStyle,
  alerts: settingsTable.alerts,
};

export function getSettings(database: Database): Settings {
  return database.select(settingsColumns).from(settingsTable).get() ?? DEFAULT_SETTINGS;
}

/** Returns null before the first call of updateSettings. */
export function getStoredPreferences(database: Database): StoredPreferences | null {
  const columns = { ...preferenceColumns, updatedAt: updatedAtColumn };
  return database.select(columns).from(settingsTable).get() ?? null;
}

/**
 * Stores updatedAt only when changes includes a preference, so that a new device position does not
 * count as the newer edit when a backup is merged.
 */
export function updateSettings(
  database: Database,
  changes: Partial<Settings>,
  updatedAt: Instant,
): void {
  const includesPreference = Object.keys(changes).some((key) => key in preferenceColumns);
  const row = { ...getSettings(database), ...changes, ...(includesPreference && { updatedAt }) };
  database
    .insert(settingsTable)
    .values({ singletonKey: SINGLETON_KEY, updatedAt: 0, ...row })
    .onConflictDoUpdate({ target: singletonKey, set: row })
    .run();
}
