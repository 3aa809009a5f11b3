import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSlotEnd } from '@/domain/appointments/appointments';
import { isActiveStop, listUnloggedHorses } from '@/domain/appointments/stop-progress';
import type { Stop } from '@/domain/appointments/stops';
import { addMinutes } from '@/domain/dates';
import { toLocalDate } from '@/domain/time-zones';
import { usePendingIds } from '@/queries/sync';
import { useFormatter } from '@/shared/format';
import { spacing } from '@/shared/theme';
import { Badge, ClampedText, PendingBadge, Text } from '@/shared/ui';
import { HandlingWarnings } from './HandlingWarnings';
import { useIsNarrowScreen } from './narrow-screen';
import { StopStatusBadge } from './StopStatusBadge';

/** The longest client name that has a badge beside it. Any other badge goes under the address. */
const MAX_BADGED_NAME_LENGTH = 20;

export function StopDetails({ stop, badge }: { stop: Stop; badge?: ReactNode }): ReactElement {
  const { formatTime, timeZone } = useFormatter();
  const { appointment, client, horses } = stop;
  const isBadgeBeside = !useIsNarrowScreen() && client.name.length <= MAX_BADGED_NAME_LENGTH;
  const statusBadge = badge ?? (appointment.status !== 'booked' && <StopStatusBadge stop={stop} />);
  const isPending = usePendingIds('appointment').has(appointment.id);
  const firstBadge = statusBadge || (isPending && <PendingBadge />);
  const tone = isActiveStop(stop) ? 'primary' : 'secondary';
  const address = [client.addressLine1, client.town].filter(Boolean).join(', ');
  const end = getSlotEnd(appointment);
  const crossesMidnight = toLocalDate(addMinutes(end, -1), timeZone) !== toLocalDate(appointment.start, timeZone);
  return (
    <>
      <View style={styles.titleLine}>
        <ClampedText
          variant="bodyStrong"
          tone={tone}
          numberOfLines={3}
          style={[styles.title, appointment.status === 'cancelled' && styles.cancelled]}
        >
          {client.name}
        </ClampedText>
        {isBadgeBeside && !!firstBadge && <View style={styles.badgeBeside}>{firstBadge}</View>}
      </View>
      {horses.length > 0 && (
        <ClampedText variant="secondary" tone={tone} numberOfLines={3}>
          {horses.map(({ name }) => name).join(', ')}
        </ClampedText>
      )}
      {address !== '' && (
        <ClampedText variant="secondary" tone="secondary" numberOfLines={3}>
          {address}
        </ClampedText>
      )}
      {crossesMidnight && (
        <Text variant="secondary" tone="secondary">
          Ends {formatTime(end)} next day
        </Text>
      )}
      {!isBadgeBeside && !!firstBadge && <View style={styles.badgeBelow}>{firstBadge}</View>}
      {isPending && !!statusBadge && <PendingBadge style={styles.badgeBelow} />}
      {horses.length === 0 && appointment.status === 'booked' && (
        <Badge label="No horses booked" tone="danger" icon={TriangleAlert} style={styles.badgeBelow} />
      )}
      <HandlingWarnings horses={listUnloggedHorses(stop)} />
    </>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  // A badge is taller than the name's line. These margins keep it from spacing the lines apart.
  badgeBeside: { marginTop: -spacing.xs, marginBottom: -spacing.xxs },
  badgeBelow: { marginTop: spacing.xs },
});
