import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listUnloggedHorses } from '@/domain/appointments/stop-progress';
import type { Stop } from '@/domain/appointments/stops';
import { usePendingIds } from '@/queries/sync';
import { joinDetails, useFormatter } from '@/shared/format';
import { spacing } from '@/shared/theme';
import { Avatar, Button, ListRow, PendingBadge, SectionHeader, Text } from '@/shared/ui';
import type { UnloggedStops } from '@/storage/appointments/unlogged-stops';
import { LogVisitButton } from './StopActions';

type NeedsLoggingSectionProps = UnloggedStops & { onShowMore(): void };

export function NeedsLoggingSection({ stops, totalCount, onShowMore }: NeedsLoggingSectionProps): ReactElement | null {
  if (totalCount === 0) return null;
  return (
    <>
      <SectionHeader title={joinDetails(['Needs logging', String(totalCount)])} />
      {stops.map((stop) => (
        <UnloggedStopRow key={stop.appointment.id} stop={stop} />
      ))}
      {stops.length < totalCount && <Button label="Show older" variant="text" onPress={onShowMore} />}
    </>
  );
}

function UnloggedStopRow({ stop }: { stop: Stop }): ReactElement {
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const { appointment, client } = stop;
  const isPending = usePendingIds('appointment').has(appointment.id);
  const horseNames = listUnloggedHorses(stop).map(({ name }) => name);
  return (
    <ListRow
      leading={<Avatar name={client.name} clientId={client.id} />}
      title={client.name}
      subtitle={horseNames.join(', ')}
      action={<LogVisitButton stop={stop} label="Log" variant="secondary" isCompact />}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
    >
      <Text variant="secondary" tone="warning">
        {formatDateTime(appointment.start)}
      </Text>
      {isPending && <PendingBadge style={styles.pendingBadge} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({ pendingBadge: { marginTop: spacing.xs } });
