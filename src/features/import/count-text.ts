import type { ImportCounts } from '@/domain/imports/import-plan';
import { formatCount } from '@/shared/format';

/** Returns "3 clients and 7 horses", "1 horse", or "" when nothing is new. */
export function formatNewRecords({ newClientCount, newHorseCount }: ImportCounts): string {
  return [
    newClientCount > 0 && formatCount(newClientCount, 'client'),
    newHorseCount > 0 && formatCount(newHorseCount, 'horse'),
  ]
    .filter(Boolean)
    .join(' and ');
}
