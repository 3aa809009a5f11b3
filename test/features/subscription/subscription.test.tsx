import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '@/app/App';
import type { Settings } from '@/domain/records';
import { buildErrorResponse, createDeviceWithServer } from '../../support/account-server';
import { buildFarrier } from '../../support/factories';
import { renderApp } from '../../support/render-app';

// The fake clock reads 11 January 2027, 09:00.
const lapsedFarrier = buildFarrier({ entitlement: 'expired', trialEndsAt: '2027-01-01T09:00:00.000Z' });
const subscription = { entitlement: 'active', entitlementExpiresAt: '2027-02-10T09:00:00.000Z' } as const;
const overdueSubscription = { ...lapsedFarrier, ...subscription, entitlementExpiresAt: '2027-01-10T09:00:00.000Z' };

const acceptReceipt = () => Response.json({ ...lapsedFarrier, ...subscription });

async function pressEnabledButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function openSubscriptionScreen(verifyReceipt = acceptReceipt) {
  const routes = { '/billing/verify': verifyReceipt };
  const device = await renderApp({ farrier: lapsedFarrier, device: createDeviceWithServer(lapsedFarrier, routes) });
  await pressEnabledButton('Subscribe');
  await screen.findByText('£9.99 a month');
  return { device, routes };
}

async function reconnectDevice({ connectivity }) {
  await act(async () => connectivity.setOnline(false));
  await act(async () => connectivity.setOnline(true));
}

test('subscribing shows the date that the server granted', async () => {
  await openSubscriptionScreen();

  await pressEnabledButton('Subscribe');

  expect(await screen.findByText('Active until 10 February')).toBeOnTheScreen();
});

test("Manage subscription opens the store's page", async () => {
  const { device } = await openSubscriptionScreen();
  await pressEnabledButton('Subscribe');

  await pressEnabledButton('Manage subscription');

  expect(device.links.openedLinks).toEqual([{ type: 'url', url: 'https://store.example/subscriptions' }]);
});

test.each([
  ['cancelled', /^Cancelled/],
  ['pending', /^Waiting for the payment/],
  ['failed', /^The store couldn't finish/],
] as const)('a %s purchase says so and grants nothing', async (outcome, expectedMessage) => {
  const { device } = await openSubscriptionScreen();
  device.billing.setPurchaseOutcome(outcome);

  await pressEnabledButton('Subscribe');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('View only since 1 January')).toBeOnTheScreen();
});

test.each([
  ['receipt_in_use', /belongs to another Pritchel account/],
  ['receipt_expired', /has ended or was refunded/],
  ['invalid_receipt', /couldn't confirm that purchase/],
  ['store_unavailable', /couldn't confirm it yet/],
])('a restore that the server refuses with %s says why', async (code, expectedMessage) => {
  const { device } = await openSubscriptionScreen(() => buildErrorResponse(422, code));
  device.billing.subscribeOnAnotherDevice();

  await pressEnabledButton('Restore purchases');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a store account with no subscription has nothing to restore', async () => {
  await openSubscriptionScreen();

  await pressEnabledButton('Restore purchases');

  expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
});

test('the store is not asked to charge while the server is unreachable', async () => {
  const device = await renderApp({ farrier: lapsedFarrier });
  await pressEnabledButton('Subscribe');
  await screen.findByText('£9.99 a month');

  await pressEnabledButton('Subscribe');

  expect(await screen.findByText(/^Needs connection/)).toBeOnTheScreen();
  expect((await device.billing.getStatus()).receipt).toBeNull();
});

test('a purchase that the server missed is reported again on reconnecting', async () => {
  const { device, routes } = await openSubscriptionScreen(() => buildErrorResponse(503, 'database_unavailable'));
  await pressEnabledButton('Subscribe');
  await screen.findByText(/couldn't confirm it yet/);
  routes['/billing/verify'] = acceptReceipt;

  await reconnectDevice(device);

  expect(await screen.findByText("You're subscribed. Thank you.")).toBeOnTheScreen();
});

test('a subscription that was bought for another account is not claimed in the background', async () => {
  const verifyReceipt = jest.fn(acceptReceipt);
  const { device } = await openSubscriptionScreen(verifyReceipt);
  await device.billing.purchase('another-farrier');

  await reconnectDevice(device);
  await screen.findByLabelText('Sync: Synced', { includeHiddenElements: true });

  expect(verifyReceipt).not.toHaveBeenCalled();
});

test('a subscription past its cached expiry stays usable while the server is unreachable', async () => {
  await renderApp({ farrier: overdueSubscription });

  await pressEnabledButton('Add your first client');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('a pull that brings no renewal ends the offline allowance', async () => {
  await renderApp({ farrier: overdueSubscription, device: createDeviceWithServer(overdueSubscription, {}) });

  expect(await screen.findByText('Subscription ended. View only.')).toBeOnTheScreen();
});

test('restarting with the clock set back does not undo a lapse', async () => {
  const farrier: Partial<Settings> = { trialEndsAt: '2027-01-12T09:00:00.000Z' };
  const device = await renderApp({ farrier });
  screen.unmount();
  device.clock.setTime('2027-01-12T09:00:00.000Z');
  render(<App device={device} />);
  await screen.findByText('Trial ended. View only.');
  await screen.findByRole('button', { name: 'Add your first client' });
  screen.unmount();

  device.clock.setTime('2027-01-11T09:00:00.000Z');
  render(<App device={device} />);

  expect(await screen.findByText('Trial ended. View only.')).toBeOnTheScreen();
});

test('the Hub mentions the trial with three days left', async () => {
  await renderApp({ farrier: { trialEndsAt: '2027-01-14T09:00:00.000Z' } });

  expect(await screen.findByText('3 days of trial left')).toBeOnTheScreen();
});

test('the Hub does not mention the trial any earlier', async () => {
  await renderApp({ farrier: { trialEndsAt: '2027-01-14T09:00:00.001Z' } });
  await screen.findByRole('button', { name: 'Add your first client' });

  expect(screen.queryByText(/of trial left/)).toBeNull();
});
