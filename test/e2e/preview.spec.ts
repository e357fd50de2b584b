import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { answerConfirmation, openPreview, pickDate, pickTime } from './support/steps';

test('keeps data and permissions across a reload', async ({ page }) => {
  const locationButton = page.getByRole('button', { name: 'Oslo, change location' });
  await openPreview(page, { sample: 'no-city', city: 'Oslo' });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await answerConfirmation(page, 'Allow');
  await locationButton.waitFor();

  await page.reload();

  await expect(locationButton).toBeVisible();
});

test('passes a typed date and time to their fields', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'Enter birth details' }).click();

  await pickDate(page, 'Date', '1990-05-14');
  await pickTime(page, 'Time', '18:30');

  await expect(page.getByText('14 May 1990')).toBeVisible();
  await expect(page.getByText('6:30 pm')).toBeVisible();
});

test('shows the error toast under fail=writes', async ({ page }) => {
  await openPreview(page, { sample: 'no-city', fail: 'writes' });

  await page.getByRole('button', { name: 'I’m in Pune' }).click();

  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
});

test('names an invalid parameter and its value', async ({ page }) => {
  await page.goto('/?city=Qqqq');

  await expect(page.getByRole('alert')).toHaveText(
    'city must match a listed city, received "Qqqq"',
  );
});

test('shows the app in a phone-sized frame in a wide window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/');

  const frame = page.getByTitle('Vedic Timing').contentFrame();
  await expect(frame.getByRole('button', { name: 'Enter birth details' })).toBeVisible();
  await expect(frame.locator('body')).toHaveCSS('width', '390px');
});
