import { v5, v7 } from 'uuid';
import type { Hoof } from './horses/hooves';

/** Namespace of the ids that two offline devices must agree on. Changing it would duplicate stored records. */
const DERIVED_ID_NAMESPACE = '6f0c1f5e-8a52-4c0b-9d57-3b1e7a24c9d1';

/** Version 7 ids are time-ordered, so inserts append to the primary key indexes. */
export function createId(): string {
  return v7();
}

export function getShoeConfigId(horseId: string, hoof: Hoof): string {
  return v5(`shoeConfig/${horseId}/${hoof}`, DERIVED_ID_NAMESPACE);
}

export function getLoadoutItemId(rangeKey: string, label: string): string {
  return v5(`loadoutItem/${rangeKey}/${label}`, DERIVED_ID_NAMESPACE);
}
