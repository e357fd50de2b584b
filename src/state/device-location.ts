import { atom, type Getter } from 'jotai';

import type { City } from '../domain/location';
import { MS_PER_SECOND } from '../domain/time/instant';
import { t } from '../i18n/i18n';
import type { Unsubscribe } from '../services';
import { cityIndexAtom } from './city-index';
import { subscribeToForeground } from './clock';
import { settingsAtom, updateSettingsAtom } from './settings';
import { type AppStore, servicesAtom } from './store';
import { applyTimeout } from './timeout';

const LOCATION_TIMEOUT_MS = 15 * MS_PER_SECOND;

interface LocationRequest {
  status: 'idle' | 'locating' | 'denied' | 'failed';
}

/** The latest request. A request that finds another object here has been superseded. */
const locationRequestAtom = atom<LocationRequest>({ status: 'idle' });

export const locationStatusAtom = atom((get) => get(locationRequestAtom).status);

/** False until a check shows otherwise, so that launch uses the stored position at once. */
export const lacksLocationPermissionAtom = atom(false);

export const cancelLocationRequestAtom = atom(null, (_get, set) => {
  set(locationRequestAtom, { status: 'idle' });
});

/** Returns the device's position, labelled with the nearest city, or the cause of failure. */
async function findDeviceCity(
  get: Getter,
  permissionMethod: 'getPermission' | 'requestPermission',
): Promise<City | 'denied' | 'failed'> {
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
      timeZone: nearestCity?.timeZone ?? 'UTC',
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

  set(lacksLocationPermissionAtom, result === 'denied');
  if (result === 'denied' || result === 'failed') {
    set(locationRequestAtom, { status: result });
    return false;
  }
  set(locationRequestAtom, { status: 'idle' });
  set(updateSettingsAtom, { deviceCity: result, usesDeviceLocation: true });
  return true;
});

const refreshDeviceLocationAtom = atom(null, async (get, set) => {
  if (!get(settingsAtom).usesDeviceLocation) {
    return;
  }
  const result = await findDeviceCity(get, 'getPermission');
  if (!get(settingsAtom).usesDeviceLocation) {
    return;
  }
  set(lacksLocationPermissionAtom, result === 'denied');
  if (result !== 'denied' && result !== 'failed') {
    set(updateSettingsAtom, { deviceCity: result });
  }
});

/** Updates the stored position at launch and on foreground. A failure keeps the last one. */
export function startLocationUpdates(store: AppStore): Unsubscribe {
  function refreshLocation(): void {
    store.set(refreshDeviceLocationAtom).catch(store.get(servicesAtom).logError);
  }

  refreshLocation();
  return subscribeToForeground(store, refreshLocation);
}
