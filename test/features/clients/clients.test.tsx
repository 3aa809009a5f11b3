import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../support/controls';
import { buildClient, buildHorse, buildVisit } from '../../support/factories';
import { renderApp } from '../../support/render-app';

const hannah = buildClient();
const zoe = buildClient({ name: 'Zoë Hart', town: 'Upton' });
const horse = buildHorse(hannah.id);
const records = { client: [hannah, zoe], horse: [horse], visit: [buildVisit(horse.id, { date: '2026-11-20' })] };

async function openClientsTab(options: Parameters<typeof renderApp>[0] = {}) {
  const device = await renderApp({ records, ...options });
  await pressButton(/^Clients/);
  await screen.findByLabelText('Search clients');
  return device;
}

test('searching by horse leaves only its owner', async () => {
  await openClientsTab();

  await userEvent.paste(screen.getByLabelText('Search clients'), 'BRAM');

  expect(screen.getByRole('button', { name: /Hannah Price/ })).toHaveTextContent(/1 overdue/);
  expect(screen.queryByText('Zoë Hart')).toBeNull();
});

test('the contact buttons open the dialer and maps, and Email is disabled without an address', async () => {
  const device = await openClientsTab();
  await pressButton(/Hannah Price/);

  await pressButton('Call');
  await pressButton('Directions');

  expect(device.links.openedLinks).toEqual([
    { type: 'dialer', phone: '+447700900123' },
    { type: 'directions', address: 'Orchard Yard, Malvern, WR14 2AA' },
  ]);
  expect(screen.getByRole('button', { name: 'Email' })).toBeDisabled();
});

test('the detail shows how long a horse is overdue', async () => {
  await openClientsTab();

  await pressButton(/Hannah Price/);

  expect(await screen.findByText('10 days overdue')).toBeOnTheScreen();
});
