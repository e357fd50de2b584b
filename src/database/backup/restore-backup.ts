import type { Database } from '../database';
import { type JournalDraft, listJournalDrafts, saveJournalDrafts } from '../journal-drafts';
import { getJournalEntry } from '../journal-entries';
import { getProfile, type Profile, saveProfile } from '../profile';
import {
  getSettings,
  getStoredPreferences,
  type StoredPreferences,
  updateSettings,
} from '../settings';
import type { Backup } from './backup-schema';
import { type MergeCounts, mergeRows } from './merge-rows';
import { areBirthDetailsEqual } from './summarize-backup';

export interface RestoreOptions {
  /** Whether the backup's profile replaces a stored one that has different birth details. */
  replacesProfile: boolean;
}

/** Merges backup into database in one transaction. The newer edit is kept and no row is deleted. */
export function restoreBackup(
  database: Database,
  backup: Backup,
  options: RestoreOptions,
): MergeCounts {
  return database.transaction((transaction) => {
    if (backup.settings) {
      mergePreferences(transaction, backup.settings);
    }
    if (backup.profile) {
      mergeProfile(transaction, backup.profile, options);
      updateSettings(transaction, { hasCompletedOnboarding: true }, backup.exportedAt);
    }
    addMissingDrafts(transaction, backup.journalDrafts);
    return mergeRows(transaction, backup);
  });
}

function mergePreferences(database: Database, preferences: StoredPreferences): void {
  const { updatedAt, ...changes } = preferences;
  const settings = getSettings(database);
  const isNewer = updatedAt > (getStoredPreferences(database)?.updatedAt ?? 0);
  if (isNewer || !settings.hasCompletedOnboarding) {
    const manualCity = changes.manualCity ?? settings.manualCity;
    updateSettings(database, { ...changes, manualCity }, updatedAt);
  }
}

function mergeProfile(database: Database, profile: Profile, options: RestoreOptions): void {
  const storedProfile = getProfile(database);
  if (storedProfile === null || shouldReplaceProfile(storedProfile, profile, options)) {
    saveProfile(database, profile);
  }
}

function shouldReplaceProfile(
  stored: Profile,
  restored: Profile,
  options: RestoreOptions,
): boolean {
  return areBirthDetailsEqual(stored.birth, restored.birth)
    ? restored.updatedAt > stored.updatedAt
    : options.replacesProfile;
}

/** A stored draft is never replaced: two drafts with one key can hold unrelated text. */
function addMissingDrafts(database: Database, drafts: JournalDraft[]): void {
  const storedKeys = new Set(listJournalDrafts(database).map((draft) => draft.key));
  const missingDrafts = drafts.filter(
    (draft) => !storedKeys.has(draft.key) && !isDraftStale(database, draft),
  );
  saveJournalDrafts(database, missingDrafts);
}

/** True when the draft's entry has a later edit, which saving the draft would overwrite. */
function isDraftStale(database: Database, { entryId, updatedAt }: JournalDraft): boolean {
  const entry = entryId === null ? null : getJournalEntry(database, entryId);
  return entry !== null && entry.updatedAt > updatedAt;
}
