import type { SettingsFields } from '@/domain/records';
import { updateRecords } from './records/write';
import { getSettings } from './settings';
import type { Transaction } from './store';

export async function updateSettings(transaction: Transaction, changes: Partial<SettingsFields>): Promise<void> {
  const { id } = await getSettings(transaction.db);
  await updateRecords(transaction, 'settings', [{ id, ...changes }]);
}
