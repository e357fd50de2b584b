import moment from 'moment-timezone';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createTestSqliteClient } from '../../../test/support/test-database';
import { CITY_DATABASE_VERSION } from './version';

const assetBytes = readFileSync('assets/cities.db');

async function selectColumn(source: string) {
  const client = await createTestSqliteClient(assetBytes);
  return client.prepareSync(source).executeForRawResultSync([]).getAllSync().flat();
}

describe('assets/cities.db', () => {
  it('has the digest that CITY_DATABASE_VERSION names', () => {
    const digest = createHash('sha256').update(assetBytes).digest('hex');

    expect(digest.slice(0, 8)).toBe(CITY_DATABASE_VERSION);
  });

  it('uses only time zones that moment-timezone defines', async () => {
    const timeZones = await selectColumn('SELECT name FROM time_zones');

    expect(timeZones.length).toBeGreaterThan(300);
    expect(moment.tz.names()).toEqual(expect.arrayContaining(timeZones));
  });

  it('assigns Asia/Kolkata to every city in India', async () => {
    const timeZones = await selectColumn(`
      SELECT DISTINCT time_zones.name FROM cities
      JOIN regions ON regions.id = region_id
      JOIN time_zones ON time_zones.id = time_zone_id
      WHERE country_code = 'IN'
    `);

    expect(timeZones).toEqual(['Asia/Kolkata']);
  });
});
