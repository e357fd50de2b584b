import { expect, type FileChooser, type Page } from '@playwright/test';

import { checkState } from '../support/check-state';
import { test } from '../support/fixtures';
import { answerConfirmation, openPreview, pressButton } from '../support/steps';

const BACKUP_PATH = 'test/fixtures/backup-v1.json';
const TRUNCATED_FILE = {
  name: 'backup.json',
  mimeType: 'application/json',
  buffer: Buffer.from('{"format": "vedic-timing-backup", "ver'),
};

async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

async function openBackupScreen(page: Page, parameters: Parameters<typeof openPreview>[1]) {
  await openPreview(page, parameters);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Backup and restore/);
}

test('an exported file can be restored', async ({ page }) => {
  await openBackupScreen(page, { sample: 'full' });
  await checkState(page, 'backup');
  await pressButton(page, 'Export a backup');
  await checkState(page, 'backup-export-warning');
  const download = page.waitForEvent('download');
  await answerConfirmation(page, 'Export');
  await chooseFile(page, 'Choose a backup file', await (await download).path());
  await expect(page.getByText('In this backup')).toBeVisible();
  await checkState(page, 'backup-summary');

  await pressButton(page, 'Restore');

  await expect(page.getByText('Restored', { exact: true })).toBeVisible();
});

test('a truncated file, then one with other birth details', async ({ page }) => {
  await openBackupScreen(page, { sample: 'unknown-time' });

  await chooseFile(page, 'Choose a backup file', TRUNCATED_FILE);
  await expect(page.getByText('That file is incomplete or not a backup')).toBeVisible();
  await checkState(page, 'backup-file-error');
  await pressButton(page, 'Done');

  await chooseFile(page, 'Choose a backup file', BACKUP_PATH);
  await expect(page.getByRole('radio', { name: /^Keep this phone’s/ })).toBeChecked();
  await checkState(page, 'backup-different-birth-details');
});

test('restoring from the welcome screen', async ({ page }) => {
  await openPreview(page, { notifications: 'granted' });
  await chooseFile(page, 'Restore a backup', TRUNCATED_FILE);
  await expect(page.getByText('That file is incomplete or not a backup')).toBeVisible();
  await checkState(page, 'backup-welcome-file-error');
  await pressButton(page, 'Done');

  await chooseFile(page, 'Restore a backup', BACKUP_PATH);
  await pressButton(page, 'Restore');

  await expect(page.getByRole('button', { name: 'London, change location' })).toBeVisible();
});
