import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { findNextStop, hasStopEnded, listUnloggedHorses } from '@/domain/appointments/stop-progress';
import type { Stop } from '@/domain/appointments/stops';
import { toLocalDate } from '@/domain/time-zones';
import { useNow } from '@/queries/use-now';
import { formatCount, useFormatter } from '@/shared/format';
import { formatWorkload, StopRow } from '@/shared/planning';
import { spacing } from '@/shared/theme';
import { Badge, Divider, EmptyState, ListRow, SectionHeader, Text } from '@/shared/ui';
import type { Hub } from '@/storage/planning/planning';
import { LogVisitButton, NextStopActions } from './StopActions';

/** More finished stops than this collapse into one row, which keeps the next stop on screen. */
const MAX_EXPANDED_FINISHED_COUNT = 2;

export function TodaySection({ hub: { todaysStops, nextStop } }: { hub: Hub }): ReactElement {
  const navigation = useNavigation();
  const workload = formatWorkload(todaysStops);
  return (
    <>
      <SectionHeader
        title={workload ?? 'No stops today'}
        action={{ label: 'Rest of week', onPress: () => navigation.navigate('RestOfWeek') }}
      />
      <TodaysStops stops={todaysStops} />
      {workload === null && (nextStop ? <UpcomingStop stop={nextStop} /> : <NoBookings />)}
    </>
  );
}

function TodaysStops({ stops }: { stops: Stop[] }): ReactElement {
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const nextStop = findNextStop(stops, now);
  const earlierStops = nextStop ? stops.slice(0, stops.indexOf(nextStop)) : [];
  const finishedStops = earlierStops.filter((stop) => listUnloggedHorses(stop).length === 0);
  const isCollapsible = finishedStops.length > MAX_EXPANDED_FINISHED_COUNT;
  const visibleStops = isCollapsible && !isExpanded ? stops.filter((stop) => !finishedStops.includes(stop)) : stops;

  return (
    <>
      {isCollapsible && (
        <ListRow
          icon={CircleCheck}
          tone="secondary"
          title={formatCount(finishedStops.length, 'earlier stop')}
          trailing={
            <Text variant="bodyStrong" tone="accent">
              {isExpanded ? 'Hide' : 'Show'}
            </Text>
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {visibleStops.map((stop) => {
        const needsLogging = listUnloggedHorses(stop).length > 0 && hasStopEnded(stop, now);
        const hasBadge = needsLogging && stop.appointment.status === 'booked';
        return (
          <StopRow
            key={stop.appointment.id}
            stop={stop}
            badge={hasBadge ? <Badge label="Needs logging" tone="warning" /> : undefined}
          >
            {stop === nextStop ? (
              <NextStopActions stop={stop} />
            ) : (
              needsLogging && <LogVisitButton stop={stop} variant="secondary" isCompact />
            )}
          </StopRow>
        );
      })}
    </>
  );
}

function UpcomingStop({ stop }: { stop: Stop }): ReactElement {
  const { formatRelativeLongDate, timeZone } = useFormatter();
  return (
    <>
      <Text variant="secondaryStrong" tone="secondary" style={styles.upcomingLabel}>
        Next: {formatRelativeLongDate(toLocalDate(stop.appointment.start, timeZone))}
      </Text>
      <StopRow stop={stop} />
    </>
  );
}

function NoBookings(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        isCompact
        icon={CalendarDays}
        title="The diary is clear"
        message="Your next stop will show here."
        action={{ label: 'Book an appointment', onPress: () => navigation.navigate('AppointmentForm') }}
      />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ upcomingLabel: { paddingTop: spacing.sm } });
