import { buildAnalysis, buildEvent, buildProfile } from '../../../test/support/builders';
import { DELHI, LONDON, PUNE, TROMSO } from '../../../test/support/cities';
import { createTestDatabase } from '../../../test/support/test-database';
import { createNatalContext } from '../../domain/chart/natal-context';
import { findBestWindows } from '../../domain/timing/analysis';
import { ALL_HOURS } from '../../domain/timing/hour-range';
import { scoreInstant } from '../../domain/timing/timing-context';
import { saveAnalysis } from '../analyses';
import { saveEvent } from '../events';
import { updateSettings } from '../settings';
import { createBackupText } from './create-backup';
import { parseBackup } from './parse-backup';

const NOW = Date.parse('2027-01-09T06:00:00Z');

it.each([
  ['on the first supported date', PUNE, '1900-01-01T00:00:00Z'],
  ['just before midnight', LONDON, '2027-03-27T23:50:00Z'],
  ['during polar night', TROMSO, '2026-12-15T12:00:00Z'],
  ['on the last supported date', DELHI, '2100-12-31T15:00:00Z'],
])(
  'exports valid snapshots of what the domain computes %s',
  async (_name, location, isoInstant) => {
    const now = Date.parse(isoInstant);
    const context = { location, natal: createNatalContext(buildProfile().birth) };
    const result = findBestWindows(1, { context, category: 'planning', hours: ALL_HOURS, now });
    const rating = scoreInstant(now, context, 'planning');
    const database = await createTestDatabase();
    saveAnalysis(database, buildAnalysis({ result }));
    saveEvent(database, buildEvent({ rating }));

    const parsed = parseBackup(createBackupText(database, NOW));

    expect(parsed).toMatchObject({ backup: { analyses: [{ result }], events: [{ rating }] } });
  },
);

it('exports neither the device position nor its switch', async () => {
  const database = await createTestDatabase();
  updateSettings(database, { deviceCity: DELHI, usesDeviceLocation: true }, NOW);

  expect(createBackupText(database, NOW)).not.toMatch(/device|Delhi|28\.6356/i);
});
