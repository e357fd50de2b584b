import { checkState } from '../support/check-state';
import { test } from '../support/fixtures';
import { enterBirthDetails } from '../support/onboarding-steps';
import { openPreview, pressButton } from '../support/steps';

test('welcome and the empty birth form', async ({ page }) => {
  await openPreview(page);
  await checkState(page, 'onboarding-welcome');
  await pressButton(page, 'Enter birth details');
  await pressButton(page, 'Save and continue');
  await checkState(page, 'onboarding-field-errors');
});

test('the filled birth form', async ({ page }) => {
  await openPreview(page);
  await enterBirthDetails(page);
  await checkState(page, 'onboarding-filled');
  await pressButton(page, 'Change clock offset');
  await checkState(page, 'onboarding-offset-override');
  await pressButton(page, 'Close');
  await page.getByRole('switch').click();
  await checkState(page, 'onboarding-unknown-time');
  await pressButton(page, 'Save and continue');
  await checkState(page, 'onboarding-location');
});

for (const [name, date] of [
  ['repeated', '1990-09-30'],
  ['skipped', '1990-03-25'],
]) {
  test(`a ${name} birth time`, async ({ page }) => {
    await openPreview(page);
    await enterBirthDetails(page, { date, time: '02:30', city: 'Paris' });
    await pressButton(page, 'Save and continue');
    await checkState(page, `onboarding-${name}-time`);
  });
}

test('a failed write of the birth details', async ({ page }) => {
  await openPreview(page, { fail: 'writes' });
  await enterBirthDetails(page, { date: '1950-03-01', city: 'Mumbai' });
  await pressButton(page, 'Save and continue');
  await page.getByText('Couldn’t save').waitFor();
  await checkState(page, 'onboarding-write-failed');
});

test('the city picker', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Enter birth details');
  await pressButton(page, /^Place/);
  await checkState(page, 'city-picker-empty');
  await page.getByRole('searchbox').fill('Salem');
  await page.getByText('Tamil Nadu, India').waitFor();
  await checkState(page, 'city-picker-results');
  await page.getByRole('searchbox').fill('Kasarwadi Khurd');
  await checkState(page, 'city-picker-no-match');
  await pressButton(page, 'Enter coordinates');
  await page.getByLabel('Latitude').fill('18.61 N');
  await page.getByLabel('Longitude').fill('73.82 E');
  await checkState(page, 'city-picker-coordinates');
});
