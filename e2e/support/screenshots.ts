import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../dev/scripts/paths';

export const PHONE_VIEWPORTS = { 320: { width: 320, height: 568 }, 390: { width: 390, height: 844 } };

export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
/** Covers the re-render, list measurement and animation that follow a change of theme or size. */
const SETTLE_DURATION_MS = 400;

interface ScreenshotOptions {
  themes?: ('light' | 'dark')[];
  widths?: (keyof typeof PHONE_VIEWPORTS)[];
  /** Overrides the phone's height, to show the whole of a screen that scrolls. */
  height?: number;
  /** Leaves the pointer where it is, to show a drag in progress. */
  keepsPointer?: boolean;
}

/** Waits until no skeleton or thumbnail is loading, and then for `SETTLE_DURATION_MS`. */
export async function waitUntilSettled(page: Page): Promise<void> {
  const loadingElements = page.locator('[aria-busy="true"], [role="progressbar"][aria-label="Loading"]');
  await expect(loadingElements.filter({ visible: true })).toHaveCount(0);
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

/** Saves `images` side by side at `outputPath`. `css` can restyle the `main` element and its `img` children. */
export async function saveContactSheet(page: Page, outputPath: string, images: Buffer[], css = ''): Promise<void> {
  const imageTags = images.map((image) => `<img src="data:image/png;base64,${image.toString('base64')}">`);
  const sheet = await page.context().newPage();
  await sheet.setContent(
    `<style>
      main { display: flex; align-items: start; gap: 16px; width: max-content; padding: 16px; background: gray }
      ${css}
    </style>
    <main>${imageTags.join('')}</main>`,
  );
  await sheet.getByRole('main').screenshot({ path: outputPath });
  await sheet.close();
}

/** Saves each theme and width as screenshots/THEME-WIDTH/NAME.png, and all side by side as screenshots/NAME.png. */
export async function takeScreenshots(
  page: Page,
  name: string,
  { themes = ['light', 'dark'], widths = [390, 320], height, keepsPointer = false }: ScreenshotOptions = {},
): Promise<void> {
  const originalViewport = page.viewportSize()!;
  const images: Buffer[] = [];
  if (!keepsPointer) await page.mouse.move(0, 0);
  for (const width of widths) {
    await page.setViewportSize({ width, height: height ?? PHONE_VIEWPORTS[width].height });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await page.waitForTimeout(SETTLE_DURATION_MS);
      images.push(await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${theme}-${width}`, `${name}.png`) }));
    }
  }
  await page.setViewportSize(originalViewport);
  await page.emulateMedia({ colorScheme: 'light' });
  await saveContactSheet(page, path.join(OUTPUT_DIRECTORY, `${name}.png`), images);
}

/** Clicks `opener`, saves the screen that it opens as NAME-loading and NAME-error, and then retries the failed read. */
export async function takeLoadingAndErrorScreenshots(
  page: Page,
  name: string,
  opener: Locator,
  { tableName, ...options }: ScreenshotOptions & { tableName?: string } = {},
): Promise<void> {
  await opener.waitFor();
  await page.evaluate((table) => previewDevice.sql.setReadMode('stalled', table), tableName);
  await opener.click();
  await takeScreenshots(page, `${name}-loading`, options);
  await page.evaluate((table) => previewDevice.sql.setReadMode('failing', table), tableName);
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await retryButton.waitFor();
  await takeScreenshots(page, `${name}-error`, options);
  await page.evaluate(() => previewDevice.sql.setReadMode('normal'));
  await retryButton.click();
}
