import { screen } from '@testing-library/react-native';

import { createInjectedFailure } from '../../../dev/fakes/injected-failure';
import { buildBackup, buildEvent } from '../../../test/support/builders';
import { pressButton } from '../../../test/support/press-button';
import { DEFAULT_NOW } from '../../../test/support/render-app';
import { renderSettingsPage } from '../../../test/support/settings-steps';
import { createBackupText } from '../../database/backup/create-backup';
import type { Services } from '../../services';

const BACKUP = buildBackup({ events: [buildEvent()] });

function renderWithPicker(pickFile: Services['pickFile']) {
  return renderSettingsPage('Backup and restore', { services: { pickFile } });
}

it.each([
  ['That file is empty', ''],
  ['That file is incomplete or not a backup', JSON.stringify(BACKUP).slice(0, -20)],
  ['That file is from another app', '{"notes": []}'],
  ['That backup is from a newer version', JSON.stringify({ ...BACKUP, version: 2 })],
  ['That backup is damaged', JSON.stringify({ ...BACKUP, journalEntries: [{}] })],
])('shows "%s" and changes nothing', async (expectedTitle, fileText) => {
  const { database, filePicker, user } = await renderSettingsPage('Backup and restore');
  const initialContent = createBackupText(database, DEFAULT_NOW);
  filePicker.setFile('backup.json', fileText);

  await pressButton(user, 'Choose a backup file');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(createBackupText(database, DEFAULT_NOW)).toBe(initialContent);
});

it('rejects a file over 100 MB without reading it', async () => {
  const file = { name: 'video.mp4', sizeBytes: 100_000_001, readText: jest.fn() };
  const { user } = await renderWithPicker(async () => file);

  await pressButton(user, 'Choose a backup file');

  expect(screen.getByText(/^A backup can be up to 100 MB/)).toBeOnTheScreen();
  expect(file.readText).not.toHaveBeenCalled();
});

it('reports a file as unreadable when readText rejects', async () => {
  const readText = () => Promise.reject(createInjectedFailure('readText'));
  const { user } = await renderWithPicker(async () => ({ name: 'a.jpg', sizeBytes: 10, readText }));

  await pressButton(user, 'Choose a backup file');

  expect(screen.getByText('That file could not be read')).toBeOnTheScreen();
});

it('shows a toast when the picker rejects', async () => {
  const { toasts, user } = await renderWithPicker(() =>
    Promise.reject(createInjectedFailure('pickFile')),
  );

  await pressButton(user, 'Choose a backup file');

  expect(toasts).toEqual([{ kind: 'error', title: 'Couldn’t open that file' }]);
});

it('shows no message when the user cancels the picker', async () => {
  const { toasts, user } = await renderWithPicker(async () => null);

  await pressButton(user, 'Choose a backup file');

  expect(toasts).toEqual([]);
  expect(screen.queryByText(/Nothing was changed/)).toBeNull();
});
