import type { SavedAnalysis } from '../../src/database/analyses';
import type { Backup } from '../../src/database/backup/backup-schema';
import type { PlannedEvent } from '../../src/database/events';
import type { JournalDraft } from '../../src/database/journal-drafts';
import type { JournalEntry } from '../../src/database/journal-entries';
import type { Profile } from '../../src/database/profile';
import type { ScoredSegment } from '../../src/domain/timing/score';
import { PUNE } from './cities';

const CREATED_AT = Date.parse('2027-01-04T09:00:00+05:30');

let idCount = 0;

function generateId(prefix: string): string {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: generateId('profile'),
    name: 'Asha',
    birth: { date: '1990-05-14', time: '06:30', city: PUNE, utcOffsetSeconds: null },
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildRating(overrides: Partial<ScoredSegment> = {}): ScoredSegment {
  return {
    start: Date.parse('2027-01-13T07:09:00+05:30'),
    end: Date.parse('2027-01-13T08:05:00+05:30'),
    date: '2027-01-13',
    horaIndex: 0,
    horaLord: 'mercury',
    dayLord: 'mercury',
    choghadiya: 'labh',
    inauspiciousPeriod: null,
    score: 90,
    signal: 'supportive',
    factors: [
      { kind: 'base', points: 50 },
      { kind: 'category', category: 'communication', points: 20 },
      { kind: 'choghadiya', points: 15 },
      { kind: 'dayLord', points: 5 },
    ],
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<PlannedEvent> = {}): PlannedEvent {
  return {
    id: generateId('event'),
    title: 'Interview',
    category: 'communication',
    start: Date.parse('2027-01-13T07:30:00+05:30'),
    durationMinutes: 30,
    reminderLeadMinutes: null,
    city: PUNE,
    rating: buildRating(),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildAnalysis(overrides: Partial<SavedAnalysis> = {}): SavedAnalysis {
  return {
    id: generateId('analysis'),
    question: 'When should I talk to my manager?',
    category: 'communication',
    rangeDays: 30,
    hoursOption: 'active',
    hours: { start: '07:00', end: '22:00' },
    city: PUNE,
    result: {
      windows: [
        {
          ...buildRating(),
          moonFactors: {
            tarabala: { tara: 6, quality: 'good' },
            chandrabala: { house: 3, quality: 'good' },
          },
        },
      ],
      laterWindows: [],
      exclusions: ['outsideHours', 'inauspiciousPeriod'],
    },
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildJournalEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  return {
    id: generateId('entry'),
    text: 'A calm start to the week.',
    taggedInstant: CREATED_AT,
    timeZone: PUNE.timeZone,
    mahadashaLord: 'rahu',
    antardashaLord: 'jupiter',
    horaLord: 'saturn',
    isPastEvent: false,
    eventId: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildJournalDraft(overrides: Partial<JournalDraft> = {}): JournalDraft {
  return {
    key: generateId('draft'),
    text: 'An unfinished thought',
    entryId: null,
    pastEvent: null,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Returns a backup that holds only the data in overrides. */
export function buildBackup(overrides: Partial<Backup> = {}): Backup {
  return {
    format: 'vedic-timing-backup',
    version: 1,
    exportedAt: CREATED_AT,
    profile: null,
    settings: null,
    events: [],
    analyses: [],
    journalEntries: [],
    journalDrafts: [],
    ...overrides,
  };
}
