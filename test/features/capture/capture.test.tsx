import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../fakes/device';
import { writeTemporaryPhoto } from '../../fakes/photo-devices';
import { pressEnabled } from '../../support/controls';
import { buildClient } from '../../support/factories';
import { renderApp } from '../../support/render-app';

async function openCamera(device = createFakeDevice()) {
  await renderApp({ device, records: { client: [buildClient()] } });
  await pressEnabled('button', 'Quick capture');
  return device;
}

test('the shutter takes 20 rapid shots while compression is stalled', async () => {
  const device = createFakeDevice();
  device.imageCodec.encodeJpeg = () => new Promise(() => undefined);
  await openCamera(device);
  const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });

  for (let shotIndex = 0; shotIndex < 20; shotIndex++) fireEvent.press(shutter);

  expect(await screen.findByText('20 saved. Assign them later.', {}, { timeout: 20_000 })).toBeOnTheScreen();
  expect(device.haptics.triggeredEffects).toEqual(Array(20).fill('impact'));
});

test('the hoof chip stays selected between shots', async () => {
  await openCamera();
  await pressEnabled('radio', 'RH');
  await pressEnabled('button', 'Take photo');
  await pressEnabled('button', 'Take photo');

  await pressEnabled('button', /^Review 2 photos/);

  expect(await screen.findAllByRole('checkbox', { name: /Right hind, Pending/ })).toHaveLength(2);
});

test('Done waits for a shot that the camera is still taking', async () => {
  const device = await openCamera();
  const { writeBytes } = device.files;
  let finishShot: () => void;
  const exposure = new Promise<void>((resolve) => (finishShot = resolve));
  device.files.writeBytes = (path, bytes) => exposure.then(() => writeBytes(path, bytes));
  await pressEnabled('button', 'Take photo');

  await pressEnabled('button', 'Done');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  await act(async () => finishShot());

  expect(await screen.findByRole('button', { name: 'Unassigned: 1, Pending' })).toBeOnTheScreen();
});

test('the torch and zoom buttons reach the camera', async () => {
  const device = await openCamera();

  await pressEnabled('checkbox', 'Torch');
  await pressEnabled('button', 'Zoom, 1×');

  expect(device.camera.lastProps).toMatchObject({ isTorchOn: true, zoom: 2 });
});

test('a full disk says that the photo was not saved', async () => {
  const device = await openCamera();
  device.files.setDiskFull(true);

  await pressEnabled('button', 'Take photo');

  expect(await screen.findByText(/^1 photo wasn't saved. Your phone is full/)).toBeOnTheScreen();
});

describe('the camera permission', () => {
  async function answerPrompt(promptResult: 'granted' | 'requestable' | 'blocked') {
    const device = createFakeDevice();
    device.permissions.state.setState({ cameraStatus: 'requestable', promptResult });
    await openCamera(device);
    await pressEnabled('button', 'Continue');
    return device;
  }

  test('opens the camera once granted', async () => {
    await answerPrompt('granted');

    expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeOnTheScreen();
  });

  test.each([
    ['requestable', 'The camera needs your permission'],
    ['blocked', 'Camera access is turned off'],
  ] as const)('left %s disables capture and links to system settings', async (promptResult, expectedTitle) => {
    const device = await answerPrompt(promptResult);
    await screen.findByText(expectedTitle);

    await pressEnabled('button', 'Open settings');

    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
    await waitFor(() => expect(device.links.openedLinks).toHaveLength(1));
  });
});

test('a camera that failed to start can be tried again', async () => {
  const device = createFakeDevice();
  device.camera.status = { state: 'failed' };
  await openCamera(device);
  await screen.findByText("The camera didn't start");
  device.camera.status = { state: 'ready', hasTorch: false, maxZoom: 1 };

  await pressEnabled('button', 'Try again');

  expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeOnTheScreen();
});

test('a device with no camera can still add from the library', async () => {
  const device = createFakeDevice();
  device.camera.status = { state: 'missing' };
  device.photoLibrary.selection = [{ path: await writeTemporaryPhoto(device.files), takenAt: null }];
  await openCamera(device);
  await screen.findByText('No camera found');

  await pressEnabled('button', 'Add from library');

  expect(await screen.findByText('1 photo added')).toBeOnTheScreen();
});
