import { expect, type Page } from '@playwright/test';

import { checkState } from '../support/check-state';
import { test } from '../support/fixtures';
import { openPreview, pickTime, pressButton } from '../support/steps';

async function openAnalysis(page: Page, parameters: Parameters<typeof openPreview>[1]) {
  await openPreview(page, parameters);
  await pressButton(page, 'Find a good time');
}

function enterQuestion(page: Page, question: string) {
  return page.getByRole('textbox', { name: 'Your situation' }).fill(question);
}

test('the analysis form and its result', async ({ page }) => {
  await openAnalysis(page, { sample: 'profile' });
  await checkState(page, 'analysis-form');
  await pressButton(page, 'Find the best times');
  await checkState(page, 'analysis-field-error');
  await enterQuestion(page, 'When should I ask about the new role?');
  await checkState(page, 'analysis-form-filled');
  await pressButton(page, 'Find the best times');
  await checkState(page, 'analysis-result');
});

test('a result that continues tomorrow', async ({ page }) => {
  await openAnalysis(page, { sample: 'profile', now: '2027-01-14T20:50:00+05:30' });
  await pressButton(page, 'Use the example “Sign the lease”');
  await page.getByRole('radio', { name: 'Today' }).click();
  await pressButton(page, 'Find the best times');
  await expect(page.getByRole('heading', { name: 'In the days after' })).toBeVisible();
  await checkState(page, 'analysis-later-windows');
});

test('a saved analysis whose windows have passed', async ({ page }) => {
  await openPreview(page, { sample: 'full' });
  await openAnalysis(page, { now: '2027-02-01T10:00:00+05:30' });
  await checkState(page, 'analysis-history');
  await pressButton(page, /7 days from 14 Jan 2027/);
  await checkState(page, 'analysis-passed');
});

test('a result without a window', async ({ page }) => {
  await openPreview(page, { sample: 'profile' });
  await pressButton(page, 'Settings');
  await pickTime(page, 'Until', '07:10');
  await page.getByLabel(/back$/).click();
  await pressButton(page, 'Find a good time');
  await enterQuestion(page, 'Plan a trip');
  await pressButton(page, 'Find the best times');
  await expect(page.getByRole('button', { name: 'Search all hours' })).toBeVisible();
  await checkState(page, 'analysis-no-window');
});

test('Analysis without a city', async ({ page }) => {
  await openAnalysis(page, { sample: 'no-city' });
  await checkState(page, 'analysis-no-city');
});

test('Analysis during the polar night', async ({ page }) => {
  await openAnalysis(page, { sample: 'polar', now: '2026-12-01T12:00:00+01:00' });
  await expect(page.getByText(/^Only dates with a sunrise/)).toBeVisible();
  await checkState(page, 'analysis-polar');
  await enterQuestion(page, 'Plan a trip');
  await pressButton(page, 'Find the best times');
  await checkState(page, 'analysis-polar-result');
});
