import { expect } from '@playwright/test';

import { checkState } from '../support/check-state';
import { test } from '../support/fixtures';
import { answerConfirmation, openPreview, pressButton } from '../support/steps';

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
