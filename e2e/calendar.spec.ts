import { buildYards } from '../test/support/yards';
import { expect, expireEntitlement, pushRecords, test } from './support';
import { getBlock, getCentre, openCalendar, selectView, swipeHorizontally, WEEK_HOUR_HEIGHT } from './support/calendar';

const NOW = '2027-01-12T09:41:00.000Z';

test.beforeEach(({ account }) =>
  pushRecords(
    account,
    buildYards(
      { name: 'Ada Okoro', horses: [{ name: 'Blue' }], bookings: [{ start: '2027-01-13T09:00:00.000Z' }] },
      { name: 'Rob Lowe', horses: [{ name: 'Star' }], bookings: [{ start: '2027-01-20T06:00:00.000Z' }] },
      { name: 'Ben Ellis', horses: [{ name: 'Hector', dueDate: '2027-01-13' }] },
    ),
  ),
);

test('an empty slot opens the form at its half hour, and a block opens its appointment', async ({ openDevice }) => {
  const page = await openDevice({ now: NOW });
  await openCalendar(page);
  const { y } = await getCentre(getBlock(page, 'Ada Okoro'));
  const { x } = await getCentre(page.getByRole('button', { name: 'Friday 15 January', exact: true }));

  await page.mouse.click(x, y + 2.2 * WEEK_HOUR_HEIGHT);
  await expect(page.getByRole('button', { name: /^Date, .*15 Jan/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start time, 11:30' })).toBeVisible();

  await page.getByRole('button', { name: 'Close' }).click();
  await getBlock(page, 'Ada Okoro').click();
  await expect(page.getByRole('heading', { name: 'Appointment', exact: true })).toBeVisible();
});

test('a swipe from a block pages to a week with stretched hours, and Today returns', async ({ openDevice }) => {
  const page = await openDevice({ now: NOW });
  await openCalendar(page);
  await getBlock(page, 'Ada Okoro').hover();
  const { x, y } = await getCentre(getBlock(page, 'Ada Okoro'));

  await swipeHorizontally(page, x, x + 220, y);
  await expect(page.getByRole('button', { name: 'Monday 4 January' })).toBeInViewport();

  await page.getByRole('button', { name: 'Today', exact: true }).click();
  await expect(page.getByRole('img', { name: /^Now, 09:4/ })).toBeInViewport();

  await swipeHorizontally(page, 350, 60, y + 100);
  await expect(getBlock(page, 'Rob Lowe, Wednesday 20 January, 06:00')).toBeInViewport({ ratio: 1 });
});

test("the month lists the chosen day's appointments and due horses, and is remembered", async ({ openDevice }) => {
  const page = await openDevice({ now: NOW });
  await openCalendar(page);
  await selectView(page, 'Month');

  await page.getByRole('radio', { name: 'Tomorrow, 13 January, 1 stop, 1 h, 1 horse due' }).click();
  await expect(page.getByRole('button', { name: /09:00.*Ada Okoro/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book Hector' })).toBeVisible();

  await swipeHorizontally(page, 350, 60, 300);
  await expect(page.getByRole('heading', { name: 'Monday 1 February' })).toBeVisible();

  await page.reload();
  await openCalendar(page);
  await expect(page.getByRole('radio', { name: 'Month', exact: true })).toBeChecked();
});

test("a date in the week's header opens that day", async ({ openDevice }) => {
  const page = await openDevice({ now: NOW });
  await openCalendar(page);

  await page.getByRole('button', { name: 'Tomorrow, 13 January' }).click();

  await expect(page.getByText('Tomorrow · 1 stop · 1 horse')).toBeVisible();
});

test('a month whose read fails shows one error, and Retry loads it', async ({ openDevice }) => {
  const page = await openDevice({ now: NOW });
  await openCalendar(page);
  await page.evaluate(() => previewDevice.sql.setReadMode('failing', 'appointments'));
  await selectView(page, 'Month');
  await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(1);

  await page.evaluate(() => previewDevice.sql.setReadMode('normal'));
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('radio', { name: /^Tomorrow, 13 January, 1 stop/ })).toBeVisible();
});

test('the grid shows a skeleton until its first read resolves', async ({ openDevice }) => {
  const page = await openDevice({ now: NOW });
  await page.evaluate(() => previewDevice.sql.setReadMode('stalled', 'appointments'));
  await openCalendar(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  await page.evaluate(() => previewDevice.sql.setReadMode('normal'));

  await expect(getBlock(page, 'Ada Okoro')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
});

test('an empty day does not invite a lapsed farrier to book', async ({ account, openDevice }) => {
  await expireEntitlement(account);
  const page = await openDevice({ now: NOW });
  await openCalendar(page);

  await selectView(page, 'Day');

  await expect(page.getByText('Today · Nothing booked')).toBeVisible();
});
