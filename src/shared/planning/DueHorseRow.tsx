import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countDaysBetween, type CalendarDate } from '@/domain/dates';
import { formatCount, joinDetails, useFormatter } from '@/shared/format';
import { Avatar, Badge, Button, ListRow, Text } from '@/shared/ui';
import type { DueHorse } from '@/storage/due-horses';

/** A horse with its due date, and Book unless it has a booking. Pressing it opens the horse. */
export function DueHorseRow({ horse }: { horse: DueHorse }): ReactElement {
  const navigation = useNavigation();
  const { today } = useFormatter();
  const { id, name, clientId, nextDueDate, nextBookingDate } = horse;

  function openBookingForm(): void {
    const date = nextDueDate !== null && nextDueDate > today ? nextDueDate : undefined;
    navigation.navigate('AppointmentForm', { clientId, horseIds: [id], date });
  }

  return (
    <ListRow
      leading={<Avatar name={name} clientId={clientId} kind="horse" />}
      title={name}
      subtitle={joinDetails([horse.clientName, horse.town])}
      trailing={nextBookingDate !== null && <BookingBadge date={nextBookingDate} />}
      action={
        nextBookingDate === null && (
          <Button label="Book" aria-label={`Book ${name}`} variant="secondary" isCompact onPress={openBookingForm} />
        )
      }
      onPress={() => navigation.navigate('HorseDetail', { horseId: id })}
    >
      <Text variant="secondary" tone="secondary">
        <DueText horse={horse} />
      </Text>
    </ListRow>
  );
}

function DueText({ horse: { nextDueDate, addedOn } }: { horse: DueHorse }): ReactElement {
  const { today, formatShortDate, formatMediumWeekdayDate } = useFormatter();
  if (nextDueDate === null) return <Text>Added {formatShortDate(addedOn)}</Text>;

  const overdueDayCount = countDaysBetween(nextDueDate, today);
  if (overdueDayCount < -1) return <Text>Due {formatMediumWeekdayDate(nextDueDate)}</Text>;
  if (overdueDayCount <= 0) {
    return (
      <Text tone="warning" weight="semibold">
        Due {overdueDayCount === 0 ? 'today' : 'tomorrow'}
      </Text>
    );
  }
  return (
    <Text>
      <Text tone="danger" weight="semibold">
        {formatCount(overdueDayCount, 'day')} overdue
      </Text>
      {/* No-break spaces keep the date on one line when the row wraps. */}
      {`\u00a0· ${`due ${formatShortDate(nextDueDate)}`.replaceAll(' ', '\u00a0')}`}
    </Text>
  );
}

function BookingBadge({ date }: { date: CalendarDate }): ReactElement {
  const { today, formatWeekdayAndDay, formatShortDate, formatRelativeLongDate } = useFormatter();
  const dayCount = countDaysBetween(today, date);
  const dateLabel = dayCount < 7 ? formatWeekdayAndDay(date) : formatShortDate(date);
  return (
    <View role="img" aria-label={`Booked ${formatRelativeLongDate(date)}`}>
      <Badge tone="accent" icon={CalendarCheck} label={dayCount === 0 ? 'Today' : dateLabel} />
    </View>
  );
}
