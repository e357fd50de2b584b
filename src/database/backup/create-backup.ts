import type { Instant } from '../../domain/time/instant';
import type { Database } from '../database';
import { listAllJournalEntries } from '../journal-entries';
import { getProfile } from '../profile';
import { analysesTable, eventsTable, journalDraftsTable } from '../schema';
import { getStoredPreferences } from '../settings';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from './backup-schema';

/** Returns the content of a backup file: all saved data except the device's own settings. */
export function createBackupText(database: Database, now: Instant): string {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now,
    profile: getProfile(database),
    settings: getStoredPreferences(database),
    events: database.select().from(eventsTable).all(),
    analyses: database.select().from(analysesTable).all(),
    journalEntries: listAllJournalEntries(database),
    journalDrafts: database.select().from(journalDraftsTable).all(),
  };
  return JSON.stringify(backup, null, 2);
}
