import type { Page } from '@playwright/test';

import { checkState } from '../support/check-state';
import { test } from '../support/fixtures';
import { openPreview, pressButton } from '../support/steps';

/** Birth times on 1962-02-04 in Delhi that put its eight planets into each cell shape. */
const EIGHT_PLANET_TIMES = { diamond: '18:00', 'wide-triangle': '16:00', 'tall-triangle': '13:30' };

function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('the chart styles, the navamsa and a planet', async ({ page }) => {
  await openPreview(page, { sample: 'profile' });
  await pressButton(page, 'Chart');
  await checkState(page, 'chart-north');
  await pressButton(page, 'Mercury in Aries');
  await checkState(page, 'chart-planet-detail');
  await pressButton(page, 'Close');
  await selectOption(page, 'Navamsa');
  await checkState(page, 'chart-navamsa');
  await selectOption(page, 'Birth');
  await selectOption(page, 'South');
  await checkState(page, 'chart-south');
});

test('the chart without a birth time', async ({ page }) => {
  await openPreview(page, { sample: 'unknown-time', birth: '1990-05-15T12:00' });
  await pressButton(page, 'Chart');
  await checkState(page, 'chart-unknown-time');
  await selectOption(page, 'South');
  await checkState(page, 'chart-unknown-time-south');
});

for (const [shape, time] of Object.entries(EIGHT_PLANET_TIMES)) {
  test(`eight planets in a ${shape}`, async ({ page }) => {
    await openPreview(page, { sample: 'profile', birth: `1962-02-04T${time}`, birthCity: 'Delhi' });
    await pressButton(page, 'Chart');
    await checkState(page, `chart-eight-planets-${shape}`);
  });
}

test('eight planets in a square', async ({ page }) => {
  await openPreview(page, { sample: 'profile', birth: '1962-02-04T18:00', birthCity: 'Delhi' });
  await pressButton(page, 'Chart');
  await selectOption(page, 'South');
  await checkState(page, 'chart-eight-planets-square');
});
