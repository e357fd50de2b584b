import * as fc from 'fast-check';

import {
  buildAnalysis,
  buildEvent,
  buildJournalDraft,
  buildJournalEntry,
  buildProfile,
} from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/test-database';
import { HORA_LORDS, PLANETS } from '../../domain/astronomy/planet';
import { ANALYSIS_RANGES } from '../../domain/timing/analysis';
import { CATEGORIES } from '../../domain/timing/category';
import { ALL_HOURS, HOURS_OPTIONS } from '../../domain/timing/hour-range';
import { getAnalysis, saveAnalyses } from '../analyses';
import type { Database } from '../database';
import { getEvent, saveEvents } from '../events';
import { listJournalDrafts, saveJournalDrafts } from '../journal-drafts';
import { getJournalEntry, saveJournalEntries } from '../journal-entries';
import { getProfile, saveProfile } from '../profile';
import { getStoredPreferences, updateSettings } from '../settings';
import { createBackupText } from './create-backup';
import { parseBackup } from './parse-backup';
import { restoreBackup } from './restore-backup';

const NOW = Date.parse('2027-01-09T06:00:00Z');
const SPECIAL_FRAGMENTS = [
  '🙏🏽',
  'शांति',
  '"',
  "'",
  '%',
  '_',
  '\\',
  '\r\n',
  'e\u0301',
  '\u2028',
  ' ',
];

/** drizzle throws on the null-prototype objects that fc.record generates by default. */
function createRecordArbitrary<Value>(model: { [Key in keyof Value]: fc.Arbitrary<Value[Key]> }) {
  return fc.record(model, { noNullPrototype: true });
}

/** Every special fragment, in any order, followed by arbitrary Unicode. */
const textArbitrary = fc
  .tuple(
    fc.shuffledSubarray(SPECIAL_FRAGMENTS, { minLength: SPECIAL_FRAGMENTS.length }),
    fc.string({ unit: 'grapheme', maxLength: 8 }),
  )
  .map(([fragments, suffix]) => fragments.join('') + suffix);

const instantArbitrary = fc.integer({
  min: Date.parse('1900-01-01T00:00:00+14:00'),
  max: Date.parse('2100-12-31T23:59:00-12:00'),
});

const cityArbitrary = createRecordArbitrary({
  name: textArbitrary,
  region: fc.option(textArbitrary),
  country: fc.option(textArbitrary),
  latitude: fc.integer({ min: -90e7, max: 90e7 }).map((value) => value / 1e7),
  longitude: fc.integer({ min: -180e7, max: 180e7 }).map((value) => value / 1e7),
  timeZone: fc.constantFrom('Asia/Kolkata', 'Asia/Calcutta', 'America/St_Johns', 'UTC'),
});

const profileArbitrary = createRecordArbitrary({
  name: fc.option(textArbitrary),
  birth: createRecordArbitrary({
    date: fc.constantFrom('1900-01-01', '2000-02-29'),
    time: fc.constantFrom('00:00', '23:59', null),
    city: cityArbitrary,
    utcOffsetSeconds: fc.option(fc.integer({ min: -50_400, max: 50_400 })),
  }),
});

const preferencesArbitrary = createRecordArbitrary({
  manualCity: fc.option(cityArbitrary),
  uses24HourClock: fc.option(fc.boolean()),
  activeHours: fc.constantFrom(ALL_HOURS, { start: '22:00', end: '06:30' }),
  chartStyle: fc.constantFrom('north', 'south'),
  alerts: createRecordArbitrary({
    horaLords: fc.subarray([...HORA_LORDS]),
    rahuKaal: fc.boolean(),
    morningSummary: fc.boolean(),
    chapterChanges: fc.boolean(),
  }),
});

const eventArbitrary = createRecordArbitrary({
  title: textArbitrary,
  category: fc.constantFrom(...CATEGORIES),
  start: instantArbitrary,
  durationMinutes: fc.integer({ min: 5, max: 1440 }),
  reminderLeadMinutes: fc.constantFrom(null, 5, 15, 30, 60),
  city: cityArbitrary,
  updatedAt: instantArbitrary,
});

const analysisArbitrary = createRecordArbitrary({
  question: textArbitrary,
  rangeDays: fc.constantFrom(...ANALYSIS_RANGES),
  hoursOption: fc.constantFrom(...HOURS_OPTIONS),
  city: cityArbitrary,
});

const entryArbitrary = createRecordArbitrary({
  text: textArbitrary,
  taggedInstant: instantArbitrary,
  mahadashaLord: fc.constantFrom(...PLANETS),
  horaLord: fc.constantFrom(null, ...HORA_LORDS),
  isPastEvent: fc.boolean(),
  eventId: fc.option(fc.uuid()),
});

const draftArbitrary = createRecordArbitrary({
  text: textArbitrary,
  entryId: fc.option(fc.uuid()),
  pastEvent: fc.option(
    createRecordArbitrary({
      instant: instantArbitrary,
      city: cityArbitrary,
      eventId: fc.option(fc.uuid()),
    }),
  ),
});

const contentArbitrary = createRecordArbitrary({
  profile: profileArbitrary.map(buildProfile),
  preferences: preferencesArbitrary,
  events: fc.array(eventArbitrary.map(buildEvent)),
  analyses: fc.array(analysisArbitrary.map(buildAnalysis)),
  entries: fc.array(entryArbitrary.map(buildJournalEntry)),
  drafts: fc.array(draftArbitrary.map(buildJournalDraft)),
});

/** Returns a new database restored from the backup text of source. */
async function copyThroughBackup(source: Database) {
  const result = parseBackup(createBackupText(source, NOW));
  if ('error' in result) {
    throw new Error(`parseBackup returned ${JSON.stringify(result.error)}`);
  }
  const copy = await createTestDatabase();
  restoreBackup(copy, result.backup, { replacesProfile: false });
  return copy;
}

it('restores any exported content without loss', async () => {
  const property = fc.asyncProperty(contentArbitrary, async (content) => {
    const source = await createTestDatabase();
    saveProfile(source, content.profile);
    updateSettings(source, content.preferences, NOW);
    saveEvents(source, content.events);
    saveAnalyses(source, content.analyses);
    saveJournalEntries(source, content.entries);
    saveJournalDrafts(source, content.drafts);

    const copy = await copyThroughBackup(source);

    expect({
      profile: getProfile(copy),
      preferences: getStoredPreferences(copy),
      events: content.events.map(({ id }) => getEvent(copy, id)),
      analyses: content.analyses.map(({ id }) => getAnalysis(copy, id)),
      entries: content.entries.map(({ id }) => getJournalEntry(copy, id)),
      drafts: content.drafts.map(({ key }) =>
        listJournalDrafts(copy).find((draft) => draft.key === key),
      ),
    }).toEqual({ ...content, preferences: { ...content.preferences, updatedAt: NOW } });
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
