import { saveAnalysis, type SavedAnalysis } from '../../src/database/analyses';
import type { Database } from '../../src/database/database';
import { type PlannedEvent, saveEvent } from '../../src/database/events';
import { saveJournalEntry, type JournalEntry } from '../../src/database/journal-entries';
import { type Profile, saveProfile } from '../../src/database/profile';
import { type Settings, updateSettings } from '../../src/database/settings';
import { buildProfile } from './builders';
import { PUNE } from './cities';

export interface SeedData {
  /** Default: buildProfile(). null is a fresh install. */
  profile?: Profile | null;
  /** With a profile, these are applied over a completed onboarding with Pune as the city. */
  settings?: Partial<Settings>;
  events?: PlannedEvent[];
  journalEntries?: JournalEntry[];
  analyses?: SavedAnalysis[];
}

const ONBOARDED_SETTINGS = {
  manualCity: PUNE,
  usesDeviceLocation: false,
  hasCompletedOnboarding: true,
};

export function seedDatabase(database: Database, data: SeedData) {
  const { profile = buildProfile(), settings, events, journalEntries, analyses } = data;
  if (profile !== null) {
    saveProfile(database, profile);
    updateSettings(database, ONBOARDED_SETTINGS, Date.now());
  }
  if (settings !== undefined) {
    updateSettings(database, settings, Date.now());
  }
  events?.forEach((event) => saveEvent(database, event));
  journalEntries?.forEach((entry) => saveJournalEntry(database, entry));
  analyses?.forEach((analysis) => saveAnalysis(database, analysis));
}
