import { atom } from 'jotai';

import type { City } from '../domain/location';
import { isTimeZone, toLocalDateTime } from '../domain/time/time-zone';
import { currentMinuteAtom, deviceTimeZoneAtom } from './clock';
import { cancelLocationRequestAtom, lacksLocationPermissionAtom } from './device-location';
import { settingsAtom, updateSettingsAtom } from './settings';

/** Null when the device reports a zone that the bundled data lacks, such as 'GMT+05:30'. */
const knownDeviceTimeZoneAtom = atom((get) => {
  const timeZone = get(deviceTimeZoneAtom);
  return isTimeZone(timeZone) ? timeZone : null;
});

export const isUsingDeviceLocationAtom = atom(
  (get) => get(settingsAtom).usesDeviceLocation && !get(lacksLocationPermissionAtom),
);

/** The device's last position if it is in use, otherwise the manual city, otherwise null. */
export const currentCityAtom = atom((get): City | null => {
  const { deviceCity, manualCity } = get(settingsAtom);
  if (deviceCity && get(isUsingDeviceLocationAtom)) {
    return { ...deviceCity, timeZone: get(knownDeviceTimeZoneAtom) ?? deviceCity.timeZone };
  }
  return manualCity;
});

/** The zone in which the app shows times. */
export const timeZoneAtom = atom(
  (get) => get(currentCityAtom)?.timeZone ?? get(knownDeviceTimeZoneAtom) ?? 'UTC',
);

/** The civil date in timeZoneAtom. It changes at midnight, unlike the Vedic day. */
export const todayAtom = atom(
  (get) => toLocalDateTime(get(currentMinuteAtom), get(timeZoneAtom)).date,
);

export const selectManualCityAtom = atom(null, (_get, set, manualCity: City) => {
  set(updateSettingsAtom, { manualCity, deviceCity: null, usesDeviceLocation: false });
  set(cancelLocationRequestAtom);
});
