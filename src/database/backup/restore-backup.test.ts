import { sql } from 'drizzle-orm';

import backupV1 from '../../../test/fixtures/backup-v1.json';
import { buildJournalDraft, buildJournalEntry, buildProfile } from '../../../test/support/builders';
import { DELHI, LONDON } from '../../../test/support/cities';
import { createTestDatabase } from '../../../test/support/test-database';
import type { Database } from '../database';
import { listJournalDrafts, saveJournalDraft } from '../journal-drafts';
import { saveJournalEntry } from '../journal-entries';
import { getProfile, saveProfile } from '../profile';
import { getSettings, updateSettings } from '../settings';
import { type Backup, backupSchema } from './backup-schema';
import { createBackupText } from './create-backup';
import { restoreBackup } from './restore-backup';

const BACKUP = backupSchema.parse(backupV1);
const BEFORE_BACKUP = Date.parse('2026-01-01T00:00:00Z');
const AFTER_BACKUP = Date.parse('2028-01-01T00:00:00Z');

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function restoreFixture(overrides: Partial<Backup> = {}) {
  return restoreBackup(database, { ...BACKUP, ...overrides }, { replacesProfile: false });
}

function exportDatabase() {
  return JSON.parse(createBackupText(database, backupV1.exportedAt));
}

describe('on a fresh install', () => {
  it('stores everything in a backup of the first format', () => {
    const { format, version, ...expectedContent } = backupV1;

    restoreFixture();

    expect(exportDatabase()).toMatchObject(expectedContent);
  });

  it('completes onboarding', () => {
    restoreFixture();

    expect(getSettings(database).hasCompletedOnboarding).toBe(true);
  });

  it('leaves onboarding incomplete when the backup has no profile', () => {
    restoreFixture({ profile: null });

    expect(getSettings(database).hasCompletedOnboarding).toBe(false);
  });

  it('replaces settings that were written during onboarding', () => {
    updateSettings(database, { chartStyle: 'north' }, AFTER_BACKUP);

    restoreFixture();

    expect(getSettings(database).chartStyle).toBe('south');
  });
});

describe('settings after onboarding', () => {
  beforeEach(() => {
    updateSettings(database, { hasCompletedOnboarding: true, manualCity: DELHI }, BEFORE_BACKUP);
  });

  it('takes newer settings from the backup', () => {
    restoreFixture();

    expect(getSettings(database).manualCity).toEqual(LONDON);
  });

  it('keeps settings that were edited after the backup', () => {
    updateSettings(database, { chartStyle: 'north' }, AFTER_BACKUP);

    restoreFixture();

    expect(getSettings(database).chartStyle).toBe('north');
  });

  it('keeps the stored city when newer settings have none', () => {
    restoreFixture({ settings: BACKUP.settings && { ...BACKUP.settings, manualCity: null } });

    expect(getSettings(database)).toMatchObject({ chartStyle: 'south', manualCity: DELHI });
  });

  it('keeps the device position and its switch', () => {
    const deviceSettings = { deviceCity: DELHI, usesDeviceLocation: true };
    updateSettings(database, deviceSettings, BEFORE_BACKUP);

    restoreFixture();

    expect(getSettings(database)).toMatchObject(deviceSettings);
  });
});

describe('profile', () => {
  const otherBirth = { ...backupV1.profile.birth, date: '1985-11-02' };

  it('keeps different birth details unless replacesProfile is set', () => {
    saveProfile(database, buildProfile({ birth: otherBirth, updatedAt: BEFORE_BACKUP }));

    restoreFixture();

    expect(getProfile(database)?.birth).toEqual(otherBirth);
  });

  it('replaces even newer birth details when replacesProfile is set', () => {
    saveProfile(database, buildProfile({ birth: otherBirth, updatedAt: AFTER_BACKUP }));

    restoreBackup(database, BACKUP, { replacesProfile: true });

    expect(getProfile(database)).toEqual(backupV1.profile);
  });

  it.each([
    ['Asha', BEFORE_BACKUP],
    ['Ashu', AFTER_BACKUP],
  ])('keeps the newer name, %s, when the birth details are equal', (expectedName, updatedAt) => {
    saveProfile(database, buildProfile({ name: 'Ashu', updatedAt }));

    restoreFixture();

    expect(getProfile(database)?.name).toBe(expectedName);
  });
});

it('keeps a stored draft when the backup has a newer one with the same key', () => {
  saveJournalDraft(database, buildJournalDraft({ key: 'new', text: 'Stored', updatedAt: 1 }));

  restoreFixture({ journalDrafts: [buildJournalDraft({ key: 'new', updatedAt: 2 })] });

  expect(listJournalDrafts(database)).toContainEqual(
    expect.objectContaining({ key: 'new', text: 'Stored' }),
  );
});

it.each([
  { action: 'skips', age: 'older', updatedAt: 1, expectedCount: 0 },
  { action: 'adds', age: 'newer', updatedAt: 3, expectedCount: 1 },
])('$action a draft that is $age than its stored entry', ({ updatedAt, expectedCount }) => {
  saveJournalEntry(database, buildJournalEntry({ id: 'entry', updatedAt: 2 }));

  restoreFixture({ journalDrafts: [buildJournalDraft({ entryId: 'entry', updatedAt })] });

  expect(listJournalDrafts(database)).toHaveLength(expectedCount);
});

it('reports every row as unchanged on a second restore', () => {
  restoreFixture();

  expect(restoreFixture()).toEqual({ addedCount: 0, updatedCount: 0, unchangedCount: 6 });
});

it('rolls back every table when the last write fails', () => {
  database.run(sql`
    CREATE TRIGGER fail_third_entry BEFORE INSERT ON journal_entries
    WHEN (SELECT count(*) FROM journal_entries) = 2
    BEGIN SELECT RAISE(ABORT, 'write failed'); END`);
  const originalContent = exportDatabase();

  expect(restoreFixture).toThrow('write failed');
  expect(exportDatabase()).toEqual(originalContent);
});
