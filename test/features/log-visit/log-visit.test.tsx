import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { createFakeDevice, type FakeDevice } from '../../fakes/device';
import { pressButton, pressControl } from '../../support/controls';
import { buildAppointment, buildClient, buildHorse, buildShoeConfig, buildVisit } from '../../support/factories';
import { renderHorseDetail } from '../../support/horse-screens';
import { buildShoeSet, buildWork } from '../../support/shoe-factories';

const client = buildClient();
const horse = buildHorse(client.id);
const shoesUsed = buildShoeSet({}, { type: 'trimOnly' });
const records = {
  client: [client],
  horse: [horse],
  shoeConfig: shoesUsed.map((shoe) => buildShoeConfig(horse.id, shoe)),
  visit: [buildVisit(horse.id, { date: '2026-12-20', shoesUsed, workPerHoof: buildWork('reset', 'trim') })],
};

async function openLogVisit(extraRecords = {}) {
  const device = await renderHorseDetail({ records: { ...records, ...extraRecords } });
  await pressButton('Log visit');
  await screen.findByText('Work done');
  return device;
}

/** Inserts into the table of drafts fail while the result's `isFull` is true. */
function failDraftWritesOnDemand({ sql }: FakeDevice) {
  const disk = { isFull: false };
  const openDatabase = sql.open;
  sql.open = async (name) => {
    const connection = await openDatabase(name);
    const execute: typeof connection.execute = (statement, params) =>
      disk.isFull && statement.startsWith('insert into "deviceValues"')
        ? Promise.reject(new Error('database or disk is full'))
        : connection.execute(statement, params);
    return { ...connection, execute };
  };
  return disk;
}

test('a lost shoe keeps the due date and records only the chosen hoof', async () => {
  await openLogVisit();

  await pressControl('switch', 'Lost shoe: keep the due date');
  await pressButton('Right fore work, None');
  await pressControl('radio', 'New shoe');
  await pressButton('Save visit');

  expect(await screen.findByText('Bramble logged. Next due 31 January')).toBeOnTheScreen();
  expect(await screen.findByText('RF: new shoe')).toBeOnTheScreen();
});

test('a future date is refused beside the field', async () => {
  const device = await openLogVisit();
  await pressButton(/^Date,/);
  act(() => device.pickers.getOpenPicker().onConfirm('2027-01-12'));

  await pressButton('Save visit');

  expect(await screen.findByText("A visit can't be in the future. Choose today or earlier.")).toBeOnTheScreen();
});

test('a new shoe on an unshod hoof asks which shoe', async () => {
  await openLogVisit();

  await pressButton('Left hind work, Trim');
  await pressControl('radio', 'New shoe');

  expect(await screen.findByRole('button', { name: 'Copy to RH' })).toBeOnTheScreen();
});

test('a draft survives leaving the screen', async () => {
  await openLogVisit();
  await userEvent.paste(screen.getByLabelText('Charge note'), '£95');

  await pressButton('Close');
  await pressButton('Finish visit');

  expect(await screen.findByLabelText('Charge note')).toHaveDisplayValue('£95');
});

test('a draft whose autosave failed is saved again on leaving', async () => {
  const device = createFakeDevice();
  const disk = failDraftWritesOnDemand(device);
  await renderHorseDetail({ records, device });
  await pressButton('Log visit');
  disk.isFull = true;
  await userEvent.paste(await screen.findByLabelText('Charge note'), '£95');
  await screen.findByText(/^That didn't save/);
  disk.isFull = false;

  await pressButton('Close');
  await pressButton('Finish visit');

  expect(await screen.findByLabelText('Charge note')).toHaveDisplayValue('£95');
});

test('a discarded draft does not come back', async () => {
  await openLogVisit();
  await userEvent.paste(screen.getByLabelText('Charge note'), '£95');
  await pressButton('Discard draft');
  await screen.findByText('Discard this draft?');
  await userEvent.press(within(screen.getByLabelText('Discard this draft?')).getByRole('button', { name: 'Discard' }));
  await waitFor(() => expect(screen.queryByDisplayValue('£95')).toBeNull());

  await pressButton('Close');
  await pressButton('Log visit');

  expect(await screen.findByLabelText('Charge note')).toHaveDisplayValue('');
});

test("switching between an appointment's horses keeps each draft", async () => {
  const otto = buildHorse(client.id, { name: 'Otto' });
  const appointment = buildAppointment(client.id, [horse.id, otto.id], { start: '2027-01-11T10:00:00.000Z' });
  await openLogVisit({ horse: [horse, otto], appointment: [appointment] });
  await userEvent.paste(screen.getByLabelText('Notes'), 'Sound');

  await pressControl('radio', 'Otto');
  await screen.findByText('Log visit: Otto');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  await pressControl('radio', 'Bramble');

  expect(await screen.findByDisplayValue('Sound')).toBeOnTheScreen();
});

test('backdating a visit moves the due date', async () => {
  const device = await renderHorseDetail({ records });
  await pressButton(/20 December 2026/);
  await screen.findByText('Delete visit');
  await pressButton('Edit');
  await pressButton(/^Date,/);
  act(() => device.pickers.getOpenPicker().onConfirm('2026-12-13'));

  await pressButton('Save visit');

  expect(await screen.findByText('Visit saved. Next due 24 January')).toBeOnTheScreen();
});
