import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../support/render-app';
import { buildYards } from '../../support/yards';

test('appointments from tomorrow to Sunday are grouped by day, before the horses to book', async () => {
  const bookings = ['11', '12', '17', '18'].map((day) => ({ start: `2027-01-${day}T10:00:00.000Z` }));
  const dueYard = { horses: [{ name: 'Hector', dueDate: '2027-01-14' }] };
  await renderApp({ records: buildYards({ horses: [{}], bookings }, dueYard) });

  await userEvent.press(await screen.findByRole('button', { name: 'Rest of week' }));

  expect(await screen.findByRole('button', { name: 'Book Hector' })).toBeOnTheScreen();
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Rest of week', 'Tomorrow', 'Sunday 17 Jan', 'Due, not booked']);
});
