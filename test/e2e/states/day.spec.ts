import { expect, type Page } from '@playwright/test';

import { checkState } from '../support/check-state';
import { test } from '../support/fixtures';
import { openPreview, openTab, pressButton } from '../support/steps';

function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function openDay(page: Page, parameters: Parameters<typeof openPreview>[1]) {
  await openPreview(page, parameters);
  await openTab(page, 'Day');
}

test('Day: hours', async ({ page }) => {
  await openDay(page, { sample: 'profile' });
  await expect(page.getByRole('button', { name: /current hour$/ })).toBeInViewport();
  await checkState(page, 'day-today');
  await pressButton(page, /^Venus, 4:26\spm/);
  await checkState(page, 'day-hora-detail');
  await pressButton(page, 'Close');
  await selectOption(page, 'Friday, 15 January');
  await selectOption(page, 'Communication');
  await checkState(page, 'day-other-date-with-category');
  await selectOption(page, 'Almanac');
  await checkState(page, 'day-almanac');
});

test('Day: month planner', async ({ page }) => {
  await openDay(page, { sample: 'full' });
  await pressButton(page, /open the month planner$/);
  await checkState(page, 'day-month');
  await pressButton(page, /change month or year$/);
  await checkState(page, 'day-month-picker');
  await selectOption(page, 'Decade');
  await checkState(page, 'day-decade-picker');
  await pressButton(page, 'Close');
  await pressButton(page, /^Friday, 22 January/);
  await selectOption(page, 'Almanac');
  await checkState(page, 'day-chandrashtama');
});

test('Day: night rows before sunrise', async ({ page }) => {
  await openDay(page, { sample: 'profile', now: '2027-01-15T03:20:00+05:30' });
  await expect(page.getByRole('button', { name: /current hour$/ })).toBeInViewport();
  await checkState(page, 'day-before-sunrise');
});

test('Day: polar', async ({ page }) => {
  await openDay(page, { sample: 'polar' });
  await checkState(page, 'day-polar');
  await selectOption(page, 'Almanac');
  await checkState(page, 'day-polar-almanac');
});

test('Day: month planner without a birth time', async ({ page }) => {
  await openDay(page, { sample: 'unknown-time' });
  await pressButton(page, /open the month planner$/);
  await checkState(page, 'day-month-unknown-time');
});

test('Day: city prompt', async ({ page }) => {
  await openDay(page, { sample: 'no-city' });
  await checkState(page, 'day-no-city');
});
