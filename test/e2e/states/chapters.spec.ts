import { checkState } from '../support/check-state';
import { test } from '../support/fixtures';
import { openPreview, openTab, pressButton } from '../support/steps';

const SADE_SATI_STATES = {
  rising: '2015-09-01T12:00+05:30',
  peak: '2019-01-01T12:00+05:30',
  setting: '2021-06-01T12:00+05:30',
  paused: '2022-06-01T12:00+05:30',
};

test('Chapters, all periods and an inactive Sade Sati', async ({ page }) => {
  await openPreview(page, { sample: 'profile' });
  await openTab(page, 'Chapters');
  await checkState(page, 'chapters');
  await pressButton(page, 'All periods');
  await checkState(page, 'chapters-periods');
  await pressButton(page, /^Venus Mahadasha/);
  await checkState(page, 'chapters-periods-before-birth');
  await page.getByLabel(/back$/i).click();
  await pressButton(page, /^Sade Sati/);
  await checkState(page, 'sade-sati-inactive');
});

test('approximate dates', async ({ page }) => {
  await openPreview(page, {
    sample: 'unknown-time',
    birth: '1990-05-15T12:00',
    now: '2024-06-01T12:00+05:30',
  });
  await openTab(page, 'Chapters');
  await checkState(page, 'chapters-approximate');
  await pressButton(page, 'All periods');
  await checkState(page, 'chapters-periods-approximate');
});

for (const [name, now] of Object.entries(SADE_SATI_STATES)) {
  test(`Sade Sati: ${name}`, async ({ page }) => {
    await openPreview(page, { sample: 'profile', now });
    await openTab(page, 'Chapters');
    await checkState(page, `chapters-sade-sati-${name}`);
    await pressButton(page, /^Sade Sati/);
    await checkState(page, `sade-sati-${name}`);
  });
}
