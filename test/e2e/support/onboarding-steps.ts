import type { Page } from '@playwright/test';

import { pickDate, pickTime, pressButton } from './steps';

/** Searches the open city picker for cityName and selects the first result of that name. */
async function selectCity(page: Page, cityName: string) {
  await page.getByRole('searchbox').fill(cityName);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${cityName},`) })
    .first()
    .click();
}

/** Navigates from the welcome screen to a filled, unsaved birth form. */
export async function enterBirthDetails(
  page: Page,
  { date = '1990-05-14', time = '06:30', city = 'Pune' } = {},
) {
  await pressButton(page, 'Enter birth details');
  await pickDate(page, 'Date', date);
  await pickTime(page, 'Time', time);
  await pressButton(page, /^Place/);
  await selectCity(page, city);
}
