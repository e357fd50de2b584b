import { createBackupText } from '../src/database/backup/create-backup';
import { parseBackup } from '../src/database/backup/parse-backup';
import { createDatabase } from '../src/database/database';
import { runAnalysisAtom } from '../src/features/analysis/analysis-atoms';
import { restoreBackupAtom } from '../src/state/backup';
import { enableDeviceLocationAtom } from '../src/state/device-location';
import { saveEventAtom } from '../src/state/events';
import { addJournalEntryAtom } from '../src/state/journal';
import { currentCityAtom } from '../src/state/location';
import { type AppStore, createAppStore, databaseAtom } from '../src/state/store';
import { buildAnalysis, buildEvent, buildProfile } from './support/builders';
import { TROMSO } from './support/cities';
import type { RenderAppOptions } from './support/render-app';
import { seedDatabase } from './support/seed-database';
import { createTestSqliteClient } from './support/test-database';
import { createTestDevice } from './support/test-device';

// The rows come from the app's own write atoms, so they hold the engine's real output.

const { birth } = buildProfile();

function buildManualCity(latitude: number, longitude: number, timeZone: string) {
  return { name: 'गाँव', region: null, country: null, latitude, longitude, timeZone };
}

async function createTestStore(options: RenderAppOptions = {}) {
  jest
    .spyOn(Date, 'now')
    .mockReturnValue(new Date(options.now ?? '2027-01-14T08:22:30.123Z').getTime());
  const client = await createTestSqliteClient();
  const database = await createDatabase(client);
  seedDatabase(database, options);
  return createAppStore({ database, services: createTestDevice(client, options).services });
}

function exportText(store: AppStore) {
  return createBackupText(store.get(databaseAtom), Date.now());
}

/** Restores text on a fresh install, and returns the parsed export of that install. */
async function restoreAndExport(text: string) {
  const result = parseBackup(text);
  if ('error' in result) {
    throw new Error(`parseBackup returned ${JSON.stringify(result.error)}`);
  }
  const store = await createTestStore({ profile: null, now: Date.now() });
  store.set(restoreBackupAtom, result.backup, { replacesProfile: false });
  return JSON.parse(exportText(store));
}

it('restores emoji text at the length limit of each field', async () => {
  const store = await createTestStore({ profile: buildProfile({ name: '🙏'.repeat(30) }) });
  store.set(saveEventAtom, buildEvent({ title: '🙏'.repeat(40) }));
  store.set(runAnalysisAtom, buildAnalysis({ question: '🙏'.repeat(140) }));
  store.set(addJournalEntryAtom, { id: 'entry', text: '🙏'.repeat(2500), pastEvent: null });

  const text = exportText(store);

  expect(await restoreAndExport(text)).toEqual(JSON.parse(text));
});

it.each([
  ['1900-01-01T00:00+11:30', buildManualCity(-36.85, 180, 'Pacific/Auckland')],
  ['2100-12-31T23:59-11:00', buildManualCity(-14.28, -180, 'Pacific/Pago_Pago')],
  ['2027-06-21T12:00Z', buildManualCity(90, 0, 'Arctic/Longyearbyen')],
  ['2027-03-21T12:00Z', buildManualCity(-90, 0, 'Antarctica/McMurdo')],
])('restores an event at %s with manual coordinates', async (start, city) => {
  const store = await createTestStore();
  store.set(saveEventAtom, buildEvent({ start: Date.parse(start), durationMinutes: 1440, city }));

  const text = exportText(store);

  expect(await restoreAndExport(text)).toEqual(JSON.parse(text));
});

it.each(['Asia/Calcutta', 'GMT+05:30', 'Etc/GMT-14', 'GMT'])(
  'restores rows that were saved in the device time zone %s',
  async (timeZone) => {
    const store = await createTestStore({ timeZone, locationPermission: 'granted' });
    await store.set(enableDeviceLocationAtom);
    store.set(saveEventAtom, buildEvent({ city: store.get(currentCityAtom) }));
    store.set(addJournalEntryAtom, { id: 'entry', text: 'Arrived', pastEvent: null });

    const text = exportText(store);

    expect(await restoreAndExport(text)).toEqual(JSON.parse(text));
  },
);

it.each([
  ['only later windows', { now: '2027-01-14T23:50+05:30' }, { rangeDays: 1 }],
  ['no window', { now: '2026-12-10T12:00Z' }, { rangeDays: 7, city: TROMSO }],
  ['polar and ordinary dates', { now: '2027-01-01T12:00Z' }, { city: TROMSO }],
  ['no tarabala', { profile: buildProfile({ birth: { ...birth, time: null } }) }, {}],
  ['a range that ends after 2100', { now: '2100-12-31T06:00+05:30' }, { hoursOption: 'any' }],
])('restores an analysis with %s', async (_shape, options, request) => {
  const store = await createTestStore(options);
  store.set(runAnalysisAtom, buildAnalysis(request));

  const text = exportText(store);

  expect(await restoreAndExport(text)).toEqual(JSON.parse(text));
});

it('restores a backup from a device whose clock has reset to 1970', async () => {
  const store = await createTestStore({ now: '1970-01-01T00:05Z' });
  store.set(addJournalEntryAtom, { id: 'entry', text: 'New battery', pastEvent: null });

  const text = exportText(store);

  expect(await restoreAndExport(text)).toEqual(JSON.parse(text));
});
