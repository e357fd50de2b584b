import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { enterBirthDetails } from './support/onboarding-steps';
import { openPreview, pressButton } from './support/steps';

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await enterBirthDetails(page);
  await pressButton(page, 'Save and continue');
  await pressButton(page, 'I’m in Pune');
});

test('goes from a fresh install to the running hora clock', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'Jupiter' })).toBeVisible();
  await expect(page.getByRole('timer')).not.toHaveText(await page.getByRole('timer').innerText());
});

test('keeps the profile across a reload', async ({ page }) => {
  await page.getByRole('timer').waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Jupiter' })).toBeVisible();
});
