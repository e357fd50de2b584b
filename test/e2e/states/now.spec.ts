import { checkState } from '../support/check-state';
import { test } from '../support/fixtures';
import { openPreview, pressButton } from '../support/steps';

const CLOCK_STATES = {
  'jupiter-supportive': '2027-01-14T13:52:30+05:30',
  'mars-rahu-kaal': '2027-01-14T14:49:00+05:30',
  'sun-neutral': '2027-01-14T15:50:00+05:30',
  'venus-care': '2027-01-14T16:35:00+05:30',
  'mercury-supportive': '2027-01-14T17:40:00+05:30',
  'moon-night': '2027-01-14T18:45:00+05:30',
  'saturn-before-sunrise': '2027-01-15T03:20:00+05:30',
};

for (const [name, now] of Object.entries(CLOCK_STATES)) {
  test(`Now: ${name}`, async ({ page }) => {
    await openPreview(page, { sample: 'full', now });
    await checkState(page, `now-${name}`);
  });
}

test('the sheets of Now', async ({ page }) => {
  await openPreview(page, { sample: 'profile', now: CLOCK_STATES['mars-rahu-kaal'] });
  await pressButton(page, 'Why this rating');
  await checkState(page, 'now-why');
  await pressButton(page, 'Close');
  await pressButton(page, /^Choghadiya/);
  await checkState(page, 'now-term');
  await pressButton(page, 'Close');
  await pressButton(page, 'Pune, change location');
  await checkState(page, 'now-location-sheet');
});

for (const sample of ['no-city', 'unknown-time', 'polar']) {
  test(`Now: ${sample}`, async ({ page }) => {
    await openPreview(page, { sample });
    await checkState(page, `now-${sample}`);
  });
}

for (const location of ['hanging', 'denied', 'failing']) {
  test(`Now: location ${location}`, async ({ page }) => {
    await openPreview(page, { sample: 'no-city', location });
    await pressButton(page, 'Use my location');
    await checkState(page, `now-location-${location}`);
  });
}
