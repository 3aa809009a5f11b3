import { normalizeForSearch } from '@/domain/search';

export const MAX_EQUIPMENT_COUNT = 100;

export const SUGGESTED_EQUIPMENT = [
  'Nails',
  'Rasps',
  'Hoof knives',
  'Nippers',
  'Forge gas',
  'Hoof stand',
  'Stud tap',
  'Hoof glue',
  'Chaps',
];

/** Ignores case, accents and spacing. */
export function hasEquipmentItem(equipment: readonly string[], name: string): boolean {
  return equipment.map(normalizeForSearch).includes(normalizeForSearch(name));
}
