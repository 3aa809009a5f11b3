import { saveDeviceValue } from '@/storage/device-values';
import type { Transaction } from '@/storage/store';
import { recordQueries } from './records';
import type { StoreQuery } from './store-query';

type Appearance = 'system' | 'light' | 'dark';

const APPEARANCE_KEY = 'appearance';

/** The value is null until the farrier chooses one on this device. */
export const appearanceQuery: StoreQuery<Appearance | null> = recordQueries.deviceValue(APPEARANCE_KEY);

export function saveAppearance(transaction: Transaction, appearance: Appearance): Promise<void> {
  return saveDeviceValue(transaction, APPEARANCE_KEY, appearance);
}
