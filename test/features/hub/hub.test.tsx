import { act, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { App } from '@/app/App';
import { applyServerRecords } from '@/storage/replica/apply-records';
import { openStore } from '@/storage/store';
import { getDatabaseName } from '@/sync/account';
import { createFakeDevice } from '../../fakes/device';
import { pressButton } from '../../support/controls';
import { buildFarrier } from '../../support/factories';
import { renderApp } from '../../support/render-app';
import { buildYards, type Yard } from '../../support/yards';

// The fake clock reads 09:00 on Monday 11 January 2027.

function buildStop(name: string, start: string, loggedCount = 0): Yard {
  return { name, horses: [{}], bookings: [{ start: `2027-01-${start}:00.000Z`, loggedCount }] };
}

test('the empty state waits for the first sync', async () => {
  const device = createFakeDevice();
  const farrier = buildFarrier();
  const store = await openStore(await device.sql.open(getDatabaseName(farrier.id)), device.clock);
  await store.write((transaction) => applyServerRecords(transaction, 'settings', [farrier]));
  await device.credentials.write({ farrierId: farrier.id, token: 'test-token' });

  render(<App device={device} />);

  expect(await screen.findByText(/hasn't finished downloading/, {}, { timeout: 10_000 })).toBeOnTheScreen();
  expect(screen.queryByText('Add your first client')).toBeNull();
});

test('the next stop offers directions and a call', async () => {
  const records = buildYards(
    buildStop('Ada', '11T07:00', 1),
    buildStop('Ben', '11T10:00'),
    buildStop('Jo', '11T14:00'),
  );
  const device = await renderApp({ records });

  await pressButton('Directions to Ben');
  await pressButton('Call Ben');

  expect(device.links.openedLinks).toEqual([
    { type: 'directions', address: 'Orchard Yard, Malvern, WR14 2AA' },
    { type: 'dialer', phone: '+447700900123' },
  ]);
  expect(screen.getAllByRole('button', { name: /^Log visit/ })).toHaveLength(1);
});

test('a stop that has ended unlogged keeps Log visit', async () => {
  await renderApp({ records: buildYards(buildStop('Ada', '11T07:00'), buildStop('Ben', '11T10:00')) });

  expect(await screen.findByRole('button', { name: 'Log visit for Ada' })).toBeOnTheScreen();
  expect(screen.getByText('Needs logging')).toBeOnTheScreen();
});

test('three finished stops collapse until shown', async () => {
  const finishedStops = ['05', '06', '07'].map((hour) => buildStop('Ada', `11T${hour}:00`, 1));
  await renderApp({ records: buildYards(...finishedStops, buildStop('Ben', '11T10:00')) });
  await screen.findByText('4 stops · 4 horses');
  expect(screen.queryByText('Ada')).toBeNull();

  await pressButton(/3 earlier stops/);

  expect(screen.getAllByText('Ada')).toHaveLength(3);
});

test('a day with nothing booked shows the next appointment', async () => {
  await renderApp({ records: buildYards(buildStop('Ada', '21T10:00')) });

  expect(await screen.findByText('Next: Thursday 21 January')).toBeOnTheScreen();
  expect(screen.getByText('Ada')).toBeOnTheScreen();
});

test('older appointments that need logging show on request', async () => {
  const stops = ['05', '06', '07', '08'].map((day) => buildStop(`Yard ${day}`, `${day}T10:00`));
  await renderApp({ records: buildYards(...stops) });
  await screen.findByText('Needs logging · 4');
  expect(screen.queryByText('Yard 05')).toBeNull();

  await pressButton('Show older');

  expect(await screen.findByText('Yard 05')).toBeOnTheScreen();
});

test('"Due this week" opens the horses that it counts', async () => {
  const horses = ['11', '17', '18'].map((day) => ({ name: `Due ${day}`, dueDate: `2027-01-${day}` }));
  await renderApp({ records: buildYards({ horses }) });

  await pressButton('Due this week: 2');

  expect(await screen.findAllByRole('button', { name: /^Book Due/ })).toHaveLength(2);
});

test('pulling to sync with no server says that the work is safe', async () => {
  await renderApp();

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText("Couldn't sync. Your work is safe on this phone.")).toBeOnTheScreen();
});

test('an unlogged stop shows "Pending" while its change is queued', async () => {
  await renderApp({ records: buildYards(buildStop('Ada', '08T10:00')) });
  await pressButton('Ada');

  await pressButton('Cancel appointment');
  await pressButton('Undo');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Pending' })).toBeOnTheScreen();
});
