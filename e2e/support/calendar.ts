import { expect, type Locator, type Page } from '@playwright/test';

/** The week view's points per hour. */
export const WEEK_HOUR_HEIGHT = 64;

export async function openCalendar(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByRole('radiogroup', { name: 'View' })).toBeVisible();
}

export async function selectView(page: Page, name: 'Day' | 'Week' | 'Month'): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
  await expect(page.getByRole('radio', { name, exact: true })).toBeChecked();
}

export function getBlock(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

export async function getCentre(locator: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** The day and time that a dragged block would drop on. */
export function getDragLabel(page: Page): Locator {
  return page.getByText(/^\w{3} \d+, \d\d:\d\d$/);
}

/** Presses `block` until it lifts, and returns the pointer's position. The caller releases the mouse. */
export async function liftBlock(page: Page, block: Locator): Promise<{ x: number; y: number }> {
  await block.hover();
  const centre = await getCentre(block);
  await page.mouse.down();
  await expect(getDragLabel(page)).toBeVisible();
  return centre;
}

/** Lifts `block` in the week view, and moves it to the column of `dayName` and down by `hourCount` hours. */
export async function dragBlock(page: Page, block: Locator, dayName: string, hourCount: number): Promise<void> {
  const { y } = await liftBlock(page, block);
  const { x } = await getCentre(page.getByRole('button', { name: dayName, exact: true }));
  await page.mouse.move(x, y + hourCount * WEEK_HOUR_HEIGHT, { steps: 8 });
}

export async function swipeHorizontally(page: Page, fromX: number, toX: number, y: number): Promise<void> {
  await page.mouse.move(fromX, y);
  await page.mouse.down();
  await page.mouse.move(toX, y, { steps: 10 });
  await page.mouse.up();
}
