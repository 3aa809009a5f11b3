import type { Page } from '@playwright/test';
import { buildYards } from '../test/support/yards';
import { expect, pullRecords, pushRecords, setAirplaneMode, test, waitUntilSynced } from './support';

const NOW = '2027-01-12T09:00:00.000Z';
const STEEL_2 = { type: 'steel', size: '2' } as const;

async function openNextWeeksLoadout(page: Page): Promise<Page> {
  await page.getByRole('button', { name: "Next week's loadout" }).click();
  return page;
}

test('a routine visit takes two taps from the Hub', async ({ account, openDevice }) => {
  const horses = [{ name: 'Bramble', dueDate: '2027-01-12', shoes: STEEL_2 }];
  await pushRecords(account, buildYards({ horses, bookings: [{ start: '2027-01-12T09:00:00.000Z' }] }));
  const page = await openDevice({ now: NOW });

  await page.getByRole('button', { name: 'Log visit for Hannah Price' }).click();
  await page.getByRole('button', { name: /^Save visit/ }).click();

  await expect.poll(async () => (await pullRecords(account)).appointments[0]?.status).toBe('done');
});

test("booking an overdue horse takes three taps and includes the client's other due horse", async ({
  account,
  openDevice,
}) => {
  const records = buildYards({
    horses: [
      { name: 'Willow', dueDate: '2027-01-02' },
      { name: 'Mouse', dueDate: '2027-01-05' },
      { name: 'Fern', dueDate: '2027-02-20' },
    ],
  });
  await pushRecords(account, records);
  const page = await openDevice({ now: NOW });

  await page.getByRole('button', { name: 'Overdue: 2' }).click();
  await page.getByRole('button', { name: 'Book Willow' }).click();
  await page.getByRole('button', { name: /^(Save|Book) appointment/ }).click();

  await expect(page.getByRole('img', { name: /^Booked/ })).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Book Willow' })).toBeHidden();
});

test('a tick made offline reaches a second device', async ({ account, openDevice }) => {
  const bookings = [{ start: '2027-01-19T09:00:00.000Z' }];
  await pushRecords(account, buildYards({ horses: [{ shoes: STEEL_2 }], bookings }));
  const firstPage = await openNextWeeksLoadout(await openDevice({ now: NOW }));
  const secondPage = await openNextWeeksLoadout(await openDevice({ now: NOW }));

  await setAirplaneMode(firstPage, true);
  await firstPage.getByRole('checkbox', { name: 'Steel 2 × 4' }).click();
  await expect(firstPage.getByText('All packed')).toBeVisible();
  await expect(secondPage.getByText('0 of 1 packed')).toBeVisible();
  await setAirplaneMode(firstPage, false);

  await expect(secondPage.getByRole('checkbox', { name: 'Steel 2 × 4' })).toBeChecked();
});

test('a booking from another device clears the tick of a line that it raises', async ({ account, openDevice }) => {
  const yard = { horses: [{ shoes: STEEL_2 }], bookings: [{ start: '2027-01-19T09:00:00.000Z' }] };
  await pushRecords(account, buildYards(yard));
  const page = await openNextWeeksLoadout(await openDevice({ now: NOW }));
  await page.getByRole('checkbox', { name: 'Steel 2 × 4' }).click();
  await waitUntilSynced(page);

  await pushRecords(account, buildYards(yard));

  await expect(page.getByRole('checkbox', { name: 'Steel 2 × 8' })).not.toBeChecked();
  await expect(page.getByText('4 more since you packed')).toBeVisible();
});
