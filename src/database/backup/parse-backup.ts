import { z } from 'zod';

import { getItem } from '../../domain/array';
import { type Backup, BACKUP_VERSION, backupHeaderSchema, backupSchema } from './backup-schema';

/** Callers compare a file's size with this limit before they read it. */
export const MAXIMUM_BACKUP_BYTES = 100_000_000;

export type BackupError =
  | { cause: 'empty' | 'invalidJson' | 'otherFormat' | 'tooLarge' }
  | { cause: 'newerVersion'; version: number }
  /** path has the form 'events[3].city.timeZone'. */
  | { cause: 'invalidField'; path: string };

type BackupParseResult = { backup: Backup } | { error: BackupError };

/** Validates the content of a backup file. A truncated file has the cause 'invalidJson'. */
export function parseBackup(text: string): BackupParseResult {
  // Each UTF-16 code unit took at least one byte in the file.
  if (text.length > MAXIMUM_BACKUP_BYTES) {
    return { error: { cause: 'tooLarge' } };
  }
  // trim() also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    return { error: { cause: 'empty' } };
  }
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    return { error: { cause: 'invalidJson' } };
  }
  return validateBackup(value);
}

function validateBackup(value: unknown): BackupParseResult {
  if (!backupHeaderSchema.pick({ format: true }).safeParse(value).success) {
    return { error: { cause: 'otherFormat' } };
  }
  const header = backupHeaderSchema.safeParse(value);
  if (header.success && header.data.version > BACKUP_VERSION) {
    return { error: { cause: 'newerVersion', version: header.data.version } };
  }
  const result = backupSchema.safeParse(value);
  if (!result.success) {
    const path = z.core.toDotPath(getItem(result.error.issues, 0).path);
    return { error: { cause: 'invalidField', path } };
  }
  return { backup: result.data };
}
