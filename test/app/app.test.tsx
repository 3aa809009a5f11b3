import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../fakes/device';
import { renderApp } from '../support/render-app';

test('opens on the Hub from local data when the server is unreachable', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Sync: Offline' })).toBeOnTheScreen();
});

test("takes today's date from the account's time zone", async () => {
  const device = createFakeDevice();
  device.clock.setTime('2027-01-11T20:00:00.000Z');

  await renderApp({ device, farrier: { timeZone: 'Pacific/Auckland' } });

  expect(screen.getByText('Tuesday 12 January')).toBeOnTheScreen();
});
