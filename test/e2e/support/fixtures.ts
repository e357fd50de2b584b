import { test as baseTest, expect } from '@playwright/test';

import { INJECTED_FAILURE_PREFIX } from '../../../dev/fakes/injected-failure';

export interface PreviewOptions {
  /** The heights of the emulated status bar and home indicator, in CSS pixels. */
  safeAreaInsets: { top: number; bottom: number };
  /** Console errors that the test expects, besides reports of injected failures. */
  expectedConsoleError: RegExp | null;
}

/** Playwright's test, failing on a console error, a page error or a request to another origin. */
export const test = baseTest.extend<PreviewOptions>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  expectedConsoleError: [null, { option: true }],

  async page({ page, context, baseURL, safeAreaInsets, expectedConsoleError }, runTest) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(`Page error: ${error.stack}`));
    page.on('console', (message) => {
      const text = message.text();
      const isExpected = text.includes(INJECTED_FAILURE_PREFIX) || expectedConsoleError?.test(text);
      if (message.type() === 'error' && !isExpected) {
        errors.push(`Console error: ${text}`);
      }
    });
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        errors.push(`Request to another origin: ${route.request().url()}`);
        return route.abort();
      },
    );
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

    await runTest(page);

    expect(errors).toEqual([]);
  },
});
