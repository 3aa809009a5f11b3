import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countDaysBetween, type CalendarDate } from '@/domain/dates';
import { joinDetails, useFormatter } from '@/shared/format';
import { Avatar, Badge, Button, ListRow } from '@/shared/ui';
import type { DueHorse } from '@/storage/horses/due-horses';
import { DueText } from './DueText';
import { useIsNarrowScreen } from './narrow-screen';

/** A horse with its due date, and Book unless it has a booking. Pressing it opens the horse. */
export function DueHorseRow({ horse }: { horse: DueHorse }): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const { id, name, clientId, nextBookingDate } = horse;

  function openBookingForm(): void {
    navigation.navigate('AppointmentForm', { clientId, horseIds: [id] });
  }

  return (
    <ListRow
      leading={!isNarrow && <Avatar name={name} clientId={clientId} kind="horse" />}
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
      <DueText horse={horse} />
    </ListRow>
  );
}

function BookingBadge({ date }: { date: CalendarDate }): ReactElement {
  const { today, formatWeekdayAndDay, formatShortDate, formatRelativeLongDate } = useFormatter();
  const dayCount = countDaysBetween(today, date);
  const dateLabel = dayCount < 7 ? formatWeekdayAndDay(date) : formatShortDate(date);
  return (
    <View accessible role="img" aria-label={`Booked ${formatRelativeLongDate(date)}`}>
      <Badge tone="accent" icon={CalendarCheck} label={dayCount === 0 ? 'Today' : dateLabel} />
    </View>
  );
}
