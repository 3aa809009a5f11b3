import { fromWallClock } from '@/domain/time-zones';
import { buildAppointment, buildClient, buildHorse, buildShoeConfig, buildVisit } from '../../test/support/factories';
import { buildShoeSet, buildWork } from '../../test/support/shoe-factories';
import {
  expect,
  expireEntitlement,
  pushRecords,
  seedPractice,
  setAirplaneMode,
  takeScreenshots,
  test,
} from '../support';
import { fillField, openClient, pressButton } from '../support/client-steps';
import { takeLoadingAndErrorScreenshots, waitUntilSettled } from '../support/screenshots';
import { getDateFromToday, getTimelineRows, openHorse, takeHoofPhoto } from '../support/visit-steps';

const client = buildClient();

test('horse with a history', async ({ account, openDevice }) => {
  await seedPractice(account);
  const page = await openDevice();
  await openHorse(page, 'Hannah Price', 'Bramble');
  await getTimelineRows(page).first().waitFor();
  await waitUntilSettled(page);
  await takeScreenshots(page, 'horse');

  await page.getByRole('checkbox', { name: 'Search and filter' }).click();
  await page.getByRole('radio', { name: 'Crack' }).click();
  await takeScreenshots(page, 'horse-filtered');
  await page.getByRole('searchbox', { name: 'Search notes' }).fill('laminitis');
  await takeScreenshots(page, 'horse-no-results');
  await pressButton(page, 'Show all visits');

  await getTimelineRows(page).filter({ hasText: 'Crack' }).filter({ hasText: 'Watch' }).first().click();
  await takeScreenshots(page, 'visit', { height: 1100 });
  await pressButton(page, 'Left fore over time');
  await takeScreenshots(page, 'hoof-gallery');
  await page.getByRole('radio', { name: 'Other' }).click();
  await takeScreenshots(page, 'hoof-gallery-empty');
});

test('new horse', async ({ account, openDevice }) => {
  await pushRecords(account, { client: [client], horse: [buildHorse(client.id)] });
  const page = await openDevice();
  await openHorse(page, 'Hannah Price', 'Bramble');
  await takeScreenshots(page, 'horse-empty');
  await page.getByRole('button', { name: /^Shoes,/ }).click();
  await takeScreenshots(page, 'shoe-picker-empty');
  await pressButton(page, 'Close');
  await pressButton(page, 'Log visit');
  await takeScreenshots(page, 'log-visit-first');
  await pressButton(page, 'Attach photos');
  await takeScreenshots(page, 'log-visit-attach-empty');
});

test('logging an appointment offline', async ({ account, openDevice }) => {
  const horses = ['Bramble', 'Otto', 'Tilly'].map((name) => buildHorse(client.id, { name }));
  const [{ id: horseId }] = horses;
  const shoesUsed = buildShoeSet({ pads: true, clips: 1 }, { size: '1', clips: 2 });
  const start = fromWallClock({ date: getDateFromToday(0), time: '23:00' }, 'Europe/London');
  await pushRecords(account, {
    client: [client],
    horse: horses,
    shoeConfig: shoesUsed.map((shoe) => buildShoeConfig(horseId, shoe)),
    visit: [
      buildVisit(horseId, { date: getDateFromToday(-42), shoesUsed, workPerHoof: buildWork('newShoe', 'reset') }),
    ],
    appointment: [
      buildAppointment(
        client.id,
        horses.map(({ id }) => id),
        { start },
      ),
    ],
  });
  const page = await openDevice();
  await setAirplaneMode(page, true);
  await openHorse(page, 'Hannah Price', 'Bramble');
  await page.getByRole('button', { name: /^Shoes,/ }).click();
  await takeScreenshots(page, 'shoe-picker');
  await pressButton(page, 'Close');

  await pressButton(page, 'Log visit');
  await takeHoofPhoto(page, 'left fore');
  await takeHoofPhoto(page, 'left fore');
  await takeHoofPhoto(page, 'right fore');
  await fillField(page, 'Notes', 'Crack has almost grown out. Pads off next time.');
  await fillField(page, 'Charge note', '£95, paid by transfer');
  await takeScreenshots(page, 'log-visit');

  await page.getByRole('button', { name: 'Left fore work' }).click();
  await takeScreenshots(page, 'log-visit-work');
  await page.getByRole('radio', { name: 'Reset' }).click();
  await pressButton(page, 'Change shoes');
  await fillField(page, 'Size', '3');
  await takeScreenshots(page, 'log-visit-shoes');
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: 'Photo, Right fore' }).click();
  await page.getByRole('button', { name: 'Take off this visit' }).click();
  await pressButton(page, 'Attach photos');
  await page.getByRole('checkbox', { name: /^Photo,/ }).click();
  await takeScreenshots(page, 'log-visit-attach');
  await pressButton(page, 'Attach 1 photo');

  await pressButton(page, 'Close');
  await pressButton(page, 'Finish visit');
  await takeScreenshots(page, 'log-visit-draft', { height: 1100 });
  await pressButton(page, 'Save and go to Otto');
  await page.getByRole('radio', { name: 'Bramble, logged' }).waitFor();
  await pressButton(page, 'Close');
  await takeScreenshots(page, 'horse-offline');
  await getTimelineRows(page).filter({ hasText: 'Pending' }).click();
  await takeScreenshots(page, 'visit-offline');
  await pressButton(page, 'Delete visit');
  await takeScreenshots(page, 'visit-delete');
});

