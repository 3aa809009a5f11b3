import { screen } from '@testing-library/react-native';
import { pressEnabled } from '../../support/controls';
import { openPhotographedHorse } from '../../support/horse-photos';

const dates = ['2026-09-01', '2026-10-20', '2026-12-01'];

test('a lapsed farrier can choose another date and read its notes', async () => {
  await openPhotographedHorse(dates, { entitlement: 'expired', trialEndsAt: '2026-01-01T00:00:00.000Z' });
  await pressEnabled('button', 'Compare');

  await pressEnabled('button', 'Earlier date, 20 Oct 2026');
  await pressEnabled('radio', /^1 September 2026/);

  expect(await screen.findByRole('heading', { name: '13 weeks apart' })).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Notes of 2026-09-01' })).toBeOnTheScreen();
});

test('with one photo it says to take another', async () => {
  await openPhotographedHorse(['2026-12-01']);

  await pressEnabled('button', 'Compare');

  expect(await screen.findByText(/^Bramble has one photo of the left fore, from 1 December 2026/)).toBeOnTheScreen();
});

test('a hoof with no photos offers the one that has a pair', async () => {
  await openPhotographedHorse(dates);
  await pressEnabled('button', 'Compare');

  await pressEnabled('radio', 'RH');
  await pressEnabled('button', 'Compare left fore, dorsal');

  expect(await screen.findByRole('heading', { name: '6 weeks apart' })).toBeOnTheScreen();
});
