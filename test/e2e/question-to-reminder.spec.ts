import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { answerConfirmation, openPreview, pressButton } from './support/steps';

const NOW = '2027-01-14T13:52:30+05:30';
/** Fifteen minutes before the day's best window for communication, the Mercury hora. */
const REMINDER_INSTANT = '2027-01-14T17:07:00+05:30';

test('a question leads to a delivered reminder that opens its event', async ({ page }) => {
  await page.clock.setFixedTime(NOW);
  await openPreview(page, { sample: 'profile', now: NOW });
  await pressButton(page, 'Find a good time');
  await page.getByLabel('Your situation').fill('Talk to my manager');
  await page.getByRole('radio', { name: 'Today' }).click();
  await pressButton(page, 'Find the best times');
  await page
    .getByRole('button', { name: /^Plan this/ })
    .first()
    .click();
  await pressButton(page, 'Save event');
  await answerConfirmation(page, 'Allow');
  await expect(
    page.getByRole('button', { name: /^Talk to my manager, Today, 5:22/ }),
  ).toBeVisible();

  await page.clock.setFixedTime(REMINDER_INSTANT);
  await pressButton(page, /^Notification: Talk to my manager\. Starts in 15 min/);

  await expect(page.getByRole('heading', { name: 'Talk to my manager' })).toBeVisible();
});
