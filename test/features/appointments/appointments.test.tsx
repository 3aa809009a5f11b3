import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeClock } from '../../fakes/clock';
import { createFakeDevice } from '../../fakes/device';
import { pressButton, pressControl } from '../../support/controls';
import { renderApp } from '../../support/render-app';
import { buildYards } from '../../support/yards';

describe('the appointment form', () => {
  const hannah = {
    horses: [
      { name: 'Ace', dueDate: '2027-01-01' },
      { name: 'Pip', dueDate: '2027-03-01' },
    ],
  };
  const tom = { name: 'Tom Aldous', horses: [{}], bookings: [{ start: '2027-01-13T10:00:00.000Z' }] };
  let device;

  beforeEach(async () => {
    device = await renderApp({ records: buildYards(hannah, tom) });
    await pressButton(/Overdue/);
    await pressButton('Book Ace');
  });

  test('books an overdue horse on the third tap', async () => {
    await pressButton('Save appointment');

    expect(await screen.findByText('Booked · Tomorrow, 08:00')).toBeOnTheScreen();
  });

  test("choosing another client selects that client's horses", async () => {
    await pressButton(/^Client, /);
    await pressControl('radio', /Tom Aldous/);

    expect(await screen.findByRole('checkbox', { name: /Bramble/, checked: true })).toBeOnTheScreen();
  });

  test('lengthens the appointment for another horse', async () => {
    await pressControl('checkbox', /Pip/);

    expect(await screen.findByText('Ends 09:45')).toBeOnTheScreen();
  });

  test('selects a horse that is added from the form', async () => {
    await pressButton('Add horse');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Dot');
    await pressButton('Save horse');

    expect(await screen.findByRole('checkbox', { name: /Dot/, checked: true })).toBeOnTheScreen();
  });

  test('an appointment shows "Pending" on the Hub until it syncs', async () => {
    await pressButton('Save appointment');
    await screen.findByText(/^Booked ·/);
    await pressButton('Back');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  test('requires a horse', async () => {
    await pressControl('checkbox', /Ace/);
    await pressButton('Save appointment');

    expect(await screen.findByText('Choose at least one horse.')).toBeOnTheScreen();
  });

  test('names an overlapping appointment and offers "Save anyway"', async () => {
    await pressControl('radio', 'Wed 13 Jan, 11:15');
    await pressButton(/^Start time/);
    act(() => device.pickers.getOpenPicker().onConfirm('10:30'));
    expect(await screen.findByText('Overlaps Tom Aldous (10:00–11:00).')).toBeOnTheScreen();

    await pressButton('Save appointment');
    await pressButton('Save anyway');

    expect(await screen.findByText('Booked · Wed 13 Jan, 10:30')).toBeOnTheScreen();
  });
});

describe('the appointment page', () => {
  async function openAppointment(horses, booking, device) {
    await renderApp({ records: buildYards({ horses, bookings: [booking] }), device });
    await pressButton(/^(?!Log visit|Call|Directions).*Hannah Price/);
  }

  const horses = [{ name: 'Ace' }, { name: 'Pip' }];
  const booking = { start: '2027-01-11T10:00:00.000Z' };

  test('leaving out the last unlogged horse completes the appointment', async () => {
    await openAppointment(horses, { ...booking, loggedCount: 1 });

    await pressButton('Leave out Pip');

    expect(await screen.findByText('Book the next appointment?')).toBeOnTheScreen();
  });

  test('its edit form does not repeat the booking under each horse', async () => {
    await openAppointment([{ name: 'Ace', dueDate: '2027-01-12' }], booking);

    await pressButton('Edit');

    expect(await screen.findByText('Due Tue 12 Jan')).toBeOnTheScreen();
  });

  test('Undo reverses a no-show', async () => {
    await openAppointment(horses, booking);
    await pressButton('Mark as no-show');
    await screen.findByRole('button', { name: 'Reinstate appointment' });

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Cancel appointment' })).toBeOnTheScreen();
  });

  test('Undo restores a deleted appointment', async () => {
    await openAppointment(horses, booking);
    await pressButton('Delete appointment');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Log visit for Hannah Price' })).toBeOnTheScreen();
  });

  test('an edit moves the appointment', async () => {
    const device = createFakeDevice();
    await openAppointment(horses, booking, device);
    await pressButton('Edit');
    await pressButton(/^Date/);
    act(() => device.pickers.getOpenPicker().onConfirm('2027-04-12'));

    await pressButton('Save appointment');

    expect(await screen.findByRole('heading', { name: 'Monday 12 April' })).toBeOnTheScreen();
    expect(screen.getByText('10:00–11:00 · 1 h')).toBeOnTheScreen();
  });

  test('horses on different intervals are offered one appointment each', async () => {
    await openAppointment([{ name: 'Ace' }, { name: 'Pip', intervalWeeks: 10 }], { ...booking, loggedCount: 2 });
    await pressButton('Book it');
    await screen.findByText('Monday 22 March');

    await pressButton('Book it');

    expect(await screen.findByText('Booked · Mon 22 Mar, 10:00')).toBeOnTheScreen();
    expect(screen.queryByText('Book the next appointment?')).toBeNull();
  });
});

test('after the last horse is logged, one tap books the same time six weeks on', async () => {
  const device = createFakeDevice({ clock: createFakeClock('2027-03-01T09:30:00.000Z') });
  await renderApp({ records: buildYards({ horses: [{}], bookings: [{ start: '2027-03-01T09:00:00.000Z' }] }), device });
  await pressButton('Log visit for Hannah Price');
  await pressButton('Save visit');

  await pressButton('Book it');

  expect(await screen.findByText('Booked · Mon 12 Apr, 09:00')).toBeOnTheScreen();
});
