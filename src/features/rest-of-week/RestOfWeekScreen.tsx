import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { groupBy } from '@/domain/collections';
import { addDays } from '@/domain/dates';
import { toLocalDate } from '@/domain/time-zones';
import { useLocalDay } from '@/queries/account-context';
import { planningQueries } from '@/queries/planning';
import { useStoreQuery } from '@/queries/store-query';
import { formatCount, useFormatter, type Formatter } from '@/shared/format';
import type { ScreenProps } from '@/shared/navigation/routes';
import { createHorseSection, formatWorkload, PlanningList, type PlanningItem } from '@/shared/planning';
import { EmptyState, Header, QueryView, Screen } from '@/shared/ui';
import type { RestOfWeek } from '@/storage/planning/planning';

function listStopItems({ range, stops }: RestOfWeek, formatter: Formatter): PlanningItem[] {
  if (stops.length === 0) {
    return [
      { type: 'heading', title: formatter.formatRange(range) },
      { type: 'note', text: 'Nothing booked yet.' },
    ];
  }
  const stopsByDate = groupBy(stops, ({ appointment }) => toLocalDate(appointment.start, formatter.timeZone));
  return [...stopsByDate].flatMap(([date, dayStops]): PlanningItem[] => [
    {
      type: 'heading',
      title: date === range.firstDate ? 'Tomorrow' : formatter.formatMediumWeekdayDate(date),
      detail: formatWorkload(dayStops),
    },
    ...dayStops.map((stop) => ({ type: 'stop' as const, stop })),
  ]);
}

function listDueItems({ unbookedHorses }: RestOfWeek): PlanningItem[] {
  if (unbookedHorses.length === 0) {
    return [
      { type: 'heading', title: 'Due, not booked' },
      { type: 'note', text: 'Every horse due this week has a booking.' },
    ];
  }
  return createHorseSection('Due, not booked', unbookedHorses, formatCount(unbookedHorses.length, 'horse'));
}

export function RestOfWeekScreen({ navigation, route }: ScreenProps<'RestOfWeek'>): ReactElement {
  const formatter = useFormatter();
  const restOfWeek = useStoreQuery(planningQueries.restOfWeek(useLocalDay()));
  const bookAction = {
    label: 'Book an appointment',
    onPress: () => navigation.navigate('AppointmentForm', { date: addDays(formatter.today, 1) }),
  };
  const header = <Header title="Rest of week" action={{ ...bookAction, label: 'New appointment', icon: Plus }} />;

  return (
    <QueryView query={restOfWeek} renderFallback={(state) => <Screen header={header}>{state}</Screen>}>
      {(week) => {
        if (week.stops.length === 0 && week.unbookedHorses.length === 0) {
          return (
            <Screen header={header}>
              <EmptyState
                icon={CalendarDays}
                title="A clear week"
                message={`Nothing is booked for ${formatter.formatRange(week.range)}, and no horse is waiting for a date.`}
                action={bookAction}
              />
            </Screen>
          );
        }
        const sections = [listStopItems(week, formatter), listDueItems(week)];
        const isDueFirst = route.params?.firstSection === 'due';
        return (
          <Screen header={header} isScrollable={false}>
            <PlanningList items={(isDueFirst ? sections.reverse() : sections).flat()} />
          </Screen>
        );
      }}
    </QueryView>
  );
}
