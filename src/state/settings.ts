import { atom } from 'jotai';

import { getSettings, type Settings, updateSettings } from '../database/settings';
import { currentInstantAtom, deviceUses24HourClockAtom } from './clock';
import { createQueryAtom, refreshTableAtom } from './query';
import { databaseAtom } from './store';

export const settingsAtom = createQueryAtom('settings', getSettings);

export const uses24HourClockAtom = atom(
  (get) => get(settingsAtom).uses24HourClock ?? get(deviceUses24HourClockAtom),
);

export const updateSettingsAtom = atom(null, (get, set, changes: Partial<Settings>) => {
  updateSettings(get(databaseAtom), changes, get(currentInstantAtom));
  set(refreshTableAtom, 'settings');
});
