import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isActiveStop, listUnloggedHorses } from '@/domain/appointments/stop-progress';
import { formatAddress, type Stop } from '@/domain/appointments/stops';
import { formatPhone } from '@/domain/clients/phone';
import { toLocalDate } from '@/domain/time-zones';
import { ReminderStatusRow } from '@/features/reminders';
import { appointmentQueries } from '@/queries/appointments';
import { useStoreQuery } from '@/queries/store-query';
import { usePendingIds } from '@/queries/sync';
import { formatCount, formatDuration, joinDetails, useFormatter } from '@/shared/format';
import { useLinks } from '@/shared/links';
import type { ScreenProps } from '@/shared/navigation/routes';
import { StopStatusBadge } from '@/shared/planning';
import { spacing } from '@/shared/theme';
import {
  Avatar,
  Banner,
  Button,
  Header,
  IconButton,
  ListRow,
  PendingBadge,
  QueryView,
  Screen,
  SectionHeader,
  Text,
} from '@/shared/ui';
import type { AppointmentDetail } from '@/storage/appointments/appointment-detail';
import { AppointmentActions } from './AppointmentActions';
import { AppointmentHorseCard } from './AppointmentHorseCard';
import { NextAppointmentCard } from './NextAppointmentOffer';

export function AppointmentDetailScreen({ route }: ScreenProps<'AppointmentDetail'>): ReactElement {
  const query = useStoreQuery(appointmentQueries.detail(route.params.appointmentId));
  return (
    <QueryView
      query={query}
      recordName="appointment"
      renderFallback={(state) => <Screen header={<Header title="Appointment" />}>{state}</Screen>}
    >
      {(stop) => <AppointmentPage stop={stop} />}
    </QueryView>
  );
}

function AppointmentPage({ stop }: { stop: AppointmentDetail }): ReactElement {
  const { appointment, horses } = stop;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isPending = usePendingIds('appointment').has(appointment.id);
  const date = toLocalDate(appointment.start, formatter.timeZone);
  const isReadyToLog = date <= formatter.today && listUnloggedHorses(stop).length > 0;
  const editAppointment = () => navigation.navigate('AppointmentForm', { appointmentId: appointment.id });
  const logVisit = () => navigation.navigate('LogVisit', { appointmentId: appointment.id });

  return (
    <Screen
      header={<Header title="Appointment" action={{ label: 'Edit', onPress: editAppointment }} />}
      footer={isReadyToLog && <Button label="Log visit" onPress={logVisit} />}
    >
      <Text role="heading" variant="heading" style={styles.date}>
        {formatter.formatRelativeLongDate(date)}
      </Text>
      <View style={styles.timeLine}>
        <Text tone="secondary" isTabular>
          {joinDetails([
            formatter.formatTimeRange(appointment.start, appointment.durationMin),
            formatDuration(appointment.durationMin),
          ])}
        </Text>
        <StopStatusBadge stop={stop} />
        {isPending && <PendingBadge />}
      </View>
      <NextAppointmentCard appointmentId={appointment.id} />
      <ClientRows stop={stop} />
      <ReminderStatusRow stop={stop} />
      {appointment.notes !== '' && (
        <ListRow icon={NotebookText} title="Notes">
          <Text variant="secondary" tone="secondary" selectable>
            {appointment.notes}
          </Text>
        </ListRow>
      )}

      <SectionHeader title={horses.length === 0 ? 'Horses' : formatCount(horses.length, 'horse')} />
      <View style={styles.horses}>
        {horses.length === 0 && (
          <Banner
            icon={CalendarX}
            message="No horses are left on this appointment."
            action={isActiveStop(stop) ? { label: 'Add', onPress: editAppointment } : undefined}
          />
        )}
        {horses.map((horse) => (
          <AppointmentHorseCard key={horse.id} stop={stop} horse={horse} />
        ))}
      </View>
      <AppointmentActions stop={stop} />
    </Screen>
  );
}

function ClientRows({ stop: { client } }: { stop: Stop }): ReactElement {
  const navigation = useNavigation();
  const links = useLinks();
  const { regionCode } = useFormatter();
  const { id, name, phone } = client;
  const address = formatAddress(client);
  return (
    <>
      <ListRow
        leading={<Avatar name={name} clientId={id} />}
        title={name}
        subtitle={phone === null ? 'No phone number' : formatPhone(phone, regionCode)}
        action={
          phone !== null && (
            <IconButton label={`Call ${name}`} icon={Phone} variant="filled" onPress={() => links.openDialer(phone)} />
          )
        }
        onPress={() => navigation.navigate('ClientDetail', { clientId: id })}
      />
      {address !== '' && (
        <ListRow
          icon={MapPin}
          title="Address"
          action={
            <IconButton
              label={`Directions to ${name}`}
              icon={Navigation}
              variant="filled"
              onPress={() => links.openDirections(address)}
            />
          }
        >
          <Text variant="secondary" tone="secondary" selectable>
            {address}
          </Text>
        </ListRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { paddingTop: spacing.sm },
  timeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  horses: { gap: spacing.sm, paddingBottom: spacing.lg },
});
