import type { Account } from '../dev/api-client';
import { buildYards } from '../test/support/yards';
import { expect, expireEntitlement, pullRecords, pushRecords, setEntitlement, test } from './support';
import { dragBlock, getBlock, getDragLabel, liftBlock, openCalendar, selectView } from './support/calendar';

/** The clocks go forward on the Sunday of this week. */
const NOW = '2027-03-23T08:10:00.000Z';
const ADAS_START = '2027-03-24T09:00:00.000Z';
const ROBS_START = '2027-03-26T11:00:00.000Z';

async function listStarts(account: Account) {
  return (await pullRecords(account)).appointments.map(({ start }) => start).sort();
}

test.beforeEach(async ({ account }) => {
  await setEntitlement(account, { trialEndsAt: '2099-01-01T00:00:00.000Z', entitlementExpiresAt: null });
  await pushRecords(
    account,
    buildYards(
      { name: 'Ada Okoro', horses: [{ name: 'Blue' }], bookings: [{ start: ADAS_START }] },
      { name: 'Rob Lowe', horses: [{ name: 'Star' }], bookings: [{ start: ROBS_START }] },
    ),
  );
});

test('a drag snaps to another day and time, syncs, and can be undone', async ({ account, openDevice }) => {
  const page = await openDevice({ now: NOW });
  await openCalendar(page);

  await dragBlock(page, getBlock(page, 'Ada Okoro'), 'Thursday 25 March', 3.3);
  await page.mouse.up();
  await expect(getBlock(page, 'Ada Okoro, Thursday 25 March, 12:15–13:15')).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Moved · Thu 25 Mar, 12:15');
  await expect.poll(() => listStarts(account)).toEqual(['2027-03-25T12:15:00.000Z', ROBS_START]);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getBlock(page, 'Ada Okoro, Wednesday 24 March, 09:00–10:00')).toBeVisible();
  await expect.poll(() => listStarts(account)).toEqual([ADAS_START, ROBS_START]);
});

test('a drag across a clock change keeps the wall-clock time', async ({ account, openDevice }) => {
  const page = await openDevice({ now: NOW });
  await openCalendar(page);

  await dragBlock(page, getBlock(page, 'Ada Okoro'), 'Sunday 28 March', 0);
  await page.mouse.up();

  await expect(getBlock(page, 'Ada Okoro, Sunday 28 March, 09:00–10:00')).toBeVisible();
  await expect.poll(() => listStarts(account)).toEqual([ROBS_START, '2027-03-28T08:00:00.000Z']);
});

test('a drop on another appointment is saved only by Save anyway', async ({ openDevice }) => {
  const page = await openDevice({ now: NOW });
  await openCalendar(page);

  await dragBlock(page, getBlock(page, 'Ada Okoro'), 'Friday 26 March', 2.5);
  await page.mouse.up();
  await expect(page.getByText('Overlaps Rob Lowe (11:00–12:00).')).toBeVisible();
  await page.getByRole('button', { name: 'Leave it where it was' }).click();
  await expect(getDragLabel(page)).toBeHidden();

  await dragBlock(page, getBlock(page, 'Ada Okoro, Wednesday 24 March'), 'Friday 26 March', 2.5);
  await page.mouse.up();
  await page.getByRole('button', { name: 'Save anyway' }).click();
  await expect(getBlock(page, 'Ada Okoro, Friday 26 March, 11:30–12:30')).toBeVisible();
});

test('holding a block at the bottom edge scrolls to the end of the day', async ({ openDevice }) => {
  const page = await openDevice({ now: NOW });
  await openCalendar(page);

  const { x } = await liftBlock(page, getBlock(page, 'Ada Okoro'));
  await page.mouse.move(x, page.viewportSize()!.height - 95, { steps: 8 });

  await expect(getDragLabel(page)).toHaveText('Wed 24, 17:45');
});

test('holding a block at the side of the day view pages to later days', async ({ openDevice }) => {
  const page = await openDevice({ now: NOW });
  await openCalendar(page);
  await selectView(page, 'Day');
  await page.getByRole('button', { name: 'Next day' }).click();

  const { x, y } = await liftBlock(page, getBlock(page, 'Ada Okoro'));
  await page.mouse.move(page.viewportSize()!.width - 4, y, { steps: 4 });
  await expect(getDragLabel(page)).not.toHaveText('Wed 24, 09:00');
  await page.mouse.move(x, y);
  await page.mouse.up();

  await expect(page.getByRole('status')).toContainText(/Moved · (Thu|Fri|Sat|Sun) \d+ Mar, 09:00/);
  await expect(getBlock(page, 'Ada Okoro')).toBeInViewport();
});

test('a block released where it was lifted is neither moved nor opened', async ({ openDevice }) => {
  const page = await openDevice({ now: NOW });
  await openCalendar(page);

  await liftBlock(page, getBlock(page, 'Ada Okoro'));
  await page.mouse.up();

  await expect(getDragLabel(page)).toBeHidden();
  await expect(getBlock(page, 'Ada Okoro, Wednesday 24 March, 09:00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
});

test('a lapsed farrier is asked to subscribe instead of lifting a block', async ({ account, openDevice }) => {
  await expireEntitlement(account);
  const page = await openDevice({ now: NOW });
  await openCalendar(page);

  await getBlock(page, 'Ada Okoro').hover();
  await page.mouse.down();

  await expect(page.getByRole('dialog').getByRole('heading', { name: /subscri/i })).toBeVisible();
  await expect(getDragLabel(page)).toBeHidden();
});
