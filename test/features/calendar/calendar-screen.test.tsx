import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../support/controls';
import { renderApp } from '../../support/render-app';
import { buildYards } from '../../support/yards';
import { createFakeDevice } from '../../fakes/device';

async function openCalendar() {
  const device = createFakeDevice();
  device.clock.setTime('2027-01-12T09:41:00.000Z');
  const records = buildYards({
    name: 'Ada Okoro',
    horses: [{ name: 'Blue' }, { name: 'Pip' }],
    bookings: [
      { start: '2027-01-11T09:00:00.000Z', loggedCount: 1 },
      { start: '2027-01-14T11:00:00.000Z', durationMin: 15 },
      { start: '2027-01-19T09:00:00.000Z' },
    ],
  });
  await renderApp({ records, device });
  fireEvent.press(screen.getByLabelText(/^Calendar/));
}

test("a block's name states its time, horses and progress", async () => {
  await openCalendar();

  expect(
    await screen.findByRole('button', { name: 'Ada Okoro, Monday 11 January, 09:00–10:00, Blue, Pip, 1 of 2 logged' }),
  ).toBeOnTheScreen();
});

test('a screen reader reaches the next week only after paging to it', async () => {
  await openCalendar();
  await screen.findByRole('img', { name: 'Now, 09:41' });
  expect(screen.queryByRole('button', { name: /^Ada Okoro, Tuesday 19/ })).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Next week' }));

  expect(await screen.findByRole('button', { name: /^Ada Okoro, Tuesday 19/ })).toBeOnTheScreen();
});

test('a 15-minute block states its end and has a 48-point target', async () => {
  await openCalendar();

  const block = await screen.findByRole('button', { name: /^Ada Okoro, Thursday 14/ });

  expect(block).toHaveTextContent(/11:00–11:15/);
  expect(block).toHaveStyle({ height: 48 });
});

test('a block is marked "Pending" while its change is queued', async () => {
  await openCalendar();
  await pressButton(/^Ada Okoro, Thursday 14/);

  await pressButton('Cancel appointment');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Ada Okoro, Thursday 14.*, Pending$/ })).toBeOnTheScreen();
});
