import path from 'node:path';
import { test } from '../support';
import { inspectAtLargeText } from '../support/large-text';
import { SCREEN_TOURS, startTour } from '../support/screen-tours';
import { OUTPUT_DIRECTORY, saveContactSheet, waitUntilSettled } from '../support/screenshots';

for (const [tourName, tour] of Object.entries(SCREEN_TOURS)) {
  test(`the ${tourName} screens at 200% text`, async ({ account, openDevice }) => {
    test.slow();
    const page = await startTour(tour, account, openDevice);

    await tour.visitScreens(page, account, async (screenName) => {
      await waitUntilSettled(page);
      const images = await inspectAtLargeText(page, () => page.screenshot());
      await saveContactSheet(page, path.join(OUTPUT_DIRECTORY, 'large-text', `${screenName}.png`), images);
    });
  });
}
