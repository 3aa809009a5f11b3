import type { Settings } from '@/domain/records';
import { pressEnabled } from './controls';
import { buildClient, buildHorse, buildPhoto, buildVisit } from './factories';
import { renderApp } from './render-app';

/** Opens Bramble, who has one marked photo of the left fore, with no file, from a visit on each of `dates`. */
export async function openPhotographedHorse(dates: string[], farrier: Partial<Settings> = {}) {
  const client = buildClient({ name: 'Hannah Price' });
  const horse = buildHorse(client.id, { name: 'Bramble' });
  const visits = dates.map((date) => buildVisit(horse.id, { date, notes: `Notes of ${date}` }));
  const photos = visits.map(({ id }) =>
    buildPhoto({
      horseId: horse.id,
      visitId: id,
      section: 'LF',
      hoofView: 'dorsal',
      markup: [{ tool: 'pen', colour: 'red', points: [{ x: 0.5, y: 0.5 }], text: null }],
    }),
  );
  const device = await renderApp({
    records: { client: [client], horse: [horse], visit: visits, photo: photos },
    farrier,
  });
  await pressEnabled('button', /^Clients/);
  await pressEnabled('button', /Hannah Price/);
  await pressEnabled('button', /^Bramble/);
  return device;
}
