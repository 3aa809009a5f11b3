import { act, screen, userEvent } from '@testing-library/react-native';
import { getDatabaseName } from '@/sync/account';
import { getPhotoDirectory } from '@/sync/photos/photo-paths';
import { buildErrorResponse, createDeviceWithServer } from '../../support/account-server';
import { fillField } from '../../support/controls';
import { buildFarrier } from '../../support/factories';
import { renderApp } from '../../support/render-app';

async function pressLastButton(name: string | RegExp) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

async function openSetting(rowName: string | RegExp, options?: Parameters<typeof renderApp>[0]) {
  const device = await renderApp(options);
  await userEvent.press(screen.getByLabelText(/^Settings/));
  await pressLastButton(rowName);
  return device;
}

test('a new name is trimmed and shown', async () => {
  await openSetting(/^Edit your name/);
  await fillField('Name', ' Sam Farrow ');

  await pressLastButton('Save');

  expect(await screen.findByLabelText('Edit your name, Sam Farrow, sam@example.com')).toBeOnTheScreen();
});

test('the default interval states its outcome', async () => {
  await openSetting(/^Default interval/);
  await pressLastButton('Increase Interval');

  await pressLastButton('Save');

  expect(await screen.findByText('New horses start at 7 weeks')).toBeOnTheScreen();
});

test('working hours must finish after they start', async () => {
  const device = await openSetting(/^Working hours/);
  await pressLastButton(/^Finish/);
  act(() => device.pickers.getOpenPicker().onConfirm('08:00'));

  await pressLastButton('Save');

  expect(await screen.findByText('Finish after you start.')).toBeOnTheScreen();
});

test('adding equipment that is already listed shows an inline error', async () => {
  await openSetting(/^Equipment/, { farrier: { equipment: ['Anvil'] } });
  await pressLastButton('Add equipment');
  await fillField('Item', 'anvil');

  await pressLastButton('Add');

  expect(await screen.findByText("That's already on your list.")).toBeOnTheScreen();
});

test('removing equipment can be undone', async () => {
  await openSetting(/^Equipment/, { farrier: { equipment: ['Anvil'] } });
  await pressLastButton('Remove Anvil');
  await screen.findByText('Nothing listed yet');

  await pressLastButton('Undo');

  expect(await screen.findByRole('button', { name: 'Remove Anvil' })).toBeOnTheScreen();
});

test('a lapsed farrier can change the appearance, which the system UI follows', async () => {
  const device = await openSetting(/^Appearance/, { farrier: { trialEndsAt: '2027-01-01T00:00:00.000Z' } });

  await userEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(await screen.findByRole('button', { name: 'Dark' })).toBeOnTheScreen();
  expect(device.systemAppearance.getAppearance()).toBe('dark');
});

test('signing out says how much work is unsynced', async () => {
  await openSetting(/^Default interval/);
  await pressLastButton('Increase Interval');
  await pressLastButton('Save');

  await pressLastButton('Sign out');

  expect(await screen.findByText(/^1 change hasn't synced yet. Your work stays on this phone/)).toBeOnTheScreen();
});

test('a password change that cannot reach the server keeps what was typed', async () => {
  await openSetting('Change password');
  await fillField('New password', 'hot-fit-and-clench');

  await pressLastButton('Save password');

  expect(await screen.findByText(/^Needs connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('hot-fit-and-clench');
});

describe('deleting the account', () => {
  const farrier = buildFarrier();

  async function deleteAccount(response: Response, password = 'anvil-and-rasp') {
    const device = createDeviceWithServer(farrier, { '/account/delete': () => response });
    const photoPath = `${getPhotoDirectory(device.files, farrier.id)}/note.txt`;
    await device.files.writeBase64(photoPath, btoa('content'));
    await openSetting('Delete account', { farrier, device });
    await pressLastButton('Delete account');
    await fillField('Password', password);
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressLastButton('Delete everything');
    return { device, photoPath };
  }

  test("erases the device's token, database and photos", async () => {
    const { device, photoPath } = await deleteAccount(new Response(null, { status: 204 }));
    await screen.findByRole('button', { name: 'Sign in' });

    const connection = await device.sql.open(getDatabaseName(farrier.id));
    expect(await connection.execute('SELECT name FROM sqlite_master', [])).toEqual([]);
    expect(await device.files.exists(photoPath)).toBe(false);
    expect(await device.credentials.read()).toBeNull();
  });

  test('erases nothing when the password is wrong', async () => {
    const { device, photoPath } = await deleteAccount(buildErrorResponse(403, 'wrong_password'));

    expect(await screen.findByText("That password isn't right.")).toBeOnTheScreen();
    expect(await device.files.exists(photoPath)).toBe(true);
  });

  test('asks for the password when it was left empty', async () => {
    await deleteAccount(buildErrorResponse(403, 'wrong_password'), '');

    expect(await screen.findByText('Enter your password.')).toBeOnTheScreen();
  });

  test('returns to Sign-in and erases nothing when the session had already ended', async () => {
    const { device, photoPath } = await deleteAccount(buildErrorResponse(401, 'unauthenticated'));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await device.files.exists(photoPath)).toBe(true);
  });
});
