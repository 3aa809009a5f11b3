import type { CalendarDate } from '@/domain/dates';
import { getShoeConfigId } from '@/domain/ids';
import { generateAppointments } from './generate-appointments';
import { generatePhotos } from './generate-photos';
import { generateYards } from './generate-yards';
import { SAMPLE_PRACTICE_SIZE, type PracticeSize, type SeedRecord } from './practice';
import { createRandom } from './random';
import { CRACK_NOTES } from './visit-notes';

type SeedEntity = 'client' | 'horse' | 'shoeConfig' | 'appointment' | 'visit' | 'photo';

export interface PracticeOptions {
  today: CalendarDate;
  size?: PracticeSize;
  timeZone?: string;
  randomSeed?: number;
}

export interface Practice {
  /** Push payloads with their ids, parents first. */
  records: { [Name in SeedEntity]: SeedRecord<Name>[] };
  /** Files in dev/sample-photos. */
  fileNamesByPhotoId: Map<string, string>;
}

/** Returns the same records for the same options. Only their dates depend on `today`. */
export function generatePractice({
  today,
  size = SAMPLE_PRACTICE_SIZE,
  timeZone = 'Europe/London',
  randomSeed = 1,
}: PracticeOptions): Practice {
  const context = { random: createRandom(randomSeed), size, today, timeZone };
  const yards = generateYards(context);
  const horses = yards.flatMap((yard) => yard.horses);
  const { appointments, visits } = generateAppointments(context, yards);
  const crackedHorseId = horses[0]!.record.id;
  const photos = generatePhotos(context, visits, crackedHorseId);

  return {
    records: {
      client: yards.map((yard) => yard.client),
      horse: horses.map((horse) => horse.record),
      shoeConfig: horses.flatMap(({ record: { id: horseId }, shoes }) =>
        shoes.map((shoe) => ({ id: getShoeConfigId(horseId, shoe.hoof), horseId, ...shoe })),
      ),
      appointment: appointments,
      visit: visits.map(({ record, cycleIndex }) =>
        record.horseId === crackedHorseId ? { ...record, notes: CRACK_NOTES[cycleIndex] ?? record.notes } : record,
      ),
      photo: photos.map((photo) => photo.record),
    },
    fileNamesByPhotoId: new Map(photos.map((photo) => [photo.record.id, photo.fileName])),
  };
}
