import type { Page } from '@playwright/test';

import type { PreviewParameters } from '../../../dev/parameters';
import { createPrefixPattern } from '../../support/prefix-pattern';

/** 13:52:30 on a Thursday in Pune, in a Jupiter hora. */
const DEFAULT_NOW = '2027-01-14T08:22:30Z';

/** Opens the preview with the URL parameters of docs/preview.md and waits for the app to launch. */
export async function openPreview(
  page: Page,
  parameters: Partial<Record<keyof PreviewParameters, string | number>> = {},
) {
  const query = new URLSearchParams({ now: DEFAULT_NOW });
  Object.entries(parameters).forEach(([name, value]) => query.set(name, String(value)));
  await page.goto(`/?${query}`);

  const startupError = page.locator('.startup-error pre');
  await page.locator('body[data-launched]').or(startupError).waitFor({ timeout: 60_000 });
  if (await startupError.isVisible()) {
    throw new Error(await startupError.innerText());
  }
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

async function pickValue(page: Page, fieldLabel: string, inputType: string, value: string) {
  await page.getByRole('button', { name: createPrefixPattern(fieldLabel) }).click();
  const input = page.locator(`input[type=${inputType}]`);
  await input.fill(value);
  await page
    .getByRole('dialog')
    .filter({ has: input })
    .getByRole('button', { name: 'Done' })
    .click();
}

/** Sets the field whose accessible name starts with fieldLabel to date ('YYYY-MM-DD'). */
export function pickDate(page: Page, fieldLabel: string, date: string) {
  return pickValue(page, fieldLabel, 'date', date);
}

/** Sets the field whose accessible name starts with fieldLabel to time ('HH:mm'). */
export function pickTime(page: Page, fieldLabel: string, time: string) {
  return pickValue(page, fieldLabel, 'time', time);
}

/** Presses a button of the open confirmation or permission prompt. */
export function answerConfirmation(page: Page, buttonLabel: string) {
  return page
    .getByTestId('system-dialog')
    .getByRole('button', { name: buttonLabel, exact: true })
    .click();
}
