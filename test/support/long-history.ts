import { addDays } from '@/domain/dates';
import { HOOVES } from '@/domain/horses/hooves';
import { buildPhoto, buildVisit } from './factories';
import { buildShoeSet, buildWork } from './shoe-factories';

/** Returns `visitCount` six-weekly visits, newest first from 1 December 2026, each with a photo of every hoof. */
export function buildLongHistory(horseId: string, visitCount: number) {
  const visits = Array.from({ length: visitCount }, (_, visitIndex) =>
    buildVisit(horseId, {
      date: addDays('2026-12-01', -42 * visitIndex),
      workPerHoof: buildWork('newShoe', 'reset'),
      shoesUsed: buildShoeSet({ pads: visitIndex % 3 === 0 }, {}),
      notes: 'Full set. Toe crack on the left fore is growing out well.',
    }),
  );
  const photos = visits.flatMap(({ id, date }) =>
    HOOVES.map((section) => buildPhoto({ horseId, visitId: id, section, takenAt: `${date}T10:00:00.000Z` })),
  );
  return { visit: visits, photo: photos };
}
