import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '@/domain/dates';
import { useLocalDay } from '@/queries/account-context';
import { calendarQueries } from '@/queries/calendar';
import { useStoreQuery } from '@/queries/store-query';
import { useFormatter } from '@/shared/format';
import { DueHorseRow, formatWorkload, StopRow } from '@/shared/planning';
import { sizes, spacing } from '@/shared/theme';
import { QueryView, SectionHeader, Skeleton, Text } from '@/shared/ui';

/** The appointments of the month's selected date, and the horses that fall due on it with no booking. */
export function DayAgendaList({ date }: { date: CalendarDate }): ReactElement {
  const navigation = useNavigation();
  const { formatRelativeLongDate } = useFormatter();
  const agendaQuery = useStoreQuery(calendarQueries.dayAgenda(useLocalDay(), date), { keepsPreviousValue: true });

  return (
    <View style={styles.list}>
      <QueryView query={agendaQuery} skeleton={<Skeleton rowCount={3} />}>
        {({ date: agendaDate, stops, dueHorses }) => (
          <>
            <SectionHeader
              title={formatRelativeLongDate(agendaDate)}
              action={{
                label: 'Book',
                'aria-label': 'Book on this day',
                onPress: () => navigation.navigate('AppointmentForm', { date: agendaDate }),
              }}
            />
            <Text variant="secondary" tone="secondary" isTabular style={styles.workload}>
              {formatWorkload(stops) ?? 'Nothing booked.'}
            </Text>
            {stops.map((stop) => (
              <StopRow key={stop.appointment.id} stop={stop} />
            ))}
            {dueHorses.length > 0 && <SectionHeader title="Due, not booked" />}
            {dueHorses.map((horse) => (
              <DueHorseRow key={horse.id} horse={horse} />
            ))}
          </>
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.screenMargin },
  workload: { marginTop: -spacing.sm },
});
