import { screen, userEvent } from '@testing-library/react-native';
import type { Settings } from '@/domain/records';
import { pressButton } from '../../support/controls';
import { renderApp } from '../../support/render-app';
import { buildYards } from '../../support/yards';

async function openNextWeeksLoadout(farrier: Partial<Settings> = {}) {
  const records = buildYards(
    {
      horses: [{ name: 'Ace', shoes: { size: '2', pads: true }, hinds: { size: '2' } }, { name: 'Milo' }],
      bookings: [{ start: '2027-01-19T09:00:00.000Z' }],
    },
    { horses: [{ name: 'Nutmeg', dueDate: '2027-01-22', shoes: { size: '1' } }] },
  );
  const device = await renderApp({ records, farrier: { equipment: ['Forge gas'], ...farrier } });
  await pressButton(/Next week's loadout/);
  await screen.findByText('0 of 3 packed');
  return device;
}

test('ticking a line advances the progress', async () => {
  await openNextWeeksLoadout();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Steel 2 × 4' }));

  expect(await screen.findByText('1 of 3 packed')).toBeOnTheScreen();
});

test('a lapsed farrier is asked to subscribe instead of ticking', async () => {
  await openNextWeeksLoadout({ entitlement: 'expired', trialEndsAt: '2026-01-01T00:00:00.000Z' });

  await userEvent.press(screen.getByRole('checkbox', { name: 'Steel 2 × 4' }));

  expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
  expect(screen.getByText('0 of 3 packed', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('pressing a line shows its horses', async () => {
  await openNextWeeksLoadout();

  await pressButton(/Pads × 2/);

  expect(await screen.findByText('Ace')).toBeOnTheScreen();
  expect(screen.getByText('Tue 19 Jan · LF, RF')).toBeOnTheScreen();
});

test('a horse with no shoes recorded opens the Shoe picker', async () => {
  await openNextWeeksLoadout();

  await pressButton(/Milo/);

  expect(await screen.findByRole('button', { name: 'Save shoes' })).toBeOnTheScreen();
});

test('the shared text lists every group and names no client', async () => {
  const device = await openNextWeeksLoadout();

  await pressButton('Share list');

  const expectedSections = [
    'Loadout for 18–24 January',
    'Shoes\nSteel 2 × 4 (2 fronts, 2 hinds)',
    'Pads and studs\nPads × 2',
    'Equipment\nForge gas',
    'Likely, not booked yet\nSteel 1 × 4 (2 fronts, 2 hinds)',
  ];
  expect(device.share.sharedItems).toEqual([
    { type: 'text', title: 'Loadout for 18–24 January', text: expectedSections.join('\n\n') },
  ]);
});

test('a range with no booking says so and still lists equipment', async () => {
  await openNextWeeksLoadout();

  await userEvent.press(screen.getByRole('radio', { name: 'Tomorrow' }));

  expect(await screen.findByText('No horses booked')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Forge gas' })).toBeOnTheScreen();
});
