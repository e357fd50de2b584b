import backupV1 from '../../../test/fixtures/backup-v1.json';
import { buildProfile } from '../../../test/support/builders';
import { PUNE } from '../../../test/support/cities';
import { createTestDatabase } from '../../../test/support/test-database';
import { saveProfile } from '../profile';
import { backupSchema } from './backup-schema';
import { summarizeBackup } from './summarize-backup';

const BACKUP = backupSchema.parse(backupV1);

it('returns the export instant, the profile and the row counts', async () => {
  const database = await createTestDatabase();

  expect(summarizeBackup(database, BACKUP)).toEqual({
    exportedAt: Date.parse('2027-01-09T06:00:00Z'),
    profile: backupV1.profile,
    eventCount: 2,
    analysisCount: 1,
    journalEntryCount: 3,
    hasDifferentBirthDetails: false,
  });
});

it.each([
  ['date', true, { date: '1990-05-15' }],
  ['time', true, { time: null }],
  ['UTC offset', true, { utcOffsetSeconds: 17_460 }],
  ['latitude', true, { city: { ...PUNE, latitude: 19 } }],
  ['longitude', true, { city: { ...PUNE, longitude: 74 } }],
  ['time zone', true, { city: { ...PUNE, timeZone: 'Asia/Karachi' } }],
  ['city name', false, { city: { ...PUNE, name: 'Poona' } }],
])('for another %s, sets hasDifferentBirthDetails to %s', async (_name, expected, changes) => {
  const database = await createTestDatabase();
  saveProfile(database, buildProfile({ birth: { ...backupV1.profile.birth, ...changes } }));

  expect(summarizeBackup(database, BACKUP).hasDifferentBirthDetails).toBe(expected);
});
