import { expect, type Page } from '@playwright/test';

import { checkState } from '../support/check-state';
import { test } from '../support/fixtures';
import { openPreview, openTab, pressButton } from '../support/steps';

function selectCard(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

test('the three cards', async ({ page }) => {
  await openPreview(page, { sample: 'profile' });
  await pressButton(page, 'Share');
  for (const name of ['Hora', 'Archetype', 'Chapter']) {
    await selectCard(page, name);
    await checkState(page, `share-${name.toLowerCase()}`);
  }
});

test('the cards in Rahu Kaal and without a birth time', async ({ page }) => {
  await openPreview(page, { sample: 'unknown-time', now: '2027-01-14T14:49:00+05:30' });
  await pressButton(page, 'Share');
  await checkState(page, 'share-hora-rahu-kaal');
  await selectCard(page, 'Archetype');
  await checkState(page, 'share-archetype-rahu-kaal');
  await selectCard(page, 'Chapter');
  await checkState(page, 'share-chapter-unknown-time');
});

test('rendering and the captured image', async ({ page }) => {
  await openPreview(page, { sample: 'profile' });
  await pressButton(page, 'Share');
  // The preview's capture loads the fonts again, so pending font requests keep it in progress.
  await page.route('**/*.ttf', () => {});
  await pressButton(page, 'Share image');
  await expect(page.getByRole('button', { name: 'Preparing your image…' })).toBeVisible();
  await checkState(page, 'share-rendering');

  await page.unroute('**/*.ttf');
  const image = page.getByRole('img', { name: 'Shared card' });
  await expect(image).toHaveJSProperty('naturalWidth', 1080);
  await expect(image).toHaveJSProperty('naturalHeight', 1350);
  await checkState(page, 'share-sheet');
});

test('sharing failed', async ({ page }) => {
  await openPreview(page, { sample: 'profile', fail: 'share' });
  await pressButton(page, 'Share');
  await pressButton(page, 'Share image');
  await expect(page.getByText('Couldn’t share.')).toBeVisible();
  await checkState(page, 'share-failed');
});

for (const sample of ['no-city', 'polar']) {
  test(`the hora card: ${sample}`, async ({ page }) => {
    await openPreview(page, { sample });
    await openTab(page, 'Chapters');
    await pressButton(page, 'Share this chapter');
    await selectCard(page, 'Hora');
    await checkState(page, `share-${sample}`);
  });
}
