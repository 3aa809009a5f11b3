import { countWorkload } from '@/domain/appointments/stop-progress';
import type { Stop } from '@/domain/appointments/stops';
import { formatCount, joinDetails } from '@/shared/format';

/** Returns "3 stops · 6 horses", or null when every appointment is cancelled or a no-show. */
export function formatWorkload(stops: readonly Stop[]): string | null {
  const { stopCount, horseCount } = countWorkload(stops);
  return stopCount === 0 ? null : joinDetails([formatCount(stopCount, 'stop'), formatCount(horseCount, 'horse')]);
}
