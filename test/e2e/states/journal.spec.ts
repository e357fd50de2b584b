import { expect, type Page } from '@playwright/test';

import { checkState } from '../support/check-state';
import { test } from '../support/fixtures';
import { answerConfirmation, openPreview, openTab, pressButton } from '../support/steps';

const SENTENCE = 'Said it plainly, and it went better than the version I had rehearsed all week. ';

function fillEntry(page: Page, text: string) {
  return page.getByRole('textbox', { name: 'Journal entry' }).fill(text);
}

test('Journal: the first entry', async ({ page }) => {
  await openPreview(page, { sample: 'profile' });
  await openTab(page, 'Journal');
  await checkState(page, 'journal-empty');
  await pressButton(page, 'Write your first entry');
  await checkState(page, 'journal-editor-empty');
  await fillEntry(page, SENTENCE.repeat(65));
  await checkState(page, 'journal-editor-too-long');
  await fillEntry(page, SENTENCE.repeat(65).slice(0, 5000));
  await checkState(page, 'journal-editor-5000');
  await page.getByLabel(/back$/i).click();
  await checkState(page, 'journal-discard');
  await answerConfirmation(page, 'Keep editing');
  await pressButton(page, 'Save');
  await checkState(page, 'journal-long-entry');
});

test('Journal: the list and a saved entry', async ({ page }) => {
  await openPreview(page, { sample: 'full' });
  await openTab(page, 'Journal');
  await checkState(page, 'journal-list');
  await page.getByRole('searchbox').fill('monsoon');
  await expect(page.getByText('No entries match')).toBeVisible();
  await checkState(page, 'journal-no-match');
  await pressButton(page, 'Show all entries');
  await pressButton(page, /^Wrote down/);
  await checkState(page, 'journal-editor');
  await pressButton(page, /^Mars chapter/);
  await checkState(page, 'journal-tags');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete entry');
  await checkState(page, 'journal-delete');
});

test('Journal: a recovered draft', async ({ page }) => {
  await openPreview(page, { sample: 'full' });
  await openTab(page, 'Journal');
  await pressButton(page, 'Write');
  await fillEntry(page, SENTENCE);
  // The draft is written after one second, and the preview then copies it to IndexedDB.
  await page.waitForTimeout(3000);
  await openPreview(page);
  await openTab(page, 'Journal');
  await checkState(page, 'journal-draft');
  await pressButton(page, 'Continue writing');
  await checkState(page, 'journal-editor-recovered');
});

test('Journal: looking back at an event', async ({ page }) => {
  await openPreview(page, { sample: 'full' });
  await openTab(page, 'Plan');
  await page.getByText('Past', { exact: true }).click();
  await page.getByTestId('event-list').getByRole('button').last().click();
  await pressButton(page, 'How did it go?');
  await checkState(page, 'journal-editor-event');
});

test('Journal: no city and a failed write', async ({ page }) => {
  await openPreview(page, { sample: 'no-city', fail: 'writes' });
  await openTab(page, 'Journal');
  await pressButton(page, 'Write your first entry');
  await pressButton(page, 'Save');
  await checkState(page, 'journal-editor-no-city');
  await fillEntry(page, SENTENCE);
  await pressButton(page, 'Save');
  await checkState(page, 'journal-write-failed');
});

test('Journal: scrolling reaches the oldest of several pages', async ({ page }) => {
  await openPreview(page, { sample: 'profile', rows: 76 });
  await openTab(page, 'Journal');
  await page.getByText('January 2027').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('October 2026')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [100] });
});
