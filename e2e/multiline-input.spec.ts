import type { Locator } from '@playwright/test';
import { buildClient } from '../test/support/factories';
import { expect, pushRecords, test } from './support';
import { openClient, pressButton } from './support/client-steps';
import { PHONE_VIEWPORTS, waitUntilSettled } from './support/screenshots';

const LONG_NOTES = 'Use the second gate past the church, and shut it behind you. '.repeat(5);

let notesInput: Locator;

test.beforeEach(async ({ account, openDevice }) => {
  await pushRecords(account, { client: [buildClient({ notes: LONG_NOTES })] });
  const page = await openDevice();
  await openClient(page, 'Hannah Price');
  notesInput = page.getByRole('textbox', { name: 'Notes' });
});

async function openForm(width: keyof typeof PHONE_VIEWPORTS): Promise<void> {
  await notesInput.page().setViewportSize(PHONE_VIEWPORTS[width]);
  await pressButton(notesInput.page(), 'Edit');
  await notesInput.waitFor();
}

function getOverflowHeight(): Promise<number> {
  return notesInput.evaluate((input) => input.scrollHeight - input.clientHeight);
}

test('a multiline input shows every line when its form opens at 320 pt', async () => {
  await openForm(320);

  await expect.poll(getOverflowHeight).toBe(0);
});

test('a multiline input shows every line after the viewport narrows', async () => {
  await openForm(390);
  await waitUntilSettled(notesInput.page());

  await notesInput.page().setViewportSize(PHONE_VIEWPORTS[320]);

  await expect.poll(getOverflowHeight).toBe(0);
});

test('a multiline input shrinks when its text is deleted', async () => {
  await openForm(390);
  const getHeight = () => notesInput.evaluate((input) => input.clientHeight);
  const initialHeight = await getHeight();

  await notesInput.fill('Side gate');

  await expect.poll(getHeight).toBeLessThan(initialHeight / 2);
});
