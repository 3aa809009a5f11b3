import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import type { Stop } from '@/domain/appointments/stops';
import { usePendingIds } from '@/queries/sync';
import { formatDuration, joinDetails, useFormatter } from '@/shared/format';
import { ListRow, PendingBadge, SectionHeader } from '@/shared/ui';

export function UpcomingAppointments({ stops }: { stops: Stop[] }): ReactElement | null {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const pendingIds = usePendingIds('appointment');
  if (stops.length === 0) return null;
  return (
    <>
      <SectionHeader title="Booked" />
      {stops.map(({ appointment, horses }) => (
        <ListRow
          key={appointment.id}
          icon={Calendar}
          title={formatter.formatDateTime(appointment.start)}
          subtitle={joinDetails([
            formatDuration(appointment.durationMin),
            horses.map(({ name }) => name).join(', ') || 'No horses',
          ])}
          trailing={pendingIds.has(appointment.id) && <PendingBadge />}
          hasChevron
          onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
        />
      ))}
    </>
  );
}
