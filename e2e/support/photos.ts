import { expect, type Locator, type Page } from '@playwright/test';

/** Opens the camera from a tab and takes `shotCount` photos. The camera stays open. */
export async function takeQuickPhotos(page: Page, shotCount: number, hoof?: string): Promise<void> {
  await page.getByRole('button', { name: 'Quick capture' }).click();
  if (hoof) await page.getByRole('radio', { name: hoof }).click();
  for (let shotIndex = 0; shotIndex < shotCount; shotIndex++) {
    await page.getByRole('button', { name: 'Take photo' }).click();
  }
  await expect(page.getByText(`${shotCount} saved.`)).toBeVisible();
}

export function openTray(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^Unassigned: / }).click();
}

export function getTrayPhotos(page: Page): Locator {
  return page.getByRole('checkbox', { name: /^Photo taken/ });
}

/** Waits until the browser has decoded the image inside `thumbnail`. */
export async function expectImageLoaded(thumbnail: Locator): Promise<void> {
  await expect
    .poll(() => thumbnail.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
}

/** Answers each photo upload as the API answers a damaged file. */
export async function rejectUploads(page: Page): Promise<void> {
  await page.route('**/photos/*/original', (route) =>
    route.fulfill({ status: 422, json: { code: 'damaged_jpeg', message: 'The file is truncated.' } }),
  );
}
