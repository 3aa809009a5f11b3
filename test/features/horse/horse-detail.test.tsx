import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../support/controls';
import { buildClient, buildHorse, buildPhoto, buildVisit } from '../../support/factories';
import { renderHorseDetail } from '../../support/horse-screens';
import { buildShoeSet } from '../../support/shoe-factories';

const client = buildClient();
const horse = buildHorse(client.id);
const october = buildVisit(horse.id, {
  date: '2026-10-09',
  shoesUsed: buildShoeSet({ size: '1' }, {}),
  notes: 'Toe crack',
});
const november = buildVisit(horse.id, {
  date: '2026-11-20',
  shoesUsed: buildShoeSet({ pads: true }, {}),
  chargeNote: '£95',
});
const photo = buildPhoto({ horseId: horse.id, visitId: october.id, section: 'LF', tags: ['crack'] });
const records = { client: [client], horse: [horse], visit: [october, november], photo: [photo] };

test('the summary shows the details, the current age, the warning and the due date', async () => {
  const details = { breed: 'Connemara', ageYears: 9, ageRecordedOn: '2024-06-01', colour: 'Bay', workType: 'Hacking' };
  await renderHorseDetail({ records: { ...records, horse: [{ ...horse, ...details, handlingWarning: 'Kicks' }] } });

  expect(screen.getByText('Connemara · 11 years · Bay · Hacking')).toBeOnTheScreen();
  expect(screen.getByText('Kicks')).toBeOnTheScreen();
  expect(screen.getByLabelText('Next due, 1 Jan')).toBeOnTheScreen();
  expect(screen.getByText('10 days overdue')).toBeOnTheScreen();
});

test('an entry shows the gap and the change in shoeing', async () => {
  await renderHorseDetail({ records });

  const entry = await screen.findByRole('button', { name: /20 November 2026/ });
  expect(entry).toHaveTextContent(/after 6 weeks.*Fronts: Steel 1 → Steel 2, pads added/);
});

test('a tag leaves only the visits with a tagged photo', async () => {
  await renderHorseDetail({ records });

  await pressControl('checkbox', 'Search and filter');
  await pressControl('radio', 'Crack');

  await waitFor(() => expect(screen.queryByText('20 November 2026')).toBeNull());
  expect(screen.getByText('9 October 2026')).toBeOnTheScreen();
});

test('a search with no results offers every visit back', async () => {
  await renderHorseDetail({ records });
  await pressControl('checkbox', 'Search and filter');
  await userEvent.paste(screen.getByLabelText('Search notes'), 'abscess');

  await pressButton('Show all visits');

  expect(await screen.findByText('20 November 2026')).toBeOnTheScreen();
});

test('a visit links to the one before it', async () => {
  await renderHorseDetail({ records });
  await pressButton(/20 November 2026/);

  await pressButton('Visit before, 9 Oct');

  expect(await screen.findByRole('button', { name: 'Left fore over time' })).toBeOnTheScreen();
});

test('Undo brings back a deleted visit and its due date', async () => {
  await renderHorseDetail({ records });
  await pressButton(/20 November 2026/);
  await pressButton('Delete visit');
  await pressButton('Delete');
  await screen.findByLabelText('Next due, 20 Nov');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Next due, 1 Jan')).toBeOnTheScreen();
});

test('an archived horse keeps its history and cannot be booked', async () => {
  await renderHorseDetail({ records: { ...records, horse: [{ ...horse, archived: true }] } });

  expect(await screen.findByText('20 November 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Next due, No date')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
});

test('a lapsed farrier is asked to subscribe before logging a visit', async () => {
  await renderHorseDetail({ records, farrier: { entitlement: 'expired', trialEndsAt: '2026-01-01T00:00:00.000Z' } });

  await pressButton('Log visit');

  expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
  expect(screen.queryByText('Work done')).toBeNull();
});