test('long text, lapsed and archived', async ({ account, openDevice }) => {
  const owner = buildClient({ name: 'Lady Henrietta Featherstonehaugh-Cholmondeley' });
  const notes = 'Stands best on the concrete by the tack room, with a haynet and the grey mare in sight. '.repeat(3);
  const horse = buildHorse(owner.id, {
    name: 'Ballyshannon Midnight Serenade III',
    breed: 'Irish Draught cross Thoroughbred',
    ageYears: 14,
    colour: 'Strawberry roan',
    workType: 'Eventing and hunting',
    handlingWarning: 'Kicks with the left hind and pulls back when tied up',
    notes,
  });
  const shoesUsed = buildShoeSet(
    { type: 'therapeutic', size: '5 1/4"', pads: true, studs: 2, clips: 2, notes: 'Heart bar' },
    { type: 'trimOnly' },
  );
  await pushRecords(account, {
    client: [owner],
    horse: [horse, buildHorse(owner.id, { name: 'Old Tom', archived: true })],
    shoeConfig: shoesUsed.map((shoe) => buildShoeConfig(horse.id, shoe)),
    visit: [
      buildVisit(horse.id, { date: getDateFromToday(-94), shoesUsed: buildShoeSet() }),
      buildVisit(horse.id, {
        date: getDateFromToday(-52),
        shoesUsed,
        notes,
        workPerHoof: buildWork('newShoe', 'removed'),
      }),
    ],
  });
  const page = await openDevice();
  await openHorse(page, 'Lady Henrietta', 'Ballyshannon');
  await takeScreenshots(page, 'horse-long-text', { height: 1200 });
  await pressButton(page, 'Log visit');
  await takeScreenshots(page, 'log-visit-long-text');
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: /^Shoes,/ }).click();
  await takeScreenshots(page, 'shoe-picker-long-text');
  await pressButton(page, 'Close');
  await getTimelineRows(page).filter({ hasText: 'Stands best' }).click();
  await takeScreenshots(page, 'visit-long-text');

  await expireEntitlement(account);
  const lapsedPage = await openDevice();
  await openHorse(lapsedPage, 'Lady Henrietta', 'Old Tom');
  await takeScreenshots(lapsedPage, 'horse-archived-lapsed');
  await pressButton(lapsedPage, 'Back');
  await pressButton(lapsedPage, /^Ballyshannon/);
  await getTimelineRows(lapsedPage).filter({ hasText: 'trimmed' }).click();
  await takeScreenshots(lapsedPage, 'visit-lapsed');
});

test('visit deleted on another device', async ({ account, openDevice }) => {
  const horse = buildHorse(client.id);
  await pushRecords(account, { client: [client], horse: [horse], visit: [buildVisit(horse.id)] });
  const [page, otherPage] = [await openDevice(), await openDevice()];
  for (const device of [page, otherPage]) {
    await openHorse(device, 'Hannah Price', 'Bramble');
    await getTimelineRows(device).click();
  }
  await pressButton(otherPage, 'Delete visit');
  await pressButton(otherPage, 'Delete');
  await expect(page.getByText('This visit has been deleted')).toBeVisible();
  await takeScreenshots(page, 'visit-deleted');
});

test('screens that are loading or failed to load', async ({ account, openDevice }) => {
  const horse = buildHorse(client.id);
  await pushRecords(account, { client: [client], horse: [horse], visit: [buildVisit(horse.id)] });
  const page = await openDevice();
  await openClient(page, 'Hannah Price');
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });
  await takeLoadingAndErrorScreenshots(page, 'horse', getButton(/^Bramble/));
  const screens = [
    ['visit', getTimelineRows(page), 'Back'],
    ['hoof-gallery', getButton('Hoof gallery'), 'Back'],
    ['compare', getButton('Compare'), 'Back'],
    ['shoe-picker', getButton(/^Shoes,/), 'Close'],
    ['log-visit', getButton('Log visit'), 'Close'],
  ] as const;
  for (const [name, opener, closeLabel] of screens) {
    await takeLoadingAndErrorScreenshots(page, name, opener);
    await pressButton(page, closeLabel);
  }
});
