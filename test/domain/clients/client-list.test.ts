import { createClientSearch, summarizeClients } from '@/domain/clients/client-list';

const CLIENTS = [
  { id: 'zoe', name: 'Zoë Hart', town: 'Upton' },
  { id: 'emile', name: 'Émile Roux', town: 'Ledbury' },
  { id: 'ada', name: 'ada Okoro', town: 'Ledbury' },
  { id: 'yard', name: '3 Oaks Livery', town: '' },
];
const HORSES = [
  { clientId: 'zoe', name: 'Blue', archived: false },
  { clientId: 'zoe', name: 'Pip', archived: false },
  { clientId: 'zoe', name: 'Old Tom', archived: true },
  { clientId: 'ada', name: 'Bluebell', archived: false },
] as const;

const summaries = summarizeClients(CLIENTS, HORSES, ['zoe']);
const searchClients = createClientSearch(summaries);

test('clients are sorted and lettered ignoring case and accents', () => {
  expect(summaries.map(({ letter, id }) => `${letter} ${id}`)).toEqual(['# yard', 'A ada', 'E emile', 'Z zoe']);
});

test('a summary counts overdue horses and separates archived ones', () => {
  expect(summaries.at(-1)).toMatchObject({
    horseNames: ['Blue', 'Pip'],
    archivedHorseNames: ['Old Tom'],
    overdueCount: 1,
  });
});

test.each([
  ['EMILE', ['emile']],
  ['ledb', ['ada', 'emile']],
  ['blue', ['ada', 'zoe']],
  ['blue upton', ['zoe']],
  ['old tom', ['zoe']],
  ['shergar', []],
])('searching for %p finds %p', (query, expectedIds) => {
  expect(searchClients(query).map(({ client }) => client.id)).toEqual(expectedIds);
});

test('a match on a horse names that horse', () => {
  expect(searchClients('pip')[0]?.matchedHorseNames).toEqual(['Pip']);
});
