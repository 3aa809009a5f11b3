import type { SettingsFields } from '@/domain/records';
import { updateRecords } from '@/storage/records/write';
import type { Transaction } from '@/storage/store';
import { getSettings } from './settings';

export async function updateSettings(transaction: Transaction, changes: Partial<SettingsFields>): Promise<void> {
  const { id } = await getSettings(transaction.db);
  await updateRecords(transaction, 'settings', [{ id, ...changes }]);
}
