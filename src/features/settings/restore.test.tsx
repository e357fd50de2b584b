import { act, fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import {
  buildBackup,
  buildEvent,
  buildJournalEntry,
  buildProfile,
} from '../../../test/support/builders';
import { LONDON, PUNE } from '../../../test/support/cities';
import { pressButton } from '../../../test/support/press-button';
import { renderApp, type RenderAppOptions } from '../../../test/support/render-app';
import { renderSettingsPage } from '../../../test/support/settings-steps';
import type { Backup } from '../../database/backup/backup-schema';
import { getEvent } from '../../database/events';
import { listAllJournalEntries } from '../../database/journal-entries';
import { getProfile } from '../../database/profile';

const OTHER_PROFILE = buildProfile({
  birth: { date: '1969-07-15', time: '09:00', city: LONDON, utcOffsetSeconds: null },
});
/** Starts in the first hora of a Friday, but carries a Wednesday's rating. */
const UPCOMING_EVENT = buildEvent({
  start: Date.parse('2027-01-15T07:30+05:30'),
  reminderLeadMinutes: 15,
});

async function renderRestoreSheet(content: Partial<Backup>, options: RenderAppOptions = {}) {
  const app = await renderSettingsPage('Backup and restore', options);
  app.filePicker.setFile('backup.json', JSON.stringify(buildBackup(content)));
  await pressButton(app.user, 'Choose a backup file');
  return app;
}

it('shows what the file holds before writing', async () => {
  const { database } = await renderRestoreSheet({
    journalEntries: [buildJournalEntry(), buildJournalEntry()],
  });

  expect(screen.getByLabelText('In this backup')).toHaveTextContent(/Journal entries2Events0/);
  expect(listAllJournalEntries(database)).toEqual([]);
});

it('reports the added and updated rows', async () => {
  const entry = buildJournalEntry();
  const editedEntry = { ...entry, text: 'Edited', updatedAt: entry.updatedAt + 1 };
  const { toasts, user } = await renderRestoreSheet(
    { journalEntries: [editedEntry, buildJournalEntry()], events: [buildEvent()] },
    { journalEntries: [entry] },
  );

  await pressButton(user, 'Restore');

  expect(toasts).toEqual([{ kind: 'success', title: 'Restored 3 items' }]);
});

it('restores once on a double tap', async () => {
  const { toasts } = await renderRestoreSheet({ journalEntries: [buildJournalEntry()] });
  const button = screen.getByRole('button', { name: 'Restore' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(toasts).toEqual([{ kind: 'success', title: 'Restored 1 item' }]);
});

it.each([
  ['offset override', { utcOffsetSeconds: 17_460 }, /^Use the backup’s.*UTC\+4:51/],
  ['latitude', { city: { ...PUNE, latitude: 20 } }, /^Use the backup’s.*20\.00° N/],
])('shows the %s when nothing else in the birth details differs', async (_field, changes, name) => {
  const profile = buildProfile({ birth: { ...buildProfile().birth, ...changes } });

  await renderRestoreSheet({ profile });

  expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
});

it('keeps different birth details by default', async () => {
  const { database, user } = await renderRestoreSheet({ profile: OTHER_PROFILE });

  await pressButton(user, 'Restore');

  expect(getProfile(database)?.birth.date).toBe('1990-05-14');
});

it('replaces different birth details when the user chooses to', async () => {
  const { database, user } = await renderRestoreSheet({ profile: OTHER_PROFILE });

  await user.press(screen.getByRole('radio', { name: /^Use the backup’s/ }));
  await pressButton(user, 'Restore');

  expect(getProfile(database)?.birth.date).toBe('1969-07-15');
});

it('re-rates an upcoming event', async () => {
  const { database, user } = await renderRestoreSheet({ events: [UPCOMING_EVENT] });

  await pressButton(user, 'Restore');

  expect(getEvent(database, UPCOMING_EVENT.id)?.rating?.horaLord).toBe('venus');
});

it('rolls back the merge when re-rating fails', async () => {
  const { database, user } = await renderRestoreSheet(
    { events: [UPCOMING_EVENT] },
    { services: { logError: jest.fn() } },
  );
  database.run(
    sql`CREATE TRIGGER reject_update BEFORE UPDATE ON events BEGIN SELECT RAISE(ABORT, 'rejected'); END`,
  );

  await pressButton(user, 'Restore');

  expect(getEvent(database, UPCOMING_EVENT.id)).toBeNull();
});

it.each(['granted', 'undetermined'] as const)(
  'schedules a restored reminder when notification permission is %s',
  async (notificationPermission) => {
    const { notificationScheduler, user } = await renderRestoreSheet(
      { events: [UPCOMING_EVENT] },
      { notificationPermission },
    );

    await pressButton(user, 'Restore');

    expect(notificationScheduler.getScheduledNotifications()).toMatchObject([
      { deliveryInstant: Date.parse('2027-01-15T07:15+05:30') },
    ]);
  },
);

it('does not ask for notification permission when nothing needs it', async () => {
  const { notificationScheduler, user } = await renderRestoreSheet(
    { journalEntries: [buildJournalEntry()] },
    { notificationPermission: 'undetermined' },
  );

  await pressButton(user, 'Restore');

  expect(notificationScheduler.getPromptCount()).toBe(0);
});

it('shows a toast and keeps the sheet open when the write fails', async () => {
  const { failWrites, toasts, user } = await renderRestoreSheet({ events: [UPCOMING_EVENT] });
  failWrites(true);

  await pressButton(user, 'Restore');

  expect(toasts).toEqual([{ kind: 'error', title: 'Failed. Nothing changed.' }]);
  expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});

it('opens Now after a restore from the welcome screen', async () => {
  const { filePicker, user } = await renderApp({ profile: null });
  filePicker.setFile('backup.json', JSON.stringify(buildBackup({ profile: OTHER_PROFILE })));
  await pressButton(user, 'Restore a backup');

  await pressButton(user, 'Restore');

  expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
});
