import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { App } from '@/app/App';
import { pressButton } from '../../support/controls';
import { prepareSignedInDevice, renderApp } from '../../support/render-app';
import { buildYards } from '../../support/yards';

const records = buildYards({
  name: 'Ada Okoro',
  horses: [{ name: 'Blue' }],
  bookings: [{ start: '2027-01-12T09:00:00.000Z' }],
});

describe('the Reminders screen', () => {
  test('says "Needs connection" when sending offline, and keeps the row ready', async () => {
    const device = await renderApp({ records });
    await act(async () => device.connectivity.setOnline(false));
    await pressButton(/Tomorrow's reminders/);

    await pressButton('Send all (1)');

    expect(await screen.findByText("Needs connection. Trying again won't text anyone twice.")).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Send to Ada Okoro' })).toBeOnTheScreen();
  });

  test("an opted-out row opens the client's form", async () => {
    const client = records.client.map((fields) => ({ ...fields, remindersOptIn: false }));
    await renderApp({ records: { ...records, client } });
    await pressButton(/Tomorrow's reminders/);

    await pressButton('Change reminders for Ada Okoro');

    expect(await screen.findByText('Edit client')).toBeOnTheScreen();
  });

  describe('for a time that changed after the text', () => {
    const booking = { start: '2027-01-12T10:00:00.000Z', remindedByHandFor: '2027-01-12T09:00:00.000Z' };
    let device;

    beforeEach(async () => {
      device = await renderApp({ records: buildYards({ name: 'Ada', horses: [{}], bookings: [booking] }) });
      await pressButton(/Tomorrow's reminders/);
      await pressButton(/Text from my phone/);
    });

    test('opens the messages app with a correction', () => {
      expect(device.links.openedLinks[0].body).toBe(
        'Hi Ada, a change of time: I will now be with you at 10:00 tomorrow.',
      );
    });

    test('keeps the flag when the text did not go', async () => {
      await pressButton('No');

      expect(await screen.findByText('Their reminder said 09:00.')).toBeOnTheScreen();
    });
  });
});

test.each([
  { change: 'on', autoReminderTime: null },
  { change: 'off', autoReminderTime: '17:00' },
])('turning automatic sending $change while offline warns of the delay', async ({ autoReminderTime }) => {
  const device = await renderApp({ records, farrier: { autoReminderTime } });
  await pressButton(/Tomorrow's reminders/);
  await pressButton('Template');
  await act(async () => device.connectivity.setOnline(false));

  await userEvent.press(await screen.findByRole('switch', { name: /Send automatically/ }));

  expect(await screen.findByText(/^No connection. Changes reach your automatic texts/)).toBeOnTheScreen();
});

describe('the template editor', () => {
  let input;

  beforeEach(async () => {
    await renderApp({ records });
    await pressButton(/Tomorrow's reminders/);
    await pressButton('Template');
    input = await screen.findByLabelText('Message');
  });

  test('inserts a placeholder at the cursor, and the saved template changes the reminder', async () => {
    fireEvent.changeText(input, 'See  at {time}');
    fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 4, end: 4 } } });
    await pressButton('Insert {horses}');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Send all (1)' });
    expect(await screen.findByText('See Blue at 09:00')).toBeOnTheScreen();
  });

  test('refuses an unknown placeholder', async () => {
    fireEvent.changeText(input, 'See you {date}');
    await pressButton('Save');

    expect(await screen.findByText("{date} can't be filled in. Use {client}, {horses} or {time}.")).toBeOnTheScreen();
    expect(screen.queryByText('Reminder settings saved')).toBeNull();
  });

  test('counts the segments of the preview', async () => {
    fireEvent.changeText(input, `{client} ${'a'.repeat(151)}`);

    expect(await screen.findByText('161 characters · counts as 2 texts')).toBeOnTheScreen();
  });

  test('resets to the default', async () => {
    fireEvent.changeText(input, 'Hello');
    await pressButton('Reset to default');

    expect(input).toHaveDisplayValue('Hi {client}, I will be with you at {time} tomorrow for {horses}.');
  });
});

describe('the evening alert', () => {
  const listAlerts = (device) => device.localAlerts.state.getState().scheduledAlerts;

  test('is scheduled for an unsent reminder, after one permission request', async () => {
    const device = await renderApp({ records });

    await waitFor(() =>
      expect(listAlerts(device)).toMatchObject([
        { firesAt: '2027-01-11T18:00:00.000Z', title: '1 reminder still to send' },
      ]),
    );
    expect(device.localAlerts.state.getState().permissionRequestCount).toBe(1);
  });

  test('is cancelled when it is turned off', async () => {
    const device = await renderApp({ records });
    await waitFor(() => expect(listAlerts(device)).toHaveLength(1));
    await pressButton(/Tomorrow's reminders/);
    await pressButton('Template');

    await userEvent.press(await screen.findByRole('switch', { name: /Evening alert/ }));
    await pressButton('Save');

    await waitFor(() => expect(listAlerts(device)).toEqual([]));
  });

  test('opens Reminders when it launches the app', async () => {
    const device = await prepareSignedInDevice({ records });
    device.localAlerts.pressAlert();

    render(<App device={device} />);

    expect(await screen.findByRole('button', { name: 'Send all (1)' })).toBeOnTheScreen();
  });
});
