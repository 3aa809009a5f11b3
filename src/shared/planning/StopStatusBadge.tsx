import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { APPOINTMENT_STATUS_NAMES } from '@/domain/appointments';
import { listUnloggedHorses } from '@/domain/stop-progress';
import type { Stop } from '@/domain/stops';
import { Badge } from '@/shared/ui';

/** Renders nothing for a booked appointment. */
export function StopStatusBadge({ stop }: { stop: Stop }): ReactElement | null {
  const { status } = stop.appointment;
  const label = APPOINTMENT_STATUS_NAMES[status];
  if (status === 'booked') return null;
  if (status === 'cancelled') return <Badge label={label} icon={Ban} />;
  if (status === 'noShow') return <Badge label={label} icon={UserX} tone="danger" />;

  const horseCount = stop.horses.length;
  const loggedCount = horseCount - listUnloggedHorses(stop).length;
  if (loggedCount < horseCount) return <Badge label={`${loggedCount} of ${horseCount} logged`} tone="warning" />;
  return <Badge label={label} icon={Check} tone="accent" />;
}
