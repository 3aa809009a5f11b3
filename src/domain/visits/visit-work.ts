import { HOOVES, type Hoof } from '@/domain/horses/hooves';
import { isSameShoeModel } from '@/domain/horses/shoe-changes';
import {
  createBareHoof,
  findShoe,
  groupHoofLines,
  isShod,
  normalizeShoes,
  type HoofGroupLine,
} from '@/domain/horses/shoes';
import type { HoofWork, Shoe, Visit } from '@/domain/records';

export type WorkPerHoof = Visit['workPerHoof'];

export const HOOF_WORK_NAMES: Record<HoofWork, string> = {
  trim: 'Trim',
  newShoe: 'New shoe',
  reset: 'Reset',
  removed: 'Removed',
  none: 'None',
};

export const HOOF_WORKS = Object.keys(HOOF_WORK_NAMES) as HoofWork[];

export const NO_WORK: WorkPerHoof = { LF: 'none', RF: 'none', LH: 'none', RH: 'none' };

function mapHooves(getWork: (hoof: Hoof) => HoofWork): WorkPerHoof {
  return { LF: getWork('LF'), RF: getWork('RF'), LH: getWork('LH'), RH: getWork('RH') };
}

function isShoeingWork(work: HoofWork): boolean {
  return work === 'newShoe' || work === 'reset';
}

export function setWork(workPerHoof: WorkPerHoof, hooves: readonly Hoof[], work: HoofWork): WorkPerHoof {
  return mapHooves((hoof) => (hooves.includes(hoof) ? work : workPerHoof[hoof]));
}

export function isSameWork(workPerHoof: WorkPerHoof, otherWork: WorkPerHoof): boolean {
  return HOOVES.every((hoof) => workPerHoof[hoof] === otherWork[hoof]);
}

export function hasWork(workPerHoof: WorkPerHoof): boolean {
  return !isSameWork(workPerHoof, NO_WORK);
}

/** Repeats `lastWork`, except where it contradicts `shoes`: a shoe is not removed twice, nor a bare hoof reset. */
export function suggestWork(lastWork: WorkPerHoof | null, shoes: readonly Shoe[]): WorkPerHoof {
  return mapHooves((hoof) => {
    const work = lastWork?.[hoof] ?? 'trim';
    const shoe = findShoe(shoes, hoof);
    if (work === 'none') return work;
    if (!shoe) return work === 'removed' ? 'trim' : work;
    if (!isShod(shoe.type)) return 'trim';
    return work === 'reset' ? work : 'newShoe';
  });
}

/** Returns the work that an edit from `previousShoes` to `shoes` implies. */
export function adjustWorkToShoes(
  workPerHoof: WorkPerHoof,
  previousShoes: readonly Shoe[],
  shoes: readonly Shoe[],
): WorkPerHoof {
  return mapHooves((hoof) => {
    const before = findShoe(previousShoes, hoof) ?? createBareHoof(hoof);
    const after = findShoe(shoes, hoof) ?? before;
    if (isShod(after.type)) return isSameShoeModel(before, after) ? workPerHoof[hoof] : 'newShoe';
    if (isShod(before.type)) return 'removed';
    return isShoeingWork(workPerHoof[hoof]) ? 'trim' : workPerHoof[hoof];
  });
}

/** Returns the first hoof whose work puts a shoe on although `shoes` has it unshod. */
export function findHoofMissingShoe(workPerHoof: WorkPerHoof, shoes: readonly Shoe[]): Hoof | null {
  return shoes.find(({ hoof, type }) => !isShod(type) && isShoeingWork(workPerHoof[hoof]))?.hoof ?? null;
}

/** Returns what the horse wears after the visit: a hoof whose shoe was removed is barefoot. */
export function getShoesAfterWork(workPerHoof: WorkPerHoof, shoes: readonly Shoe[]): Shoe[] {
  return normalizeShoes(shoes).map((shoe) =>
    workPerHoof[shoe.hoof] === 'removed' && isShod(shoe.type) ? createBareHoof(shoe.hoof) : shoe,
  );
}

function describeWork(work: HoofWork, hoofCount: number): string | null {
  const shoeNoun = hoofCount === 1 ? 'shoe' : 'shoes';
  return { trim: 'trimmed', newShoe: `new ${shoeNoun}`, reset: 'reset', removed: `${shoeNoun} removed`, none: null }[
    work
  ];
}

/** Returns lines such as `{label: 'Fronts', text: 'new shoes'}`. */
export function summarizeWork(workPerHoof: WorkPerHoof): HoofGroupLine[] {
  return groupHoofLines((hoof, hoofCount) => describeWork(workPerHoof[hoof], hoofCount));
}
