import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { saveScreenshots } from './screenshots';

const BLOCKING_IMPACTS = ['serious', 'critical'];

/** Waits for fonts, pending renders and every animation that has an end. */
function waitUntilStable(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    // Deferred content mounts, is measured and then draws, each in a later frame.
    for (let frameCount = 0; frameCount < 6; frameCount++) {
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
      await new Promise(requestAnimationFrame);
    }
    const finiteAnimations = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
  });
}

async function listBlockingViolations(builder: AxeBuilder) {
  // Legacy mode analyzes in the page itself, instead of opening a second page for each run.
  const { violations } = await builder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function checkAccessibility(page: Page, stateName: string) {
  const lightViolations = await listBlockingViolations(new AxeBuilder({ page }));
  expect.soft(lightViolations, `axe violations in ${stateName} (light)`).toEqual([]);

  // Only colours differ between the schemes.
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitUntilStable(page);
  const darkViolations = await listBlockingViolations(
    new AxeBuilder({ page }).withRules('color-contrast'),
  );
  expect.soft(darkViolations, `axe violations in ${stateName} (dark)`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
  await waitUntilStable(page);
}

/**
 * Asserts that the current screen has no serious or critical axe violation, in light and dark.
 * Under playwright.screenshots.config.ts it saves screenshots/<project>/<stateName>.png instead.
 */
export async function checkState(page: Page, stateName: string) {
  const { project } = test.info();
  await waitUntilStable(page);
  if (project.metadata.savesScreenshots) {
    await saveScreenshots(page, `screenshots/${project.name}/${stateName}`);
  } else {
    await checkAccessibility(page, stateName);
  }
}
