import { atom } from 'jotai';
import { atomWithRefresh } from 'jotai/utils';

import { floorToMinute, MS_PER_SECOND } from '../domain/time/instant';
import { isTimeZone } from '../domain/time/time-zone';
import type { Unsubscribe } from '../services';
import { type AppStore, servicesAtom } from './store';

/** Changes every second. Only the countdown subscribes to it directly. */
export const currentInstantAtom = atomWithRefresh((get) =>
  get(servicesAtom).clock.getCurrentInstant(),
);

export const currentMinuteAtom = atom((get) => floorToMinute(get(currentInstantAtom)));

export const isForegroundAtom = atom(true);

/** The system reports no change of these, so they are read each minute and on foreground. */
const deviceClockSettingsAtom = atom((get) => {
  get(currentMinuteAtom);
  get(isForegroundAtom);
  const { clock } = get(servicesAtom);
  return { timeZone: clock.getTimeZone(), uses24HourClock: clock.uses24HourClock() };
});

/** Null when the device reports a zone that the bundled data lacks, such as 'GMT+05:30'. */
export const deviceTimeZoneAtom = atom((get) => {
  const { timeZone } = get(deviceClockSettingsAtom);
  return isTimeZone(timeZone) ? timeZone : null;
});

export const deviceUses24HourClockAtom = atom(
  (get) => get(deviceClockSettingsAtom).uses24HourClock,
);

/** Refreshes currentInstantAtom on each whole second while the app is in the foreground. */
export function startClock(store: AppStore): Unsubscribe {
  const services = store.get(servicesAtom);
  let timer: ReturnType<typeof setTimeout>;

  function runTick(): void {
    store.set(currentInstantAtom);
    timer = setTimeout(runTick, MS_PER_SECOND - (store.get(currentInstantAtom) % MS_PER_SECOND));
  }

  runTick();
  const unsubscribeFromAppState = services.subscribeToAppState((isForeground) => {
    clearTimeout(timer);
    if (isForeground) {
      runTick();
    }
    store.set(isForegroundAtom, isForeground);
  });

  return () => {
    clearTimeout(timer);
    unsubscribeFromAppState();
  };
}

/** Calls listener each time that the app returns to the foreground. */
export function subscribeToForeground(store: AppStore, listener: () => void): Unsubscribe {
  return store.sub(isForegroundAtom, () => {
    if (store.get(isForegroundAtom)) {
      listener();
    }
  });
}
