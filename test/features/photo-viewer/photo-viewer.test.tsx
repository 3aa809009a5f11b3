import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressEnabled } from '../../support/controls';
import { openPhotographedHorse } from '../../support/horse-photos';

async function openLatestPhoto(dates = ['2026-10-20', '2026-12-01'], farrier = {}) {
  const device = await openPhotographedHorse(dates, farrier);
  await pressEnabled('button', 'Hoof gallery');
  const [thumbnail] = await screen.findAllByRole('button', { name: /^Photo.*Left fore/ });
  await act(async () => fireEvent.press(thumbnail!));
  const layout = { width: 390, height: 560 };
  fireEvent(await screen.findByTestId('measured-frame'), 'layout', { nativeEvent: { layout } });
  await screen.findByRole('img', { name: /^Full photo/ });
  return device;
}

test('Next photo shows the next photo and its date', async () => {
  await openLatestPhoto();

  await pressEnabled('button', 'Next photo');

  expect(await screen.findByText('20 Oct 2026')).toBeOnTheScreen();
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('deleting a photo moves to the next, and Undo returns to it', async () => {
  await openLatestPhoto();

  await pressEnabled('button', 'Delete');
  await screen.findByText('20 Oct 2026');
  await pressEnabled('button', 'Undo');

  expect(await screen.findByText('1 Dec 2026')).toBeOnTheScreen();
});

test('deleting the only photo closes the viewer', async () => {
  await openLatestPhoto(['2026-12-01']);

  await pressEnabled('button', 'Delete');

  expect(await screen.findByRole('heading', { name: 'No photos of the left fore' })).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await openLatestPhoto();
  await pressEnabled('button', 'Mark up');
  await pressEnabled('button', 'Clear');

  await pressEnabled('button', 'Close');
  await pressEnabled('button', 'Discard');

  expect(await screen.findByRole('button', { name: 'Show original' })).toBeOnTheScreen();
});

test('Undo reverses Clear, so a saved tag leaves the marks in place', async () => {
  await openLatestPhoto();
  await pressEnabled('button', 'Mark up');

  await pressEnabled('button', 'Clear');
  await pressEnabled('button', 'Undo');
  await pressEnabled('checkbox', 'Flare');
  await pressEnabled('button', 'Save');

  expect(await screen.findByRole('button', { name: 'Show original' })).toBeOnTheScreen();
  expect(await screen.findByText('Flare')).toBeOnTheScreen();
});

test('the drawing tools are disabled for a photo whose file is missing', async () => {
  await openLatestPhoto();

  await pressEnabled('button', 'Mark up');

  expect(await screen.findByRole('checkbox', { name: 'Pen' })).toBeDisabled();
});

test('sharing a photo whose file is missing says why', async () => {
  const { share } = await openLatestPhoto();

  await pressEnabled('button', 'Share');

  expect(await screen.findByText(/^Can't share a photo that hasn't been uploaded/)).toBeOnTheScreen();
  expect(share.sharedItems).toEqual([]);
});

test.each(['Mark up', 'Rotate', 'Move', 'Delete'])('%s prompts a lapsed farrier to subscribe', async (label) => {
  await openLatestPhoto(undefined, { entitlement: 'expired', trialEndsAt: '2026-01-01T00:00:00.000Z' });

  await pressEnabled('button', label);

  expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
});
