import { HOOVES, isFrontHoof } from '@/domain/horses/hooves';
import type { HoofWork, Shoe } from '@/domain/records';
import type { WorkPerHoof } from '@/domain/visits/visit-work';
import { buildShoe } from './factories';

/** Returns four steel size 2 shoes with the overrides applied. */
export function buildShoeSet(frontOverrides: Partial<Shoe> = {}, hindOverrides = frontOverrides): Shoe[] {
  return HOOVES.map((hoof) => buildShoe({ ...(isFrontHoof(hoof) ? frontOverrides : hindOverrides), hoof }));
}

export function buildWork(frontWork: HoofWork, hindWork = frontWork): WorkPerHoof {
  return { LF: frontWork, RF: frontWork, LH: hindWork, RH: hindWork };
}
