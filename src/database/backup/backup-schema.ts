import { z } from 'zod';

import { ANALYSIS_RANGES } from '../../domain/timing/analysis';
import { HOURS_OPTIONS } from '../../domain/timing/hour-range';
import type { SavedAnalysis } from '../analyses';
import type { PlannedEvent } from '../events';
import type { JournalDraft } from '../journal-drafts';
import type { JournalEntry } from '../journal-entries';
import {
  MAXIMUM_DURATION_MINUTES,
  MINIMUM_DURATION_MINUTES,
  REMINDER_LEAD_MINUTES,
} from '../limits';
import type { Profile } from '../profile';
import { CHART_STYLES } from '../schema';
import type { StoredPreferences } from '../settings';
import {
  analysisResultSchema,
  birthDetailsSchema,
  categorySchema,
  citySchema,
  horaLordSchema,
  hourRangeSchema,
  instantSchema,
  planetSchema,
  scoredSegmentSchema,
  timestampSchema,
  timeZoneSchema,
} from './value-schemas';

export const BACKUP_FORMAT = 'vedic-timing-backup';
export const BACKUP_VERSION = 1;

const idSchema = z.string().min(1);
/** The forms' length limits do not apply: one long value would make the whole file invalid. */
const userTextSchema = z.string();

const profileSchema: z.ZodType<Profile> = z.object({
  id: idSchema,
  name: userTextSchema.nullable(),
  birth: birthDetailsSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const preferencesSchema: z.ZodType<StoredPreferences> = z.object({
  manualCity: citySchema.nullable(),
  uses24HourClock: z.boolean().nullable(),
  activeHours: hourRangeSchema,
  chartStyle: z.enum(CHART_STYLES),
  alerts: z.object({
    horaLords: z.array(horaLordSchema),
    rahuKaal: z.boolean(),
    morningSummary: z.boolean(),
    chapterChanges: z.boolean(),
  }),
  updatedAt: timestampSchema,
});

const eventSchema: z.ZodType<PlannedEvent> = z.object({
  id: idSchema,
  title: userTextSchema,
  category: categorySchema,
  start: instantSchema,
  durationMinutes: z.int().min(MINIMUM_DURATION_MINUTES).max(MAXIMUM_DURATION_MINUTES),
  reminderLeadMinutes: z.literal(REMINDER_LEAD_MINUTES).nullable(),
  city: citySchema,
  rating: scoredSegmentSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const analysisSchema: z.ZodType<SavedAnalysis> = z.object({
  id: idSchema,
  question: userTextSchema,
  category: categorySchema,
  rangeDays: z.literal(ANALYSIS_RANGES),
  hoursOption: z.enum(HOURS_OPTIONS),
  hours: hourRangeSchema,
  city: citySchema,
  result: analysisResultSchema,
  createdAt: timestampSchema,
});

const journalEntrySchema: z.ZodType<JournalEntry> = z.object({
  id: idSchema,
  text: userTextSchema,
  taggedInstant: instantSchema,
  timeZone: timeZoneSchema,
  mahadashaLord: planetSchema,
  antardashaLord: planetSchema,
  horaLord: horaLordSchema.nullable(),
  isPastEvent: z.boolean(),
  eventId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const journalDraftSchema: z.ZodType<JournalDraft> = z.object({
  key: idSchema,
  text: userTextSchema,
  entryId: idSchema.nullable(),
  pastEvent: z
    .object({ instant: instantSchema, city: citySchema, eventId: idSchema.nullable() })
    .nullable(),
  updatedAt: timestampSchema,
});

/** The fields that every version of the format has. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

export const backupSchema = backupHeaderSchema.extend({
  exportedAt: timestampSchema,
  profile: profileSchema.nullable(),
  settings: preferencesSchema.nullable(),
  events: z.array(eventSchema).refine((rows) => hasUniqueValues(rows, 'id')),
  analyses: z.array(analysisSchema).refine((rows) => hasUniqueValues(rows, 'id')),
  journalEntries: z.array(journalEntrySchema).refine((rows) => hasUniqueValues(rows, 'id')),
  journalDrafts: z.array(journalDraftSchema).refine((rows) => hasUniqueValues(rows, 'key')),
});

export type Backup = z.infer<typeof backupSchema>;

function hasUniqueValues<Row>(rows: Row[], field: keyof Row): boolean {
  return new Set(rows.map((row) => row[field])).size === rows.length;
}
