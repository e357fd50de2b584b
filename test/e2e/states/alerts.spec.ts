import { expect, type Page } from '@playwright/test';

import { checkState } from '../support/check-state';
import { test } from '../support/fixtures';
import { openPreview, pressButton } from '../support/steps';

async function openAlerts(page: Page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Alerts/);
}

test('alerts switched off and on', async ({ page }) => {
  await openPreview(page, { sample: 'profile', notifications: 'granted' });
  await openAlerts(page);
  await checkState(page, 'alerts-off');
  for (const name of ['Morning summary', 'Before Rahu Kaal', 'Planetary hours']) {
    await page.getByRole('switch', { name }).click();
  }
  await expect(page.getByText(/^Jupiter hour until/)).toBeVisible();
  await checkState(page, 'alerts-on');
});

test('alerts in a polar city with notifications denied', async ({ page }) => {
  await openPreview(page, { sample: 'polar', notifications: 'denied' });
  await openAlerts(page);
  await checkState(page, 'alerts-unavailable');
});
