import { screen } from '@testing-library/react-native';
import { pressButton } from '../../support/controls';
import { buildAppointment, buildClient, buildHorse } from '../../support/factories';
import { renderApp } from '../../support/render-app';

const farrier = { entitlement: 'expired', trialEndsAt: '2027-01-01T09:00:00.000Z' } as const;
const client = buildClient({ name: 'Hannah Price' });
const horse = buildHorse(client.id, { name: 'Bramble' });
const appointment = buildAppointment(client.id, [horse.id], { start: '2027-01-11T12:00:00.000Z' });
const records = { client: [client], horse: [horse], appointment: [appointment] };

test.each([
  { recordName: 'appointment', buttonNames: [/^12:00/] },
  { recordName: 'client', buttonNames: [/^Clients/, /Hannah Price/] },
  { recordName: 'horse', buttonNames: [/^Clients/, /Hannah Price/, /^Bramble/] },
])('Edit opens the subscribe sheet over the $recordName for a lapsed farrier', async ({ buttonNames }) => {
  await renderApp({ farrier, records });
  for (const name of buttonNames) await pressButton(name);

  await pressButton('Edit');

  expect(await screen.findByText('Subscribe to make changes')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});
