import type { Shoe, ShoeType } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { HOOVES, type Hoof } from './hooves';

export const MAX_SHOE_SIZE_LENGTH = 20;
export const MAX_STUD_COUNT = 8;
export const MAX_CLIP_COUNT = 4;

export const SHOE_TYPE_NAMES: Record<ShoeType, string> = {
  barefoot: 'Barefoot',
  trimOnly: 'Trim only',
  steel: 'Steel',
  aluminium: 'Aluminium',
  glueOn: 'Glue-on',
  therapeutic: 'Therapeutic',
};

export const SHOE_TYPES = Object.keys(SHOE_TYPE_NAMES) as ShoeType[];

/** Returns false for the types that put nothing on the hoof. */
export function isShod(type: ShoeType): boolean {
  return type !== 'barefoot' && type !== 'trimOnly';
}

export function createBareHoof(hoof: Hoof): Shoe {
  return { hoof, type: 'barefoot', size: '', pads: false, studs: 0, clips: 0, notes: '' };
}

export function findShoe(shoes: readonly Shoe[], hoof: Hoof): Shoe | null {
  return shoes.find((shoe) => shoe.hoof === hoof) ?? null;
}

/** Returns only the `Shoe` fields, with text trimmed and the fields that an unshod hoof cannot have cleared. */
export function normalizeShoe({ hoof, type, size, pads, studs, clips, notes }: Shoe): Shoe {
  const fittings = isShod(type) ? { size: size.trim(), pads, studs, clips } : {};
  return { ...createBareHoof(hoof), type, ...fittings, notes: notes.trim() };
}

/** Returns normalized shoes in the order of `HOOVES`. */
export function normalizeShoes(shoes: readonly Shoe[]): Shoe[] {
  return HOOVES.flatMap((hoof) => findShoe(shoes, hoof) ?? []).map(normalizeShoe);
}

/** Returns a shoe for every hoof, barefoot where `shoes` has none. */
export function completeShoes(shoes: readonly Shoe[]): Shoe[] {
  return HOOVES.map((hoof) => findShoe(shoes, hoof) ?? createBareHoof(hoof));
}

export const PAIRED_HOOVES: Record<Hoof, Hoof> = { LF: 'RF', RF: 'LF', LH: 'RH', RH: 'LH' };

/** Returns `shoes` with a copy of `source` on each of `targetHooves`. */
export function copyShoe(shoes: readonly Shoe[], source: Shoe, targetHooves: readonly Hoof[]): Shoe[] {
  return shoes.map((shoe) => (targetHooves.includes(shoe.hoof) ? { ...source, hoof: shoe.hoof } : shoe));
}

export function areShoesEqual(shoes: readonly Shoe[], otherShoes: readonly Shoe[]): boolean {
  return JSON.stringify(normalizeShoes(shoes)) === JSON.stringify(normalizeShoes(otherShoes));
}

/** Returns the type and size, such as "Steel 2". */
export function formatShoeName({ type, size }: Pick<Shoe, 'type' | 'size'>): string {
  return isShod(type) ? `${SHOE_TYPE_NAMES[type]} ${size.trim()}`.trim() : SHOE_TYPE_NAMES[type];
}

/** Returns "Steel 2, pad, 1 clip". `hoofCount` is the number of hooves that wear the shoe, and pluralizes "pad". */
export function formatShoe(shoe: Shoe, hoofCount = 1): string {
  const { pads, studs, clips } = normalizeShoe(shoe);
  return [
    formatShoeName(shoe),
    pads && (hoofCount === 1 ? 'pad' : 'pads'),
    studs > 0 && formatCount(studs, 'stud'),
    clips > 0 && formatCount(clips, 'clip'),
  ]
    .filter(Boolean)
    .join(', ');
}

export interface HoofGroupLine {
  /** "All four", "Fronts", "Hinds" or a hoof. */
  label: string;
  text: string;
}

const HOOF_GROUPS: { label: string; hooves: readonly Hoof[] }[] = [
  { label: 'All four', hooves: HOOVES },
  { label: 'Fronts', hooves: ['LF', 'RF'] },
  { label: 'LF', hooves: ['LF'] },
  { label: 'RF', hooves: ['RF'] },
  { label: 'Hinds', hooves: ['LH', 'RH'] },
  { label: 'LH', hooves: ['LH'] },
  { label: 'RH', hooves: ['RH'] },
];

/** Returns one line for each largest group of hooves with the same text. A hoof whose text is null is omitted. */
export function groupHoofLines(getText: (hoof: Hoof, hoofCount: number) => string | null): HoofGroupLine[] {
  const groupedHooves = new Set<Hoof>();
  return HOOF_GROUPS.flatMap(({ label, hooves }) => {
    if (hooves.some((hoof) => groupedHooves.has(hoof))) return [];
    const [text, ...otherTexts] = hooves.map((hoof) => getText(hoof, hooves.length));
    if (!text || otherTexts.some((otherText) => otherText !== text)) return [];
    hooves.forEach((hoof) => groupedHooves.add(hoof));
    return [{ label, text }];
  });
}

/** Returns lines such as `{label: 'Fronts', text: 'Steel 2, pads'}`; none when `shoes` is empty. */
export function summarizeShoes(shoes: readonly Shoe[]): HoofGroupLine[] {
  return groupHoofLines((hoof, hoofCount) => {
    const shoe = findShoe(shoes, hoof);
    return shoe && formatShoe(shoe, hoofCount);
  });
}

/** Returns "Fronts: Steel 2, pads". */
export function formatHoofGroupLine({ label, text }: HoofGroupLine): string {
  return `${label}: ${text}`;
}
