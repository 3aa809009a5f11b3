import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../support/render-app';
import { buildYards, type Yard } from '../../support/yards';

async function openOverdue(yard: Yard): Promise<void> {
  await renderApp({ records: buildYards(yard) });
  await userEvent.press(await screen.findByRole('button', { name: /^Overdue:/ }));
}

test('one day late reads in the singular, with the client and town', async () => {
  await openOverdue({ horses: [{ dueDate: '2027-01-10' }] });

  expect(await screen.findByText('1 day overdue')).toBeOnTheScreen();
  expect(screen.getByText('Hannah Price · Malvern')).toBeOnTheScreen();
});

test('a horse booked after its due date shows the booking in place of Book', async () => {
  await openOverdue({ horses: [{ dueDate: '2027-01-09' }], bookings: [{ start: '2027-01-15T09:00:00.000Z' }] });

  expect(await screen.findByLabelText('Booked Friday 15 January')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book Bramble' })).toBeNull();
});

test('a horse with no visit is under "Never visited"', async () => {
  await openOverdue({ horses: [{ addedOn: '2027-01-08' }] });

  expect(await screen.findByRole('heading', { name: 'Never visited' })).toBeOnTheScreen();
  expect(screen.getByText('Added 8 Jan')).toBeOnTheScreen();
});
