import { expect, test } from './support';
import { listContrastViolations, listControlViolations, listWcagViolations } from './support/accessibility';
import { SCREEN_TOURS, seedTourPractice } from './support/screen-tours';
import { waitUntilSettled } from './support/screenshots';

for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
  test(`the ${tourName} screens meet WCAG AA in both themes, with 48 pt targets`, async ({ account, openDevice }) => {
    test.slow();
    await seedTourPractice(account);
    const page = await openDevice();

    await runTour(page, async (screenName) => {
      await waitUntilSettled(page);
      const violations = [...(await listWcagViolations(page)), ...(await listControlViolations(page))];
      await page.emulateMedia({ colorScheme: 'dark' });
      violations.push(...(await listContrastViolations(page)));
      await page.emulateMedia({ colorScheme: 'light' });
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
