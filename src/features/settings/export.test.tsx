import { screen } from '@testing-library/react-native';

import { buildJournalEntry } from '../../../test/support/builders';
import { pressButton } from '../../../test/support/press-button';
import { renderSettingsPage } from '../../../test/support/settings-steps';

async function renderExportWarning() {
  const app = await renderSettingsPage('Backup and restore', {
    journalEntries: [buildJournalEntry({ text: 'शुभ दिन' })],
  });
  await pressButton(app.user, 'Export a backup');
  return app;
}

it('says that the file is readable before sharing it', async () => {
  const { sharer } = await renderExportWarning();

  expect(screen.getByText(/birth details and journal in readable form/)).toBeOnTheScreen();
  expect(sharer.getSharedFiles()).toEqual([]);
});

it('shares nothing when the user cancels', async () => {
  const { sharer, user } = await renderExportWarning();

  await pressButton(user, 'Cancel');

  expect(sharer.getSharedFiles()).toEqual([]);
});

it('shares the saved data', async () => {
  const { sharer, user } = await renderExportWarning();

  await pressButton(user, 'Export');

  expect(JSON.parse(sharer.getSharedFiles()[0].content)).toMatchObject({
    profile: { name: 'Asha' },
    journalEntries: [{ text: 'शुभ दिन' }],
  });
});

it('names the file with the UTC date and time', async () => {
  const { sharer, user } = await renderExportWarning();

  await pressButton(user, 'Export');

  expect(sharer.getSharedFiles()[0].fileName).toBe('vedic-timing-backup-2027-01-14-0822Z.json');
});

it('shows a toast when sharing fails', async () => {
  const { sharer, toasts, user } = await renderExportWarning();
  sharer.failSharing(true);

  await pressButton(user, 'Export');

  expect(toasts).toEqual([{ kind: 'error', title: 'Couldn’t export the backup' }]);
});
