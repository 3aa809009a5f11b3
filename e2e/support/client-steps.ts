import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function openClientsTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Clients' }).click();
}

export async function openClient(page: Page, name: string): Promise<void> {
  await openClientsTab(page);
  await page.getByRole('searchbox', { name: 'Search clients' }).fill(name);
  await page.getByRole('button', { name }).click();
}
