import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

import { checkState } from '../support/check-state';
import { test } from '../support/fixtures';
import { answerConfirmation, openPreview, pressButton } from '../support/steps';

async function createDatabaseWithInvalidTimeZone() {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database(readFileSync('test/fixtures/database-v1.db'));
  database.run(`UPDATE profile SET birth = json_set(birth, '$.city.timeZone', 'Invalid/Zone')`);
  return database.export();
}

/** Replaces the preview's database file in the IndexedDB store of dev/file-store.ts. */
function storeDatabaseFile(page: Page, bytes: Uint8Array) {
  return page.evaluate(async (fileBytes) => {
    const request = indexedDB.open('vedic-timing-preview');
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('files', 'readwrite');
    transaction.objectStore('files').put(fileBytes, 'vedic-timing.db');
    await new Promise((resolve) => transaction.addEventListener('complete', resolve));
  }, bytes);
}

test('shows the welcome screen on a fresh install', async ({ page }) => {
  await openPreview(page);

  await expect(page.getByRole('button', { name: 'Enter birth details' })).toBeVisible();
  await checkState(page, 'launch-fresh-install');
});

test('opens on the hora clock when a profile exists', async ({ page }) => {
  await openPreview(page, { sample: 'profile' });

  await expect(page.getByLabel(/ruled by Jupiter/)).toBeVisible();
  await checkState(page, 'launch-with-profile');
});

test('offers a retry when the database fails to open', async ({ page }) => {
  await openPreview(page, { fail: 'open' });

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await checkState(page, 'launch-database-failed');
});

test('starts again after confirmation when the database fails to open', async ({ page }) => {
  await openPreview(page, { sample: 'full', fail: 'open' });
  await pressButton(page, 'Start again');
  await checkState(page, 'launch-start-again');

  await answerConfirmation(page, 'Start again');

  await expect(page.getByRole('button', { name: 'Enter birth details' })).toBeVisible();
});

test.describe('a rendering error', () => {
  test.use({ expectedConsoleError: /Invalid\/Zone/ });

  test('leaves a way to Settings', async ({ page }) => {
    await openPreview(page);
    await storeDatabaseFile(page, await createDatabaseWithInvalidTimeZone());
    await openPreview(page);
    await checkState(page, 'launch-unexpected-error');

    await pressButton(page, 'Open Settings');

    await expect(page.getByRole('button', { name: /^Edit birth details/ })).toBeVisible();
  });
});
