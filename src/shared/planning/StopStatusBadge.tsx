import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { listUnloggedHorses } from '@/domain/appointments/stop-progress';
import type { Stop } from '@/domain/appointments/stops';
import { Badge } from '@/shared/ui';
import { formatStopStatus } from './stop-status';

/** Renders nothing for a booked appointment. */
export function StopStatusBadge({ stop }: { stop: Stop }): ReactElement | null {
  const { status } = stop.appointment;
  const label = formatStopStatus(stop);
  if (status === 'booked') return null;
  if (status === 'cancelled') return <Badge label={label} icon={Ban} />;
  if (status === 'noShow') return <Badge label={label} icon={UserX} tone="danger" />;
  if (listUnloggedHorses(stop).length > 0) return <Badge label={label} tone="warning" />;
  return <Badge label={label} icon={Check} tone="accent" />;
}
