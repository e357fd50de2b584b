import type { Page } from '@playwright/test';

const MAXIMUM_IMAGE_COUNT = 6;

/** Runs in the page. Returns the frontmost element that scrolls vertically, else the root. */
function findScrollContainer() {
  let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.65);
  while (element !== null) {
    const isScrollable = ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
    if (isScrollable && element.scrollHeight > element.clientHeight) {
      return element;
    }
    element = element.parentElement;
  }
  return document.documentElement;
}

/** Runs in the page. Returns false when scrolling revealed no more than bottom padding. */
function scrollToNextPage(container: Element) {
  const minimumDistancePixels = 24;
  const previousOffset = container.scrollTop;
  container.scrollTop += container.clientHeight * 0.85;
  return container.scrollTop - previousOffset > minimumDistancePixels;
}

/** Saves basePath.png, then basePath.2.png and so on for the content below the viewport. */
export async function saveScreenshots(page: Page, basePath: string) {
  await page.screenshot({ path: `${basePath}.png` });

  const container = await page.evaluateHandle(findScrollContainer);
  const initialOffset = await container.evaluate((element) => element.scrollTop);
  let imageCount = 1;
  while (imageCount < MAXIMUM_IMAGE_COUNT && (await container.evaluate(scrollToNextPage))) {
    imageCount += 1;
    await page.screenshot({ path: `${basePath}.${imageCount}.png` });
  }
  await container.evaluate((element, offset) => {
    element.scrollTop = offset;
  }, initialOffset);
}
