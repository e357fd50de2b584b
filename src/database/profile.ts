import { getTableColumns } from 'drizzle-orm';

import type { BirthDetails } from '../domain/chart/birth-details';
import type { Instant } from '../domain/time/instant';
import type { Database } from './database';
import { profileTable, SINGLETON_KEY } from './schema';

export interface Profile {
  id: string;
  name: string | null;
  birth: BirthDetails;
  createdAt: Instant;
  updatedAt: Instant;
}

const { singletonKey, ...profileColumns } = getTableColumns(profileTable);

export function getProfile(database: Database): Profile | null {
  return database.select(profileColumns).from(profileTable).get() ?? null;
}

/** Replaces the stored profile, whatever its id. */
export function saveProfile(database: Database, profile: Profile): void {
  database
    .insert(profileTable)
    .values({ ...profile, singletonKey: SINGLETON_KEY })
    .onConflictDoUpdate({ target: singletonKey, set: profile })
    .run();
}
