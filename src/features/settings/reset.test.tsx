import { screen } from '@testing-library/react-native';

import { createInjectedFailure } from '../../../dev/fakes/injected-failure';
import { buildAnalysis, buildEvent, buildJournalEntry } from '../../../test/support/builders';
import type { User } from '../../../test/support/pickers';
import { openTab, pressButton } from '../../../test/support/press-button';
import { DEFAULT_NOW, renderApp } from '../../../test/support/render-app';
import { renderSettings } from '../../../test/support/settings-steps';
import { createBackupText } from '../../database/backup/create-backup';
import { getProfile } from '../../database/profile';
import { MS_PER_HOUR } from '../../domain/time/instant';

const STORED_DATA = {
  events: [buildEvent({ start: DEFAULT_NOW + MS_PER_HOUR, reminderLeadMinutes: 15 })],
  analyses: [buildAnalysis()],
  journalEntries: [buildJournalEntry()],
  settings: {
    alerts: { horaLords: [], rahuKaal: true, morningSummary: true, chapterChanges: true },
  },
};

async function resetAllData(user: User) {
  await pressButton(user, 'Reset all data');
  await pressButton(user, 'Delete everything');
}

it('empties every table', async () => {
  const { database, user } = await renderSettings(STORED_DATA);

  await resetAllData(user);

  expect(JSON.parse(createBackupText(database, DEFAULT_NOW))).toMatchObject({
    profile: null,
    settings: null,
    events: [],
    analyses: [],
    journalEntries: [],
  });
});

it('returns to the welcome screen without an error from any mounted tab', async () => {
  const { advanceTime, services, user } = await renderApp(STORED_DATA);
  for (const tabName of ['Day', 'Chapters', 'Plan', 'Journal']) {
    await openTab(user, tabName);
  }
  await pressButton(user, 'Settings');

  await resetAllData(user);
  await advanceTime(MS_PER_HOUR);

  expect(screen.getByRole('button', { name: 'Enter birth details' })).toBeOnTheScreen();
  expect(services.logError).not.toHaveBeenCalled();
});

it('cancels pending notifications', async () => {
  const { notificationScheduler, user } = await renderSettings(STORED_DATA);
  expect(notificationScheduler.getScheduledNotifications()).not.toEqual([]);

  await resetAllData(user);

  expect(notificationScheduler.getScheduledNotifications()).toEqual([]);
});

it('dismisses delivered notifications', async () => {
  const { advanceTime, notificationScheduler, user } = await renderSettings(STORED_DATA);
  await advanceTime(MS_PER_HOUR);
  expect(notificationScheduler.getDeliveredNotifications()).not.toEqual([]);

  await resetAllData(user);

  expect(notificationScheduler.getDeliveredNotifications()).toEqual([]);
});

it.each(['deleteCachedFiles', 'deleteArchivedDatabases'] as const)('calls %s', async (name) => {
  const { services, user } = await renderSettings();

  await resetAllData(user);

  expect(services[name]).toHaveBeenCalledTimes(1);
});

it('keeps the data when the user cancels', async () => {
  const { database, user } = await renderSettings();
  await pressButton(user, 'Reset all data');

  await pressButton(user, 'Cancel');

  expect(getProfile(database)?.name).toBe('Asha');
});

it('shows a toast and deletes nothing when the write fails', async () => {
  const { database, failWrites, services, toasts, user } = await renderSettings();
  failWrites(true);

  await resetAllData(user);

  expect(toasts).toEqual([{ kind: 'error', title: 'Couldn’t delete. Try again.' }]);
  expect(getProfile(database)?.name).toBe('Asha');
  expect(services.deleteCachedFiles).not.toHaveBeenCalled();
});

it('reports files that could not be deleted', async () => {
  const { toasts, user } = await renderSettings({
    services: {
      deleteCachedFiles: () => Promise.reject(createInjectedFailure('deleteCachedFiles')),
    },
  });

  await resetAllData(user);

  expect(toasts).toEqual([{ kind: 'error', title: 'Deleted, but traces remain' }]);
});

it('deletes archived databases even when cached files cannot be deleted', async () => {
  const { services, user } = await renderSettings({
    services: {
      deleteCachedFiles: () => Promise.reject(createInjectedFailure('deleteCachedFiles')),
    },
  });

  await resetAllData(user);

  expect(services.deleteArchivedDatabases).toHaveBeenCalledTimes(1);
});
