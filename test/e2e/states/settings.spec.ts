import { expect, type Page } from '@playwright/test';

import { checkState } from '../support/check-state';
import { test } from '../support/fixtures';
import { answerConfirmation, openPreview, pickTime, pressButton } from '../support/steps';

async function openSettings(page: Page, parameters: Parameters<typeof openPreview>[1] = {}) {
  await openPreview(page, { sample: 'full', ...parameters });
  await pressButton(page, 'Settings');
}

function goBack(page: Page) {
  return page.getByLabel(/back$/i).filter({ visible: true }).click();
}

test('Settings, then reset', async ({ page }) => {
  await openSettings(page);
  await checkState(page, 'settings');
  await pressButton(page, 'Reset all data');
  await checkState(page, 'settings-reset');

  await answerConfirmation(page, 'Delete everything');

  await expect(page.getByRole('button', { name: 'Enter birth details' })).toBeVisible();
});

for (const [location, message] of Object.entries({
  hanging: 'Finding your location…',
  denied: 'Location access is off',
  failing: 'Your location could not be found',
})) {
  test(`Settings: location ${location}`, async ({ page }) => {
    await openSettings(page, { sample: 'unknown-time', location });

    await page.getByRole('switch', { name: 'Use my location' }).click();

    await expect(page.getByText(message)).toBeVisible();
    await checkState(page, `settings-location-${location}`);
  });
}

test('editing birth details', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, /^Edit birth details/);
  await checkState(page, 'settings-birth-details');
  await pickTime(page, 'Time', '07:45');
  await goBack(page);
  await checkState(page, 'settings-birth-details-discard');
  await answerConfirmation(page, 'Keep editing');

  await pressButton(page, 'Save changes');

  await expect(page.getByRole('button', { name: /^Edit birth details.*7:45/ })).toBeVisible();
});

test('discarding edited birth details', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, /^Edit birth details/);
  await pickTime(page, 'Time', '07:45');
  await goBack(page);

  await answerConfirmation(page, 'Discard');

  await expect(page.getByRole('button', { name: /^Edit birth details.*6:30/ })).toBeVisible();
});

test('the reference pages of Settings', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, /^Glossary/);
  await checkState(page, 'settings-glossary');
  await page.getByRole('searchbox').fill('tarot');
  await checkState(page, 'settings-glossary-no-match');
  await goBack(page);
  await pressButton(page, /^How this is calculated/);
  await checkState(page, 'settings-method');
  await goBack(page);
  await pressButton(page, /^Privacy and credits/);
  await checkState(page, 'settings-privacy');
});
