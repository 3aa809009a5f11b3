import { fromWallClock } from '@/domain/time-zones';
import { buildAppointment, buildClient, buildHorse, buildShoeConfig, buildVisit } from '../test/support/factories';
import { buildShoeSet, buildWork } from '../test/support/shoe-factories';
import { expect, pullRecords, pushRecords, readSamplePhoto, test } from './support';
import { fillField, pressButton } from './support/client-steps';
import { chooseWork, getDateFromToday, getTimelineRows, openHorse, takeHoofPhoto } from './support/visit-steps';

const client = buildClient();
const horse = buildHorse(client.id);
const shoesUsed = buildShoeSet({ size: '1' });
const workPerHoof = buildWork('newShoe', 'reset');

test.beforeEach(({ account }) =>
  pushRecords(account, {
    client: [client],
    horse: [horse],
    shoeConfig: shoesUsed.map((shoe) => buildShoeConfig(horse.id, shoe)),
    visit: [buildVisit(horse.id, { date: getDateFromToday(-42), shoesUsed, workPerHoof })],
  }),
);

async function openLogVisit(openDevice) {
  const page = await openDevice();
  await openHorse(page, 'Hannah Price', 'Bramble');
  await pressButton(page, 'Log visit');
  return page;
}

test('a routine visit takes two taps, and a double tap saves it once', async ({ account, openDevice }) => {
  const page = await openLogVisit(openDevice);
  await page.getByRole('button', { name: 'Save visit' }).evaluate((button) => {
    button.click();
    button.click();
  });

  await expect(page.getByRole('group', { name: 'Last visit, Today' })).toBeVisible();
  await expect(getTimelineRows(page)).toHaveCount(2);
  const listTodaysVisits = async () =>
    (await pullRecords(account)).visits.filter(({ date }) => date === getDateFromToday(0));
  await expect.poll(listTodaysVisits).toMatchObject([{ shoesUsed, workPerHoof }]);
});

test('changed shoes show on the timeline and become the usual ones', async ({ openDevice }) => {
  const page = await openLogVisit(openDevice);
  await pressButton(page, 'Change shoes');
  await fillField(page, 'Size', '2');
  await page.getByRole('switch', { name: 'Pads' }).click();
  await pressButton(page, 'Copy to RF');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save visit');

  await expect(page.getByText('Fronts: Steel 1 → Steel 2, pads added')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Shoes, Fronts: Steel 2, pads. Hinds: Steel 1' })).toBeVisible();
});

test("an appointment's horses are logged in turn, then the next one is offered", async ({ account, openDevice }) => {
  const otherHorses = ['Otto', 'Tilly'].map((name) => buildHorse(client.id, { name }));
  const start = fromWallClock({ date: getDateFromToday(0), time: '23:00' }, 'Europe/London');
  const appointment = buildAppointment(client.id, [horse.id, ...otherHorses.map(({ id }) => id)], { start });
  await pushRecords(account, { horse: otherHorses, appointment: [appointment] });
  const page = await openDevice();

  await pressButton(page, 'Log visit for Hannah Price');
  await pressButton(page, 'Save and go to Otto');
  await expect(page.getByRole('radio', { name: 'Bramble, logged' })).toBeVisible();
  await pressButton(page, 'Save and go to Tilly');
  await pressButton(page, 'Save visit');

  await expect(page.getByRole('heading', { name: 'Book the next appointment?' })).toBeVisible();
  const countLinkedVisits = async () =>
    (await pullRecords(account)).visits.filter(({ appointmentId }) => appointmentId === appointment.id).length;
  await expect.poll(countLinkedVisits).toBe(3);
  expect((await pullRecords(account)).appointments).toMatchObject([{ status: 'done' }]);
});

test('a draft with its photo survives a restart', async ({ openDevice }) => {
  const page = await openLogVisit(openDevice);
  await chooseWork(page, 'Left hind', 'New shoe');
  await fillField(page, 'Notes', 'Bruised sole');
  await takeHoofPhoto(page, 'left fore');
  await expect(page.getByRole('button', { name: 'Photo, Left fore' })).toBeVisible();

  await page.reload();
  await openHorse(page, 'Hannah Price', 'Bramble');
  await pressButton(page, 'Finish visit');
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Bruised sole');
  await expect(page.getByRole('button', { name: 'Left hind work, New shoe' })).toBeVisible();
  await pressButton(page, 'Save visit');

  await expect(getTimelineRows(page).filter({ hasText: 'Bruised sole' })).toContainText('LH: new shoe');
  await expect(page.getByRole('button', { name: 'Photo, Left fore' })).toBeVisible();
});

test('the photo of a discarded draft can be attached again from the tray', async ({ openDevice }) => {
  const page = await openLogVisit(openDevice);
  await takeHoofPhoto(page, 'left fore');
  await pressButton(page, 'Discard draft');
  await pressButton(page, 'Discard');
  await expect(page.getByRole('button', { name: /^Photo,/ })).toHaveCount(0);

  await pressButton(page, 'Attach photos');
  await page.getByRole('radio', { name: 'RH' }).click();
  await page.getByRole('checkbox', { name: /^Photo,/ }).click();
  await pressButton(page, 'Attach 1 photo');

  await expect(page.getByRole('group', { name: 'Right hind' }).getByRole('button', { name: /^Photo,/ })).toBeVisible();
});

test('a photo from the library is attached to the chosen hoof', async ({ openDevice }) => {
  const page = await openLogVisit(openDevice);
  await pressButton(page, 'Attach photos');
  await page.getByRole('radio', { name: 'RF' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  const buffer = await readSamplePhoto('bay-sole.jpg');
  await (await fileChooser).setFiles({ name: 'hoof.jpg', mimeType: 'image/jpeg', buffer });

  await expect(page.getByRole('group', { name: 'Right fore' }).getByRole('button', { name: /^Photo,/ })).toBeVisible();
});
