import { hasEquipmentItem, MAX_EQUIPMENT_COUNT } from '@/domain/loadout/equipment';
import type { Transaction } from '@/storage/store';
import { getSettings } from './settings';
import { updateSettings } from './update-settings';

// Each function edits the stored list, so that two quick taps never overwrite each other.

/** Inserts `name` at `index`, by default at the end. Does nothing if the list already has it or is full. */
export async function addEquipmentItem(
  transaction: Transaction,
  { name, index = MAX_EQUIPMENT_COUNT }: { name: string; index?: number },
): Promise<void> {
  const { equipment } = await getSettings(transaction.db);
  if (hasEquipmentItem(equipment, name) || equipment.length >= MAX_EQUIPMENT_COUNT) return;
  await updateSettings(transaction, { equipment: [...equipment.slice(0, index), name, ...equipment.slice(index)] });
}

/** Returns the index that `name` had. */
export async function removeEquipmentItem(transaction: Transaction, name: string): Promise<number> {
  const { equipment } = await getSettings(transaction.db);
  await updateSettings(transaction, { equipment: equipment.filter((item) => item !== name) });
  return equipment.indexOf(name);
}
