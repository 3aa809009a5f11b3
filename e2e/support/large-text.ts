import type { Page, ViewportSize } from '@playwright/test';
import { listLayoutViolations } from './layout-violations';
import { PHONE_VIEWPORTS } from './screenshots';

/** The smallest phone, and its width at a height that makes a virtual list render its later rows. */
const LARGE_TEXT_VIEWPORTS = [PHONE_VIEWPORTS[320], { width: 320, height: 1500 }];

/** Resolves once the DOM has not changed for several frames, which covers a list's measuring passes. */
function waitUntilLayoutIsStable(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 6;
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (frameCount++ < STABLE_FRAME_COUNT) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
}

/** Sets the emulated system text size, where 1 is the default, and waits for the new layout. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => setPreviewFontScale(scale), fontScale);
  await waitUntilLayoutIsStable(page);
}

async function setDisplay(page: Page, viewport: ViewportSize, fontScale: number): Promise<void> {
  await page.setViewportSize(viewport);
  await setFontScale(page, fontScale);
}

/** Returns the result of `inspect` at 200% text in each of `LARGE_TEXT_VIEWPORTS`, and restores the display. */
export async function inspectAtLargeText<Result>(page: Page, inspect: () => Promise<Result>): Promise<Result[]> {
  const originalViewport = page.viewportSize()!;
  const results: Result[] = [];
  for (const viewport of LARGE_TEXT_VIEWPORTS) {
    await setDisplay(page, viewport, 2);
    results.push(await inspect());
  }
  await setDisplay(page, originalViewport, 1);
  return results;
}

export async function listLargeTextViolations(page: Page, { allowsTruncation = false } = {}): Promise<string[]> {
  const violations = (await inspectAtLargeText(page, () => listLayoutViolations(page))).flat();
  return [...new Set(violations)]
    .filter((violation) => !(allowsTruncation && violation.startsWith('truncated')))
    .map((violation) => `at 200% text, ${violation}`);
}
