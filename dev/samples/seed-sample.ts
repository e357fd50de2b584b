import type { Database } from '../../src/database/database';
import { saveProfile } from '../../src/database/profile';
import { updateSettings } from '../../src/database/settings';
import type { BirthDetails } from '../../src/domain/chart/birth-details';
import { createNatalContext } from '../../src/domain/chart/natal-context';
import type { LocalDateTime } from '../../src/domain/time/civil-date';
import type { Instant } from '../../src/domain/time/instant';
import type { PreviewParameters } from '../parameters';
import type { SampleCities } from './sample-cities';
import { seedGeneratedRows, seedSampleRecords } from './sample-records';

const DEFAULT_BIRTH: LocalDateTime = { date: '1990-05-14', time: '06:30' };

export function seedSample(
  database: Database,
  { sample, birth: { date, time } = DEFAULT_BIRTH, rows = 0 }: PreviewParameters,
  { birthCity, currentCity }: SampleCities,
  now: Instant,
): void {
  const birth: BirthDetails = {
    date,
    time: sample === 'unknown-time' ? null : time,
    city: birthCity,
    utcOffsetSeconds: null,
  };
  const manualCity = sample === 'no-city' ? null : currentCity;
  saveProfile(database, {
    id: crypto.randomUUID(),
    name: 'Asha',
    birth,
    createdAt: now,
    updatedAt: now,
  });
  updateSettings(
    database,
    { manualCity, usesDeviceLocation: false, hasCompletedOnboarding: true },
    now,
  );

  const context = { location: currentCity, natal: createNatalContext(birth), now };
  if (sample === 'full') {
    seedSampleRecords(database, context);
  }
  seedGeneratedRows(database, rows, context);
}
