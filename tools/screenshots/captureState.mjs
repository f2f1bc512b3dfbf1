import { findDefects } from './findDefects.mjs';

// The large phone is last, because scenarios run at its size.
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const IDLE_INTERVAL_MS = 150;

/**
 * Resolves when the document has stopped changing and its images are decoded.
 * @param {import('playwright-core').Page} page
 * @returns {Promise<void>}
 */
export const waitUntilRendered = (page) =>
  page.evaluate(async (intervalMs) => {
    let hasChanged = true;
    const observer = new MutationObserver(() => {
      hasChanged = true;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (hasChanged) {
      hasChanged = false;
      await new Promise((resolve) => {
        requestAnimationFrame(() => setTimeout(resolve, intervalMs));
      });
      await Promise.allSettled([...document.images].map((image) => image.decode()));
    }
    observer.disconnect();
  }, IDLE_INTERVAL_MS);

const scrollListsToEnd = (page) =>
  page.evaluate(() => {
    for (const element of document.querySelectorAll('div:not([aria-hidden=true] *)')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });

/**
 * Saves and checks the app's current state at both phone sizes.
 * @param {import('playwright-core').Page} page
 * @param {import('./captureArea.mjs').Session} session
 * @param {{stateName: string, isScrolledToEnd?: boolean, mustFit?: boolean}} options
 * @returns {Promise<void>}
 */
export const captureState = async (
  page,
  session,
  { stateName, isScrolledToEnd = false, mustFit = false },
) => {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitUntilRendered(page);
    if (isScrolledToEnd) {
      await scrollListsToEnd(page);
      await waitUntilRendered(page);
    }
    await session.savePicture({
      stateName,
      variant: `${viewport.width}x${viewport.height}`,
      content: await page.screenshot({ animations: 'disabled' }),
      defects: await page.evaluate(findDefects, { mustFit }),
    });
  }
};
