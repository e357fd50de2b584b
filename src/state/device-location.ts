import { atom, type Getter } from 'jotai';

import type { City } from '../domain/location';
import { MS_PER_SECOND } from '../domain/time/instant';
import { t } from '../i18n/i18n';
import type { Unsubscribe } from '../services';
import { cityIndexAtom } from './city-index';
import { deviceTimeZoneAtom, subscribeToForeground } from './clock';
import { settingsAtom, updateSettingsAtom } from './settings';
import { type AppStore, servicesAtom } from './store';
import { applyTimeout } from './timeout';

const LOCATION_TIMEOUT_MS = 15 * MS_PER_SECOND;

type LocationFailure = 'denied' | 'failed';

interface LocationRequest {
  status: 'idle' | 'locating' | LocationFailure;
}

/** The latest request. A request that finds another object here has been superseded. */
const locationRequestAtom = atom<LocationRequest>({ status: 'idle' });

export const locationStatusAtom = atom((get) => get(locationRequestAtom).status);

/** Null until an attempt fails, so that launch uses the stored position at once. */
const lastFailureAtom = atom<LocationFailure | null>(null);

export const lacksLocationPermissionAtom = atom((get) => get(lastFailureAtom) === 'denied');

/** True while the app shows a stored position that it could not update. */
export const isDevicePositionStaleAtom = atom(
  (get) => get(settingsAtom).usesDeviceLocation && get(lastFailureAtom) === 'failed',
);

export const cancelLocationRequestAtom = atom(null, (_get, set) => {
  set(locationRequestAtom, { status: 'idle' });
});

/** Returns the device's position, labelled with the nearest city, or the cause of failure. */
async function findDeviceCity(
  get: Getter,
  permissionMethod: 'getPermission' | 'requestPermission',
): Promise<City | LocationFailure> {
  const services = get(servicesAtom);
  try {
    if ((await services.locationProvider[permissionMethod]()) !== 'granted') {
      return 'denied';
    }
    const coordinates = await applyTimeout(
      services.locationProvider.getCoordinates(),
      LOCATION_TIMEOUT_MS,
    );
    const nearestCity = (await get(cityIndexAtom))?.findNearestCity(coordinates);
    return {
      ...coordinates,
      name: nearestCity?.name ?? t('location.unnamedPosition'),
      region: nearestCity?.region ?? null,
      country: nearestCity?.country ?? null,
      timeZone: get(deviceTimeZoneAtom) ?? nearestCity?.timeZone ?? 'UTC',
    };
  } catch (error) {
    services.logError(error);
    return 'failed';
  }
}

/** Asks for permission and switches to the device's position. Resolves with whether it did. */
export const enableDeviceLocationAtom = atom(null, async (get, set) => {
  const request: LocationRequest = { status: 'locating' };
  set(locationRequestAtom, request);
  const result = await findDeviceCity(get, 'requestPermission');
  if (get(locationRequestAtom) !== request) {
    return false;
  }

  set(lastFailureAtom, typeof result === 'string' ? result : null);
  if (typeof result === 'string') {
    set(locationRequestAtom, { status: result });
    return false;
  }
  set(locationRequestAtom, { status: 'idle' });
  set(updateSettingsAtom, { deviceCity: result, usesDeviceLocation: true });
  return true;
});

const refreshDeviceLocationAtom = atom(null, async (get, set) => {
  if (
    get(locationStatusAtom) === 'denied' &&
    (await get(servicesAtom).locationProvider.getPermission()) === 'granted'
  ) {
    set(locationRequestAtom, { status: 'idle' });
  }
  if (!get(settingsAtom).usesDeviceLocation) {
    return;
  }
  const result = await findDeviceCity(get, 'getPermission');
  if (!get(settingsAtom).usesDeviceLocation) {
    return;
  }
  set(lastFailureAtom, typeof result === 'string' ? result : null);
  if (typeof result !== 'string') {
    set(updateSettingsAtom, { deviceCity: result });
  }
});

/** Updates the stored position at launch, on foreground and when the device's time zone changes. */
export function startLocationUpdates(store: AppStore): Unsubscribe {
  function refreshLocation(): void {
    store.set(refreshDeviceLocationAtom).catch(store.get(servicesAtom).logError);
  }

  refreshLocation();
  const subscriptions = [
    subscribeToForeground(store, refreshLocation),
    store.sub(deviceTimeZoneAtom, refreshLocation),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
