import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { createInjectedFailure } from '../../../dev/fakes/injected-failure';
import { pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';
import { createTestSqliteClient } from '../../../test/support/test-database';
import { getProfile } from '../../database/profile';

const TITLE = 'Your data could not be opened';

/** Without its record, the first migration runs again and fails on the existing tables. */
async function renderFailedMigration() {
  const app = await renderApp({ services: { logError: jest.fn() } });
  app.database.run(sql`DELETE FROM __drizzle_migrations`);
  const archiveDatabase = jest.spyOn(app.services, 'archiveDatabase');
  await app.relaunchApp();
  return { ...app, archiveDatabase };
}

it('appears for a file that is not a database', async () => {
  const openDatabase = () => createTestSqliteClient(Buffer.alloc(4096, 'x'));

  await renderApp({ services: { openDatabase, logError: jest.fn() } });

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

it('keeps the data when a migration fails', async () => {
  const { archiveDatabase, database } = await renderFailedMigration();

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(archiveDatabase).not.toHaveBeenCalled();
  expect(getProfile(database)?.name).toBe('Asha');
});

it('opens the app when a retry succeeds', async () => {
  const { relaunchApp, services, user } = await renderApp();
  jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(createInjectedFailure('openDatabase'));
  await relaunchApp();

  await pressButton(user, 'Try again');

  expect(await screen.findByRole('timer')).toBeOnTheScreen();
});

it('shares a copy of the file', async () => {
  const { sharer, user } = await renderFailedMigration();

  await pressButton(user, 'Save a copy of my data');

  expect(sharer.getDatabaseShareCount()).toBe(1);
});

it('shows a toast when sharing fails', async () => {
  const { sharer, toasts, user } = await renderFailedMigration();
  sharer.failSharing(true);

  await pressButton(user, 'Save a copy of my data');

  expect(toasts).toEqual([{ kind: 'error', title: 'Couldn’t share the copy' }]);
});

it('does not archive the file when the user cancels', async () => {
  const { archiveDatabase, user } = await renderFailedMigration();
  await pressButton(user, 'Start again');

  await pressButton(user, 'Cancel');

  expect(archiveDatabase).not.toHaveBeenCalled();
});

it('opens the welcome screen when the user confirms starting again', async () => {
  const { user } = await renderFailedMigration();
  await pressButton(user, 'Start again');

  await pressButton(user, 'Start again');

  expect(await screen.findByRole('button', { name: 'Enter birth details' })).toBeOnTheScreen();
});

it('shows a toast when archiving fails', async () => {
  const { archiveDatabase, toasts, user } = await renderFailedMigration();
  archiveDatabase.mockRejectedValue(createInjectedFailure('archiveDatabase'));
  await pressButton(user, 'Start again');

  await pressButton(user, 'Start again');

  expect(toasts).toEqual([{ kind: 'error', title: 'Couldn’t set data aside' }]);
});
