import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { areCitiesEqual, type City } from '../domain/location';
import { toLocalDateTime } from '../domain/time/time-zone';
import { currentMinuteAtom, deviceTimeZoneAtom } from './clock';
import { cancelLocationRequestAtom, lacksLocationPermissionAtom } from './device-location';
import { settingsAtom, updateSettingsAtom } from './settings';

export const isUsingDeviceLocationAtom = atom(
  (get) => get(settingsAtom).usesDeviceLocation && !get(lacksLocationPermissionAtom),
);

const selectedCityAtom = atom((get): City | null => {
  const { deviceCity, manualCity } = get(settingsAtom);
  if (deviceCity && get(isUsingDeviceLocationAtom)) {
    return deviceCity;
  }
  return manualCity;
});

/**
 * The device's last position if it is in use, otherwise the manual city, otherwise null. An equal
 * city keeps its identity, so that a change of another setting recomputes no timing.
 */
export const currentCityAtom = selectAtom(
  selectedCityAtom,
  (city): City | null => city,
  areCitiesEqual,
);

/** The zone in which the app shows times. */
export const timeZoneAtom = atom(
  (get) => get(currentCityAtom)?.timeZone ?? get(deviceTimeZoneAtom) ?? 'UTC',
);

/** The civil date in timeZoneAtom. It changes at midnight, unlike the Vedic day. */
export const todayAtom = atom(
  (get) => toLocalDateTime(get(currentMinuteAtom), get(timeZoneAtom)).date,
);

export const selectManualCityAtom = atom(null, (_get, set, manualCity: City) => {
  set(updateSettingsAtom, { manualCity, deviceCity: null, usesDeviceLocation: false });
  set(cancelLocationRequestAtom);
});
