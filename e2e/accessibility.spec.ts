import { expect, test } from './support';
import { listContrastViolations, listControlViolations, listWcagViolations } from './support/accessibility';
import { listLargeTextViolations } from './support/large-text';
import { SCREEN_TOURS, startTour } from './support/screen-tours';
import { waitUntilSettled } from './support/screenshots';

/** A calendar block is as tall as its appointment is long, and shows as much of its text as fits. */
const SCREENS_WITH_TRUNCATED_TEXT = ['calendar-day', 'calendar-week'];

for (const [tourName, tour] of Object.entries(SCREEN_TOURS)) {
  test(`the ${tourName} screens meet WCAG AA and hold their layout at 200% text`, async ({ account, openDevice }) => {
    test.slow();
    const page = await startTour(tour, account, openDevice);

    await tour.visitScreens(page, account, async (screenName) => {
      await waitUntilSettled(page);
      const violations = [...(await listWcagViolations(page)), ...(await listControlViolations(page))];
      await page.emulateMedia({ colorScheme: 'dark' });
      violations.push(...(await listContrastViolations(page)));
      await page.emulateMedia({ colorScheme: 'light' });
      const allowsTruncation = SCREENS_WITH_TRUNCATED_TEXT.includes(screenName);
      violations.push(...(await listLargeTextViolations(page, { allowsTruncation })));
      expect.soft(violations, `violations on ${screenName}`).toEqual([]);
    });
  });
}

test('the checks report low contrast, a missing name, a missing role and a small target', async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Faults</title>
    <p style="color: #aaa">Faint</p>
    <button style="width: 48px; height: 44px"></button>
    <div tabindex="0">Save</div>`);

  expect(await listWcagViolations(page)).toEqual([
    expect.stringMatching(/^button-name/),
    expect.stringMatching(/^color-contrast/),
  ]);
  expect(await listControlViolations(page)).toEqual(['target of 48x44: ""', 'no role: "Save"']);
});
