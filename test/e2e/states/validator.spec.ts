import { expect, type Page } from '@playwright/test';

import { checkState } from '../support/check-state';
import { test } from '../support/fixtures';
import { openPreview, openTab, pickDate, pickTime, pressButton } from '../support/steps';

async function openValidator(page: Page, parameters: Parameters<typeof openPreview>[1]) {
  await openPreview(page, parameters);
  await openTab(page, 'Chapters');
  await pressButton(page, 'Validate past event');
}

test('Validator: from the form to a saved entry', async ({ page }) => {
  await openValidator(page, { sample: 'profile' });
  await checkState(page, 'validator-form');
  await pickDate(page, 'Date', '1985-01-01');
  await pressButton(page, 'Validate');
  await checkState(page, 'validator-before-birth');
  await pickDate(page, 'Date', '2015-01-01');
  await page.getByLabel('What happened?').fill('Moved into the first flat of my own');
  await pressButton(page, 'Validate');
  await expect(page.getByRole('heading', { name: 'Moon', exact: true })).toBeInViewport();
  await checkState(page, 'validator-result');
  await pressButton(page, 'Save as journal entry');
  await checkState(page, 'validator-saved');
  await pressButton(page, 'Open entry');
  await checkState(page, 'validator-entry');
});

test('Validator: clock changes, polar night and an unknown birth time', async ({ page }) => {
  await openValidator(page, { sample: 'unknown-time', birth: '1990-05-15T12:00', city: 'Tromso' });
  await pickDate(page, 'Date', '2015-03-29');
  await pickTime(page, 'Time', '02:30');
  await pressButton(page, 'Validate');
  await checkState(page, 'validator-skipped-time');
  await pickDate(page, 'Date', '2015-10-25');
  await checkState(page, 'validator-repeated-time');
  await pickDate(page, 'Date', '2015-01-01');
  await pressButton(page, 'Validate');
  await checkState(page, 'validator-approximate-polar');
});
