import type { BirthDetails } from '../../domain/chart/birth-details';
import type { Instant } from '../../domain/time/instant';
import type { Database } from '../database';
import { getProfile, type Profile } from '../profile';
import type { Backup } from './backup-schema';

export interface BackupSummary {
  exportedAt: Instant;
  profile: Profile | null;
  eventCount: number;
  analysisCount: number;
  journalEntryCount: number;
  /** True when the database and the backup both have a profile and their birth details differ. */
  hasDifferentBirthDetails: boolean;
}

export function summarizeBackup(database: Database, backup: Backup): BackupSummary {
  const storedProfile = getProfile(database);
  return {
    exportedAt: backup.exportedAt,
    profile: backup.profile,
    eventCount: backup.events.length,
    analysisCount: backup.analyses.length,
    journalEntryCount: backup.journalEntries.length,
    hasDifferentBirthDetails:
      storedProfile !== null &&
      backup.profile !== null &&
      !areBirthDetailsEqual(storedProfile.birth, backup.profile.birth),
  };
}

/** Compares the fields that determine the chart. The city's labels are ignored. */
export function areBirthDetailsEqual(first: BirthDetails, second: BirthDetails): boolean {
  return (
    first.date === second.date &&
    first.time === second.time &&
    first.utcOffsetSeconds === second.utcOffsetSeconds &&
    first.city.latitude === second.city.latitude &&
    first.city.longitude === second.city.longitude &&
    first.city.timeZone === second.city.timeZone
  );
}
