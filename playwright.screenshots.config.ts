import { defineConfig } from '@playwright/test';

import baseConfig, { LARGE_PHONE } from './playwright.config';
import type { PreviewOptions } from './test/e2e/support/fixtures';

const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};
const COLOR_SCHEMES = ['light', 'dark'] as const;

export default defineConfig<PreviewOptions>({
  ...baseConfig,
  testDir: 'test/e2e/states',
  projects: [LARGE_PHONE, SMALL_PHONE].flatMap((phone) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${colorScheme}-${phone.viewport.width}`,
      metadata: { savesScreenshots: true },
      use: { ...phone, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
