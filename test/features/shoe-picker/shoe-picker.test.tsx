import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../support/controls';
import { buildClient, buildHorse, buildShoeConfig } from '../../support/factories';
import { renderHorseDetail } from '../../support/horse-screens';
import { buildShoeSet } from '../../support/shoe-factories';

const client = buildClient();
const horse = buildHorse(client.id);
const shoeConfig = buildShoeSet({}, { size: '1' }).map((shoe) => buildShoeConfig(horse.id, shoe));

async function openShoePicker() {
  await renderHorseDetail({ records: { client: [client], horse: [horse], shoeConfig } });
  await pressButton(/^Shoes,/);
  await screen.findByLabelText('Size');
}

test('a recent size is copied to the paired hoof', async () => {
  await openShoePicker();

  await pressControl('radio', 'Size 1');
  await pressButton('Copy to RF');
  await pressButton('Save shoes');

  expect(await screen.findByRole('button', { name: 'Shoes, All four: Steel 1, Pending' })).toBeOnTheScreen();
});

test('barefoot hides the size and the fittings', async () => {
  await openShoePicker();

  await pressButton('Type, Steel');
  fireEvent(screen.getByLabelText('Type'), 'valueChange', 'barefoot');

  expect(await screen.findByRole('button', { name: 'Type, Barefoot' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Size')).toBeNull();
  expect(screen.queryByRole('switch', { name: 'Pads' })).toBeNull();
});

test('closing with changes asks first', async () => {
  await openShoePicker();
  await pressControl('switch', 'Pads');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
