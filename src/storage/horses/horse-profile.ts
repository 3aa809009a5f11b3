import type { Horse, Shoe } from '@/domain/records';
import type { LocalDay } from '@/domain/time-zones';
import type { Database } from '@/storage/database';
import { findRecord } from '@/storage/records/find';
import { listDueHorses, type DueHorse } from './due-horses';
import { listHorseShoes } from './shoe-configs';

export interface HorseProfile {
  horse: Horse;
  due: DueHorse;
  shoes: Shoe[];
}

/** Returns null when the horse or its client is deleted. */
export async function findHorseProfile(db: Database, horseId: string, day: LocalDay): Promise<HorseProfile | null> {
  const horse = await findRecord(db, 'horse', horseId);
  const [due] = await listDueHorses(db, day, { horseIds: [horseId] });
  return horse && due ? { horse, due, shoes: await listHorseShoes(db, horseId) } : null;
}
