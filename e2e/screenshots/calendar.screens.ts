import { expect, pullRecords, pushRecords, expireEntitlement, seedPractice, takeScreenshots, test } from '../support';
import { buildYards } from '../../test/support/yards';
import { dragBlock, getBlock, getDragLabel, openCalendar, selectView } from '../support/calendar';
import { PHONE_VIEWPORTS } from '../support/screenshots';
import { buildCrowdedDay, buildTypicalWeek, NOW } from './planning-records';

const OVERLAPPING_YARDS = buildYards(
  { name: 'Lena Hart', horses: [{ name: 'Sky' }], bookings: [{ start: '2027-01-14T13:00:00.000Z', durationMin: 90 }] },
  {
    name: 'Mia Kerr',
    horses: [{ name: 'Rio' }],
    bookings: [{ start: '2027-01-12T11:00:00.000Z' }, { start: '2027-01-11T13:00:00.000Z', status: 'noShow' }],
  },
  {
    name: 'Owen Pugh',
    horses: [{ name: 'Dot' }],
    bookings: [
      { start: '2027-01-12T11:30:00.000Z', durationMin: 30 },
      { start: '2027-01-16T09:00:00.000Z', durationMin: 15 },
    ],
  },
);

test('a typical week', async ({ account, openDevice }) => {
  await pushRecords(account, buildTypicalWeek());
  await pushRecords(account, OVERLAPPING_YARDS);
  const page = await openDevice({ now: NOW });
  await openCalendar(page);
  await takeScreenshots(page, 'calendar-week');
  await selectView(page, 'Day');
  await takeScreenshots(page, 'calendar-day');
  await selectView(page, 'Month');
  await page.getByRole('radio', { name: /^Thursday 14 January/ }).click();
  await takeScreenshots(page, 'calendar-month');
});

test('a drag and its overlap warning', async ({ account, openDevice }) => {
  await pushRecords(account, buildTypicalWeek());
  const page = await openDevice({ now: NOW });
  await openCalendar(page);
  for (const width of [390, 320] as const) {
    await page.setViewportSize(PHONE_VIEWPORTS[width]);
    await dragBlock(page, getBlock(page, 'Ada Okoro'), 'Friday 15 January', 0.75);
    await expect(getDragLabel(page)).toHaveText('Fri 15, 09:45');
    await takeScreenshots(page, `calendar-drag-${width}`, { widths: [width], keepsPointer: true });
    await page.mouse.up();
    await expect(page.getByRole('button', { name: 'Save anyway' })).toBeVisible();
    if (width === 320) await takeScreenshots(page, 'calendar-overlap');
    await page.getByRole('button', { name: 'Leave it where it was' }).click();
    await expect(getDragLabel(page)).toBeHidden();
  }
});

test('a crowded day with long names', async ({ account, openDevice }) => {
  await pushRecords(account, buildCrowdedDay());
  const page = await openDevice({ now: NOW });
  await openCalendar(page);
  await takeScreenshots(page, 'calendar-week-crowded', { height: 1900 });
  await selectView(page, 'Day');
  await takeScreenshots(page, 'calendar-day-crowded', { height: 1900 });
});

test('a busy practice', async ({ account, openDevice }) => {
  await seedPractice(account);
  const page = await openDevice();
  await openCalendar(page);
  await takeScreenshots(page, 'calendar-week-busy');
  await selectView(page, 'Month');
  await takeScreenshots(page, 'calendar-month-busy');
});

test('an empty, lapsed account with a 12-hour clock, in another year', async ({ account, openDevice }) => {
  const { settings } = await pullRecords(account);
  await pushRecords(account, { settings: [{ ...settings[0]!, regionCode: 'US' }] });
  await expireEntitlement(account);
  const page = await openDevice({ now: NOW });
  await openCalendar(page);
  await selectView(page, 'Day');
  await takeScreenshots(page, 'calendar-day-empty');
  await selectView(page, 'Month');
  await page.getByRole('button', { name: 'Previous month' }).click({ clickCount: 2 });
  await takeScreenshots(page, 'calendar-month-empty');
});
