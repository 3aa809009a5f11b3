import { expect, type Locator, type Page } from '@playwright/test';
import { durationsMs } from '@/shared/theme/tokens';
import { pushRecords, uploadPhoto, type Account } from '../../dev/api-client';
import { readSamplePhoto } from '../../dev/seed/seed-practice';
import { buildClient, buildHorse, buildPhoto, buildVisit } from '../../test/support/factories';
import { pressButton } from './client-steps';
import { openHorse } from './visit-steps';

type Fraction = [x: number, y: number];

const CRACK_VISITS = [
  { date: '2026-09-01', notes: 'Toe crack to mid wall.', fileName: 'chestnut-dorsal-crack-long.jpg' },
  { date: '2026-10-20', notes: 'Clipped either side.', fileName: 'chestnut-dorsal-crack-medium.jpg' },
  { date: '2026-12-01', notes: 'Growing out well.', fileName: 'chestnut-dorsal-crack-short.jpg' },
];

/** Gives Bramble three visits, each with one 900x1200 photo of the left fore. Returns the photos, oldest first. */
export async function seedCrackHistory(account: Account, { hasFiles = true } = {}) {
  const client = buildClient({ name: 'Hannah Price' });
  const horse = buildHorse(client.id, { name: 'Bramble' });
  const visits = CRACK_VISITS.map(({ date, notes }) => buildVisit(horse.id, { date, notes }));
  const photos = visits.map(({ id, date }) =>
    buildPhoto({ horseId: horse.id, visitId: id, section: 'LF', hoofView: 'dorsal', takenAt: `${date}T10:00:00.000Z` }),
  );
  await pushRecords(account, { client: [client], horse: [horse], visit: visits, photo: photos });
  for (const [index, { fileName }] of hasFiles ? CRACK_VISITS.entries() : []) {
    await uploadPhoto(account, photos[index]!.id, await readSamplePhoto(fileName));
  }
  return photos;
}

export function openBramble(page: Page): Promise<void> {
  return openHorse(page, 'Hannah Price', 'Bramble');
}

export function getTimelinePhotos(page: Page): Locator {
  return page.getByRole('button', { name: /^Photo.*Left fore, dorsal/ });
}

export function getDrawingArea(page: Page): Locator {
  return page.getByRole('img', { name: /^Drawing area/ });
}

async function toPagePoint(target: Locator, [x, y]: Fraction) {
  const box = (await target.boundingBox())!;
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

/** Drags the mouse through `fractions` of the target's width and height. */
export async function dragThrough(target: Locator, ...fractions: Fraction[]): Promise<void> {
  await target.hover({ trial: true });
  const { mouse } = target.page();
  const [start, ...points] = await Promise.all(fractions.map((fraction) => toPagePoint(target, fraction)));
  await mouse.move(start!.x, start!.y);
  await mouse.down();
  for (const { x, y } of points) await mouse.move(x, y, { steps: 6 });
  await mouse.up();
}

/** The editor draws on a canvas, so no element shows the zoom. Its animation ends in the first frame past its duration. */
export async function zoomIn(page: Page): Promise<void> {
  await pressButton(page, 'Zoom in');
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeVisible();
  await page.evaluate(async (durationMs) => {
    const endTimeMs = performance.now() + durationMs;
    let frameTimeMs = 0;
    while (frameTimeMs <= endTimeMs) frameTimeMs = await new Promise(requestAnimationFrame);
  }, durationsMs.medium);
}

/** Puts two fingers on the target's centre and spreads them apart. */
export async function pinchOpen(target: Locator): Promise<void> {
  const session = await target.page().context().newCDPSession(target.page());
  const { x, y } = await toPagePoint(target, [0.5, 0.5]);
  for (let offset = 20; offset <= 80; offset += 10) {
    const touchPoints = [-offset, offset].map((deltaX, id) => ({ id, x: x + deltaX, y }));
    await session.send('Input.dispatchTouchEvent', { type: offset === 20 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Waits for the share sheet to receive a file. */
export async function readSharedImage(page: Page) {
  await expect.poll(() => page.evaluate(() => previewDevice.share.sharedItems.length)).toBe(1);
  return page.evaluate(async () => {
    const item = previewDevice.share.sharedItems.pop();
    if (item?.type !== 'file') throw new Error(`shared item has type ${item?.type}, expected file`);
    const base64 = await previewDevice.files.readBase64(item.path);
    const { width, height } = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
    return { fileName: item.path.split('/').at(-1), base64, width, height };
  });
}
