import { readFileSync } from 'node:fs';

import { MAXIMUM_BACKUP_BYTES, parseBackup } from './parse-backup';

const TEXT_V1 = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const BACKUP_V1 = JSON.parse(TEXT_V1);

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

/** Returns the fixture's text with value at path, such as 'events[0].title'. */
function replaceField(path: string, value: unknown) {
  const backup = JSON.parse(TEXT_V1);
  const keys = path.split(/\W+/);
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], backup);
  parent[String(keys.at(-1))] = value;
  return JSON.stringify(backup);
}

it('reads a backup of the first format', () => {
  expect(parseBackup(TEXT_V1)).toEqual({ backup: BACKUP_V1 });
});

it.each([
  ['a byte order mark', `\uFEFF${TEXT_V1}`],
  ['CRLF line endings', TEXT_V1.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(BACKUP_V1, null, '\t')],
  ['no whitespace', JSON.stringify(BACKUP_V1)],
  ['reversed key order', JSON.stringify(BACKUP_V1, reverseKeys)],
])('reads the same backup from a file with %s', (_name, text) => {
  expect(parseBackup(text)).toEqual({ backup: BACKUP_V1 });
});

it.each([
  ['an empty file', 'empty', ''],
  ['a file of whitespace', 'empty', '\uFEFF \r\n'],
  ['a truncated file', 'invalidJson', TEXT_V1.slice(0, 2000)],
  ['a CSV file', 'invalidJson', 'date,text\n2027-01-01,Hello'],
  ["another app's JSON", 'otherFormat', '{"format":"notes","version":7}'],
  ['a JSON array', 'otherFormat', '[]'],
  ['JSON null', 'otherFormat', 'null'],
])('rejects %s with the cause %s', (_name, cause, text) => {
  expect(parseBackup(text)).toEqual({ error: { cause } });
});

it('rejects text over the size limit', () => {
  const text = ' '.repeat(MAXIMUM_BACKUP_BYTES + 1);

  expect(parseBackup(text)).toEqual({ error: { cause: 'tooLarge' } });
});

it('reports a newer version without validating its fields', () => {
  const text = '{"format":"vedic-timing-backup","version":2,"profiles":[]}';

  expect(parseBackup(text)).toEqual({ error: { cause: 'newerVersion', version: 2 } });
});

it.each([
  ['version', '1'],
  ['profile.birth.date', '1990-02-30'],
  ['profile.birth.date', '1899-12-31'],
  ['profile.birth.date', '14/05/1990'],
  ['profile.birth.time', '24:00'],
  ['profile.birth.utcOffsetSeconds', 90_000],
  ['profile.birth.city.latitude', 91],
  ['profile.birth.city.timeZone', 'Asia/Pune'],
  ['settings.activeHours.start', '7am'],
  ['events', undefined],
  ['events[0].start', 9e15],
  ['events[0].durationMinutes', 1441],
  ['events[0].reminderLeadMinutes', 7],
  ['events[0].rating.horaLord', 'rahu'],
  ['analyses[0].result.windows[0].moonFactors.tarabala.tara', 10],
  ['journalEntries[1].text', null],
  ['journalEntries[1].timeZone', 'constructor'],
  ['journalEntries[1].mahadashaLord', 'pluto'],
])('names %s when its value is %j', (path, value) => {
  expect(parseBackup(replaceField(path, value))).toEqual({
    error: { cause: 'invalidField', path },
  });
});

it('rejects two entries with one id', () => {
  const text = replaceField('journalEntries[1].id', BACKUP_V1.journalEntries[0].id);

  expect(parseBackup(text)).toEqual({ error: { cause: 'invalidField', path: 'journalEntries' } });
});

it.each(['exportedAt', 'profile.createdAt', 'journalEntries[0].updatedAt'])(
  'rejects %s in seconds',
  (path) => {
    const text = replaceField(path, 1_799_474_400);

    expect(parseBackup(text)).toEqual({ error: { cause: 'invalidField', path } });
  },
);

it.each(['profile.name', 'events[0].title', 'analyses[0].question', 'journalEntries[0].text'])(
  'accepts %s over the length limit of its form',
  (path) => {
    const text = replaceField(path, 'a'.repeat(5001));

    expect(parseBackup(text)).toEqual({ backup: JSON.parse(text) });
  },
);

it('drops a device setting that was added to the file', () => {
  const text = replaceField('settings.usesDeviceLocation', true);

  expect(parseBackup(text)).toEqual({ backup: BACKUP_V1 });
});
