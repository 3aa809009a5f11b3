import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { toLocalDate } from '@/domain/time-zones';
import { pullRecords, pushRecords, uploadPhoto, type Account } from '../api-client';
import { getDevTime } from '../clock';
import { PROJECT_DIRECTORY } from '../scripts/paths';
import { generatePractice, type Practice } from './generate-practice';
import type { PracticeSize } from './practice';

const EQUIPMENT = ['Gas bottle', 'E-slim nails', 'Spare rasp', 'Stud tap', 'Hoof packing', 'Hoof stand'];

export function readSamplePhoto(fileName: string): Promise<Buffer<ArrayBuffer>> {
  return readFile(path.join(PROJECT_DIRECTORY, 'dev/sample-photos', fileName));
}

/** Adds the sample records and photo files that `account` lacks, and leaves the ones that it has as they are. */
export async function seedPractice(account: Account, size?: PracticeSize): Promise<Practice> {
  const stored = await pullRecords(account);
  const settings = stored.settings[0]!;
  const { timeZone } = settings;
  const practice = generatePractice({ today: toLocalDate(getDevTime(), timeZone), size, timeZone });

  const storedIds = new Set(Object.values(stored).flatMap((records) => records.map((record) => record.id)));
  if (stored.clients.length === 0) await pushRecords(account, { settings: [{ ...settings, equipment: EQUIPMENT }] });
  for (const [entity, records] of Object.entries(practice.records)) {
    await pushRecords(account, { [entity]: records.filter((record) => !storedIds.has(record.id)) });
  }

  const settledPhotoIds = new Set(
    stored.photos.filter((photo) => photo.remotePath || photo.deleted).map(({ id }) => id),
  );
  for (const [photoId, fileName] of practice.fileNamesByPhotoId) {
    if (!settledPhotoIds.has(photoId)) await uploadPhoto(account, photoId, await readSamplePhoto(fileName));
  }
  return practice;
}
