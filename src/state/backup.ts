import { atom } from 'jotai';

import type { Backup } from '../database/backup/backup-schema';
import { createBackupText } from '../database/backup/create-backup';
import {
  type BackupError,
  MAXIMUM_BACKUP_BYTES,
  parseBackup,
} from '../database/backup/parse-backup';
import { restoreBackup, type RestoreOptions } from '../database/backup/restore-backup';
import { type BackupSummary, summarizeBackup } from '../database/backup/summarize-backup';
import { decodeFromUtc } from '../domain/time/civil-date';
import { currentInstantAtom } from './clock';
import { expectedNotificationsAtom } from './notifications/expected-notifications';
import { requestNotificationPermissionAtom } from './notifications/reconciler';
import { rerateUpcomingEvents } from './profile';
import { refreshAllTablesAtom } from './query';
import { databaseAtom, servicesAtom } from './store';

export interface PickedBackup {
  backup: Backup;
  summary: BackupSummary;
}

export type BackupFileError = BackupError | { cause: 'unreadable' };

export type BackupPickResult = PickedBackup | { error: BackupFileError };

/** Reads no derived state, so that it also works after a rendering error. */
export const exportBackupAtom = atom(null, async (get) => {
  const now = get(currentInstantAtom);
  const { date, time } = decodeFromUtc(now);
  const fileName = `vedic-timing-backup-${date}-${time.replace(':', '')}Z.json`;
  await get(servicesAtom).sharer.shareJsonFile(fileName, createBackupText(get(databaseAtom), now));
});

/** Validates a file of the user's choice, without writing. Resolves with null on cancellation. */
export const pickBackupAtom = atom(null, async (get): Promise<BackupPickResult | null> => {
  const services = get(servicesAtom);
  const file = await services.pickFile();
  if (file === null) {
    return null;
  }
  if (file.sizeBytes > MAXIMUM_BACKUP_BYTES) {
    return { error: { cause: 'tooLarge' } };
  }
  let text: string;
  try {
    text = await file.readText();
  } catch (error) {
    services.logError(error);
    return { error: { cause: 'unreadable' } };
  }
  const result = parseBackup(text);
  if ('error' in result) {
    return result;
  }
  return { backup: result.backup, summary: summarizeBackup(get(databaseAtom), result.backup) };
});

/** On a new phone, restored reminders and alerts are the first to need the permission. */
const requestPermissionIfNeededAtom = atom(null, async (get, set) => {
  if ((await get(expectedNotificationsAtom)).length > 0) {
    await set(requestNotificationPermissionAtom);
  }
});

/** Merges backup and re-rates the events that have not started, in one transaction. */
export const restoreBackupAtom = atom(null, (get, set, backup: Backup, options: RestoreOptions) => {
  const mergeCounts = get(databaseAtom).transaction((transaction) => {
    const counts = restoreBackup(transaction, backup, options);
    rerateUpcomingEvents(transaction, get(currentInstantAtom));
    return counts;
  });
  set(refreshAllTablesAtom);
  set(requestPermissionIfNeededAtom).catch(get(servicesAtom).logError);
  return mergeCounts;
});
