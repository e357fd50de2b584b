import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './scripts/chromium';
import type { PreviewOptions } from './test/e2e/support/fixtures';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '4173';
const PREVIEW_DIRECTORY = process.env.PREVIEW_DIRECTORY ?? 'dev/dist';
const baseURL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};

export default defineConfig<PreviewOptions>({
  testDir: 'test/e2e',
  outputDir: `test-results/${PREVIEW_PORT}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...LARGE_PHONE,
    baseURL,
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Asia/Kolkata',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `serve "${PREVIEW_DIRECTORY}" --listen tcp://127.0.0.1:${PREVIEW_PORT} --no-clipboard --no-port-switching --no-request-logging`,
    env: { NO_UPDATE_CHECK: '1' },
    url: baseURL,
  },
});
