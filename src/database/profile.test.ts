import { buildProfile } from '../../test/support/builders';
import { createTestDatabase } from '../../test/support/test-database';
import type { Database } from './database';
import { getProfile, saveProfile } from './profile';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('returns null before a profile is saved', () => {
  expect(getProfile(database)).toBeNull();
});

it('replaces the profile with one that has another id', () => {
  const replacement = buildProfile({ id: 'second', name: null });
  saveProfile(database, buildProfile({ id: 'first', name: 'Asha' }));

  saveProfile(database, replacement);

  expect(getProfile(database)).toEqual(replacement);
});

it('discards a profile saved in a transaction that throws', () => {
  const runTransaction = () =>
    database.transaction((transaction) => {
      saveProfile(transaction, buildProfile());
      throw new Error('write failed');
    });

  expect(runTransaction).toThrow('write failed');
  expect(getProfile(database)).toBeNull();
});
