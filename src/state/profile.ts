import { atom } from 'jotai';

import type { Database } from '../database/database';
import { listUpcomingEvents, updateEventRating } from '../database/events';
import { getProfile, type Profile, saveProfile } from '../database/profile';
import { listAlternativeMahadashaLords } from '../domain/chart/birth-time-uncertainty';
import { findActiveDasha } from '../domain/chart/dasha';
import { computeNatalChart } from '../domain/chart/natal-chart';
import { createNatalContext } from '../domain/chart/natal-context';
import type { Instant } from '../domain/time/instant';
import { scoreInstant } from '../domain/timing/timing-context';
import { currentInstantAtom, currentMinuteAtom } from './clock';
import { createQueryAtom, refreshTableAtom } from './query';
import { settingsAtom } from './settings';
import { databaseAtom, servicesAtom } from './store';

export const storedProfileAtom = createQueryAtom('profile', getProfile);

export const onboardingStepAtom = atom((get) => {
  if (get(storedProfileAtom) === null) {
    return 'birthDetails';
  }
  return get(settingsAtom).hasCompletedOnboarding ? 'complete' : 'location';
});

/** The profile, for screens that the navigator mounts only after one is stored. */
export const profileAtom = atom((get) => {
  const profile = get(storedProfileAtom);
  if (profile === null) {
    throw new Error('profileAtom was read while no profile is stored');
  }
  return profile;
});

export const hasBirthTimeAtom = atom((get) => get(profileAtom).birth.time !== null);

export const natalChartAtom = atom((get) => computeNatalChart(get(profileAtom).birth));

export const natalContextAtom = atom((get) => createNatalContext(get(profileAtom).birth));

const activeDashaAtom = atom((get) =>
  findActiveDasha(get(natalContextAtom).mahadashas, get(currentMinuteAtom)),
);

export const currentMahadashaAtom = atom((get) => get(activeDashaAtom).mahadasha);
export const currentAntardashaAtom = atom((get) => get(activeDashaAtom).antardasha);

/** The other lords that the current Mahadasha could have. Empty with a known birth time. */
export const alternativeMahadashaLordsAtom = atom((get) =>
  listAlternativeMahadashaLords(get(profileAtom).birth, get(currentMinuteAtom)),
);

/** Rates the events that start after now against the stored profile, if there is one. */
export function rerateUpcomingEvents(database: Database, now: Instant): void {
  const profile = getProfile(database);
  if (profile === null) {
    return;
  }
  const natal = createNatalContext(profile.birth);
  for (const event of listUpcomingEvents(database, now).filter(({ start }) => start > now)) {
    const rating = scoreInstant(event.start, { location: event.city, natal }, event.category);
    updateEventRating(database, event.id, rating);
  }
}

/** Stores the profile and re-rates the events that have not started, in one transaction. */
export const saveProfileAtom = atom(null, (get, set, details: Pick<Profile, 'name' | 'birth'>) => {
  const now = get(currentInstantAtom);
  const identity = get(storedProfileAtom) ?? { id: get(servicesAtom).generateId(), createdAt: now };

  get(databaseAtom).transaction((transaction) => {
    saveProfile(transaction, { ...identity, ...details, updatedAt: now });
    rerateUpcomingEvents(transaction, now);
  });
  set(refreshTableAtom, 'profile');
  set(refreshTableAtom, 'events');
});
