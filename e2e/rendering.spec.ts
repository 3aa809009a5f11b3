import { buildClient } from '../test/support/factories';
import { buildYards } from '../test/support/yards';
import { expect, pushRecords, setEntitlement, test } from './support';
import { getBlock, getDragLabel, liftBlock, openCalendar, WEEK_HOUR_HEIGHT } from './support/calendar';
import { trackRenders } from './support/render-tracker';

const NOW = '2027-03-23T08:10:00.000Z';

test.beforeEach(({ account }) =>
  setEntitlement(account, { trialEndsAt: '2099-01-01T00:00:00.000Z', entitlementExpiresAt: null }),
);

test('a list of 300 clients mounts only the rows near the viewport', async ({ account, openDevice }) => {
  const clients = Array.from({ length: 300 }, (_, clientIndex) => buildClient({ name: `Ada ${clientIndex}` }));
  await pushRecords(account, { client: clients });
  const page = await openDevice({ now: NOW });

  await page.getByRole('tab', { name: 'Clients' }).click();

  await expect(page.getByRole('heading', { name: 'A', exact: true })).toBeVisible();
  expect(await page.getByRole('button').count()).toBeLessThan(50);
});

test('typing in search renders the list and not the screen', async ({ account, openDevice }) => {
  await pushRecords(account, buildYards({ name: 'Ada Okoro', horses: [] }, { name: 'Rob Lowe', horses: [] }));
  const page = await openDevice({ now: NOW });
  const listRenderedNames = await trackRenders(page);
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByLabel('Search clients').click();

  const renderedNames = await listRenderedNames(async () => {
    await page.keyboard.type('ada');
    await expect(page.getByText('Rob Lowe')).toBeHidden();
  });

  expect(renderedNames).toContain('ClientList');
  expect(renderedNames).not.toContain('Screen');
});

test('dragging renders the lifted block and not the calendar', async ({ account, openDevice }) => {
  const bookings = [{ start: '2027-03-24T09:00:00.000Z' }];
  await pushRecords(account, buildYards({ name: 'Ada Okoro', horses: [{ name: 'Blue' }], bookings }));
  const page = await openDevice({ now: NOW });
  const listRenderedNames = await trackRenders(page);
  await openCalendar(page);
  const { x, y } = await liftBlock(page, getBlock(page, 'Ada Okoro'));

  const renderedNames = await listRenderedNames(async () => {
    await page.mouse.move(x, y + 2 * WEEK_HOUR_HEIGHT, { steps: 8 });
    await expect(getDragLabel(page)).toHaveText('Wed 24, 11:00');
  });

  expect(renderedNames).toContain('DraggedBlock');
  expect(renderedNames).not.toContain('TimelineView');
  expect(renderedNames).not.toContain('AppointmentBlock');
});
