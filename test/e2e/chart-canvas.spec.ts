import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { openPreview, openTab } from './support/steps';

const BARS = [
  { title: 'the Dasha timeline', role: 'img', name: /^Your chapters in order/ },
  { title: 'the Sade Sati progress', role: 'progressbar', name: 'Sade Sati progress' },
] as const;

for (const { title, role, name } of BARS) {
  test(`draws ${title} on its Skia canvas`, async ({ page }) => {
    await openPreview(page, { sample: 'profile', now: '2019-01-01T12:00+05:30' });

    await openTab(page, 'Chapters');

    const bar = page.getByRole(role, { name });
    const imageWithoutCanvas = await bar.screenshot({ style: 'canvas { visibility: hidden }' });
    await expect.poll(async () => (await bar.screenshot()).equals(imageWithoutCanvas)).toBe(false);
  });
}
