import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Stop } from '@/domain/appointments/stops';
import { addDays, type CalendarDate } from '@/domain/dates';
import { getReminderState, type ReminderState } from '@/domain/reminders/reminders';
import { toLocalDate } from '@/domain/time-zones';
import { useFormatter, type Formatter } from '@/shared/format';
import { spacing } from '@/shared/theme';
import { Divider, ListRow, Text, type TextTone } from '@/shared/ui';
import { describeFailure } from './reminder-text';
import { TextByHandButton } from './TextByHandButton';

function describeState(state: ReminderState, sendingDate: CalendarDate, formatter: Formatter): [string, TextTone] {
  switch (state.kind) {
    case 'ready':
      if (sendingDate < formatter.today) return ['None sent', 'secondary'];
      if (sendingDate === formatter.today) return ['Ready to send', 'secondary'];
      return [`Ready to send on ${formatter.formatShortWeekdayDate(sendingDate)}`, 'secondary'];
    case 'sending':
      return ['Sending', 'secondary'];
    case 'sent':
      return [`Sent · ${formatter.formatDateTime(state.sentAt)}`, 'accent'];
    case 'sentByHand':
      return ['Sent from your phone', 'accent'];
    case 'failed':
      return [`Not sent. ${describeFailure(state.failureCode)}`, 'danger'];
    case 'timeChanged':
      return [`Time changed. Their reminder said ${formatter.formatTime(state.statedStart)}.`, 'warning'];
    case 'noValidNumber':
      return ['No valid number', 'warning'];
    case 'noHorses':
      return ['None, as no horses are booked', 'warning'];
    case 'optedOut':
      return ['Opted out of texts', 'secondary'];
  }
}

/** The reminder's status on an appointment's page. It opens Reminders when the appointment is listed there. */
export function ReminderStatusRow({ stop }: { stop: Stop }): ReactElement | null {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const state = getReminderState(stop, formatter.timeZone);
  const isBooked = stop.appointment.status === 'booked';
  if (!isBooked && state.kind !== 'sent' && state.kind !== 'sentByHand') return null;

  const date = toLocalDate(stop.appointment.start, formatter.timeZone);
  const sendingDate = addDays(date, -1);
  const isListed = isBooked && sendingDate === formatter.today;
  const [description, tone] = describeState(state, sendingDate, formatter);
  return (
    <>
      <ListRow
        icon={MessageSquareText}
        title="Reminder"
        subtitle={<Text tone={tone}>{description}</Text>}
        hasChevron={isListed}
        hasDivider={false}
        onPress={isListed ? () => navigation.navigate('Reminders') : undefined}
      />
      {state.kind === 'timeChanged' && date >= formatter.today && (
        <View style={styles.action}>
          <TextByHandButton reminder={{ ...stop, state }} />
        </View>
      )}
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ action: { paddingBottom: spacing.md } });
