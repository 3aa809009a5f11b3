import type { Locator } from '@playwright/test';
import { expect, test } from './support';
import { listLargeTextViolations, setFontScale } from './support/large-text';
import { listLayoutViolations } from './support/layout-violations';

function getFontMetrics(text: Locator): Promise<string> {
  return text.evaluate((element) => `${getComputedStyle(element).fontSize}/${getComputedStyle(element).lineHeight}`);
}

test("the preview scales each text's font size and line height up to its own maximum", async ({ openDevice }) => {
  const page = await openDevice();

  await setFontScale(page, 2);

  expect(await getFontMetrics(page.getByText('Add your first client'))).toBe('32px/44px');
  expect(await getFontMetrics(page.getByRole('heading', { name: 'Today' }))).toBe('36.4px/44.2px');
  expect(await getFontMetrics(page.getByRole('tab', { name: 'Hub' }).getByText('Hub'))).toBe('12px/16px');
});

test('the large text check reports a button whose fixed height fits only the default size', async ({ openDevice }) => {
  const page = await openDevice();
  const button = page.getByRole('button', { name: 'Add your first client' });
  await button.evaluate((element) => (element.style.height = '50px'));

  expect(await listLayoutViolations(page)).toEqual([]);
  expect(await listLargeTextViolations(page)).toContain('at 200% text, clipped: "Add your first client"');
});

// react-native-web marks each outermost Text with dir="auto".
const FAULTY_LAYOUTS = {
  'truncated: "Hannah Price"':
    '<div dir="auto" style="width: 60px; overflow: hidden; text-overflow: ellipsis; white-space: nowrap">Hannah Price</div>',
  'clipped: "Bramble"': '<div style="height: 6px; overflow: hidden"><div dir="auto">Bramble</div></div>',
  'overflows horizontally: "Bramble"':
    '<div style="overflow: hidden"><div dir="auto" style="margin-left: 360px">Bramble</div></div>',
  'broken word: "Bramble"': '<div dir="auto" style="width: 30px; overflow-wrap: break-word">Bramble</div>',
  'overlap: "Bramble" and "Otto"': '<div dir="auto" style="height: 4px">Bramble</div><div dir="auto">Otto</div>',
  'scroll view of 40 pt': '<div style="height: 40px; overflow-y: auto"><div style="height: 400px"></div></div>',
  'unreachable: "Save"': '<div style="height: 300px; overflow: hidden"><button style="margin-top: 400px">Save</button>',
};

test('the layout check reports each kind of violation', async ({ page }) => {
  for (const [violation, html] of Object.entries(FAULTY_LAYOUTS)) {
    await page.setContent(html);
    expect.soft(await listLayoutViolations(page)).toEqual([violation]);
  }
});
