import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { openPreview, openTab, pressButton } from './support/steps';

test.beforeEach(async ({ page }) => {
  await openPreview(page, { sample: 'profile', now: '2027-01-14T22:00:00+05:30' });
  await openTab(page, 'Day');
});

test('a swipe to the left shows the next date', async ({ page }) => {
  await page.mouse.move(280, 500);
  await page.mouse.down();
  await page.mouse.move(80, 500, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('radio', { name: 'Friday, 15 January' })).toBeChecked();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a picked date starts at its sunrise', async ({ page }) => {
  await page.getByRole('radio', { name: 'Sunday, 17 January' }).click();

  await expect(page.getByRole('button', { name: /^Sun, 7:10\sam/ })).toBeInViewport();
});

test('returning to today scrolls to the current row', async ({ page }) => {
  await page.getByRole('radio', { name: 'Sunday, 17 January' }).click();

  await pressButton(page, 'Back to today');

  await expect(page.getByRole('button', { name: /current hour$/ })).toBeInViewport();
});

test.describe('in a short window', () => {
  test.use({ viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } });

  test('the third hora after the current one is visible', async ({ page }) => {
    await expect(page.getByRole('button', { name: /^Mercury, 12:44\sam/ })).toBeInViewport({
      ratio: 0.5,
    });
  });

  test('"Back to today" selects the current date', async ({ page }) => {
    await page.getByRole('radio', { name: 'Saturday, 16 January' }).click();

    await pressButton(page, 'Back to today');

    await expect(page.getByRole('radio', { name: 'Thursday, 14 January' })).toBeChecked();
  });
});
