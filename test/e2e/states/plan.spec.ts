import { expect } from '@playwright/test';

import { checkState } from '../support/check-state';
import { test } from '../support/fixtures';
import { answerConfirmation, openPreview, openTab, pickTime, pressButton } from '../support/steps';

test('an empty Plan and the event form', async ({ page }) => {
  await openPreview(page, { sample: 'profile', notifications: 'granted', fail: 'writes' });
  await openTab(page, 'Plan');
  await checkState(page, 'plan-empty');
  await pressButton(page, 'Add event');
  await page.getByLabel('Title').fill('Talk to my manager');
  await pickTime(page, 'Time', '16:15');
  await checkState(page, 'plan-form');
  await pressButton(page, 'Save event');
  await expect(page.getByText('Couldn’t save.')).toBeVisible();
  await checkState(page, 'plan-form-write-failed');
});

test('the event form without suggestions, with errors and a passed reminder', async ({ page }) => {
  await openPreview(page, { sample: 'profile', now: '2027-01-14T21:50:00+05:30' });
  await openTab(page, 'Plan');
  await pressButton(page, 'Add event');
  await pickTime(page, 'Time', '22:00');
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByLabel('Number of minutes').fill('2');
  await pressButton(page, 'Save event');
  await page.getByText('Give the event a title.').scrollIntoViewIfNeeded();
  await checkState(page, 'plan-form-errors');
});

test('an event saved after its reminder time', async ({ page }) => {
  await openPreview(page, { sample: 'profile' });
  await openTab(page, 'Plan');
  await pressButton(page, 'Add event');
  await page.getByLabel('Title').fill('Call home');
  await pickTime(page, 'Time', '14:00');
  await pressButton(page, 'Save event');
  await expect(page.getByText('Saved without a reminder')).toBeVisible();
  await checkState(page, 'plan-reminder-passed');
});

test('upcoming and past events', async ({ page }) => {
  await openPreview(page, { sample: 'full', notifications: 'granted' });
  await openTab(page, 'Plan');
  await checkState(page, 'plan-upcoming');
  await pressButton(page, /^Talk to Meera/);
  await checkState(page, 'plan-event');
  await pressButton(page, 'Delete');
  await checkState(page, 'plan-event-delete');
  await answerConfirmation(page, 'Delete');
  await page.getByRole('radio', { name: 'Past' }).click();
  await checkState(page, 'plan-past');
  await pressButton(page, /^Call with the design studio/);
  await checkState(page, 'plan-event-past');
});

test('Plan with notifications denied', async ({ page }) => {
  await openPreview(page, { sample: 'full', notifications: 'denied' });
  await openTab(page, 'Plan');
  await expect(page.getByText('No reminders will fire')).toBeVisible();
  await checkState(page, 'plan-notifications-denied');
});

test('the event form without a city', async ({ page }) => {
  await openPreview(page, { sample: 'no-city' });
  await openTab(page, 'Plan');
  await pressButton(page, 'Add event');
  await checkState(page, 'plan-form-city-prompt');
});

test('a polar event whose reminder cannot be scheduled', async ({ page }) => {
  await openPreview(page, { sample: 'polar', notifications: 'granted', fail: 'schedule' });
  await openTab(page, 'Plan');
  await pressButton(page, 'Add event');
  await page.getByLabel('Title').fill('Call home');
  await checkState(page, 'plan-form-polar');
  await pressButton(page, 'Save event');
  await expect(page.getByText('Reminders could not be set')).toBeVisible();
  await checkState(page, 'plan-scheduling-failed');
  await pressButton(page, /^Call home/);
  await checkState(page, 'plan-event-polar');
});
