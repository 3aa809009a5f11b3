import { screen } from '@testing-library/react-native';
import { writeTemporaryPhoto } from '../../fakes/photo-devices';
import { pressEnabled } from '../../support/controls';
import { buildAppointment, buildClient, buildHorse, buildPhoto } from '../../support/factories';
import { renderApp } from '../../support/render-app';

const client = buildClient({ name: 'Hannah Price' });
const bramble = buildHorse(client.id, { name: 'Bramble' });
const appointment = buildAppointment(client.id, [bramble.id], { start: '2027-01-11T08:00:00.000Z' });
const burst = ['08:10', '08:11'].map((time) => buildPhoto({ takenAt: `2027-01-11T${time}:00.000Z` }));
const olderPhoto = buildPhoto({ takenAt: '2027-01-08T14:00:00.000Z' });

async function openTray(photo = burst, farrier = {}) {
  const device = await renderApp({
    records: { client: [client], horse: [bramble], appointment: [appointment], photo },
    farrier,
  });
  await pressEnabled('button', `Unassigned: ${photo.length}`);
  return device;
}

test('a burst from a one-horse appointment is assigned in two taps, and Undo returns it', async () => {
  await openTray();

  await pressEnabled('button', 'Assign all from Today, 08:10');
  await screen.findByText("Horse · taken during Hannah Price's appointment");
  await pressEnabled('button', 'Assign to Bramble');
  await screen.findByText('No photos to assign');
  await screen.findByText('2 photos assigned to Bramble. Next due 22 February');
  await pressEnabled('button', 'Undo');

  expect(await screen.findAllByRole('checkbox', { name: /^Photo taken/ })).toHaveLength(2);
});

test('the visit made for one hoof is preselected for the next', async () => {
  await openTray();
  await pressEnabled('checkbox', /^Photo taken Today, 08:10/);
  await pressEnabled('button', 'Assign 1 photo');
  await pressEnabled('button', 'Assign to Bramble');

  await pressEnabled('button', 'Assign all from Today, 08:11');

  expect(await screen.findByRole('radio', { name: "Today's visit" })).toBeChecked();
});

test('an older photo starts on a new visit on the day taken, and is also offered one today', async () => {
  await openTray([olderPhoto]);

  await pressEnabled('button', /^Assign all/);
  await pressEnabled('radio', 'Bramble');

  expect(await screen.findByRole('radio', { name: 'New visit on 8 Jan' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'New visit today' })).not.toBeChecked();
});

test('Select all takes only its own burst, and Undo restores a delete', async () => {
  await openTray([...burst, olderPhoto]);

  await pressEnabled('button', 'Select all from Today, 08:10');
  await pressEnabled('button', 'Delete 2 photos');
  await pressEnabled('button', 'Undo');

  expect(await screen.findByRole('checkbox', { name: /^Photo taken Today, 08:11/ })).not.toBeChecked();
});

test('a library photo keeps its date taken, and an unreadable file is reported', async () => {
  const { files, photoLibrary } = await openTray();
  photoLibrary.selection = [
    { path: await writeTemporaryPhoto(files, new Uint8Array([1, 2, 3])), takenAt: null },
    { path: await writeTemporaryPhoto(files), takenAt: '2027-01-05T11:30:00.000Z' },
  ];

  await pressEnabled('button', 'Add from library');

  expect(await screen.findByRole('heading', { name: 'Tue 5 Jan, 11:30' })).toBeOnTheScreen();
  expect(await screen.findByText(/^1 photo added. 1 file couldn't be read/)).toBeOnTheScreen();
});

test('a blocked library explains itself and links to system settings', async () => {
  const { photoLibrary } = await openTray();
  photoLibrary.selection = 'blocked';

  await pressEnabled('button', 'Add from library');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a lapsed farrier sees the photos and gets the subscribe prompt in place of the sheet', async () => {
  await openTray(burst, { entitlement: 'expired', trialEndsAt: '2026-01-01T00:00:00.000Z' });

  await pressEnabled('button', /^Assign all/);

  expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
  expect(screen.queryByText('Assign 2 photos')).toBeNull();
});

test('with no horses, the assignment sheet leads to the client form', async () => {
  await renderApp({ records: { client: [client], photo: burst } });
  await pressEnabled('button', 'Unassigned: 2');
  await pressEnabled('button', 'Assign all from Today, 08:10');

  await pressEnabled('button', 'Add a client');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});
