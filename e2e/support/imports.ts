import path from 'node:path';
import type { Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../dev/scripts/paths';

type PickedFile = string | { name: string; mimeType: string; buffer: Buffer };

export function getSamplePath(name: string): string {
  return path.join(PROJECT_DIRECTORY, 'dev/sample-imports', name);
}

export function buildFile(name: string, content: string | Buffer): PickedFile {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export async function chooseFile(page: Page, file: PickedFile, buttonName = 'Choose a file'): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooser).setFiles(file);
}

export async function openImport(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: 'Import clients' }).click();
}

/** Waits until the share sheet receives a file, and returns its name and bytes. */
export async function readSharedFile(page: Page): Promise<{ name: string; content: Buffer }> {
  await page.waitForFunction(() => previewDevice.share.sharedItems.length > 0);
  const file = await page.evaluate(async () => {
    const item = previewDevice.share.sharedItems.at(-1);
    if (item?.type !== 'file') throw new Error(`expected a shared file, got type ${item?.type}`);
    return { path: item.path, base64: await previewDevice.files.readBase64(item.path) };
  });
  return { name: path.basename(file.path), content: Buffer.from(file.base64, 'base64') };
}
