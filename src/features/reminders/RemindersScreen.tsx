import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConnectionError, hasErrorCode } from '@/api/errors';
import { addDays } from '@/domain/dates';
import { countReminders, type Reminder, type ReminderState } from '@/domain/reminders/reminders';
import { useLocalDay, useSettings } from '@/queries/account-context';
import { useIsOnline } from '@/queries/device-context';
import { reminderQueries, useReminderSender } from '@/queries/reminders';
import { useStoreQuery } from '@/queries/store-query';
import { useFormatter } from '@/shared/format';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useWriteGuard } from '@/shared/navigation/subscribe-prompt';
import { spacing } from '@/shared/theme';
import { Banner, Button, EmptyState, Header, QueryView, Screen, SectionHeader, Text, toaster } from '@/shared/ui';
import { describeCounts, describeResults } from './reminder-text';
import { ReminderRow } from './ReminderRow';

function reportSendError(error: Error): void {
  if (hasErrorCode(error, 'subscription_required')) return;
  const cause = error instanceof ConnectionError ? 'Needs connection.' : 'Something went wrong.';
  toaster.show({ message: `${cause} Trying again won't text anyone twice.` });
}

function listIds(reminders: Reminder[], kind: ReminderState['kind']): string[] {
  return reminders.filter(({ state }) => state.kind === kind).map(({ appointment }) => appointment.id);
}

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactElement {
  const day = useLocalDay();
  const tomorrow = addDays(day.today, 1);
  const query = useStoreQuery(reminderQueries.tomorrow(day));
  const { send, sendingIds } = useReminderSender({
    onSuccess: (results, requestedIds) => toaster.show({ message: describeResults(results, requestedIds.length) }),
    onError: reportSendError,
  });
  const sendIfEntitled = useWriteGuard()(send);

  const reminders = (query.data ?? []).map((reminder): Reminder => {
    const isUnsent = reminder.state.kind === 'ready' || reminder.state.kind === 'failed';
    return isUnsent && sendingIds.has(reminder.appointment.id) ? { ...reminder, state: { kind: 'sending' } } : reminder;
  });
  const readyIds = listIds(reminders, 'ready');
  const failedIds = listIds(reminders, 'failed');
  const isRetry = readyIds.length === 0 && failedIds.length > 1;
  const batchIds = isRetry ? failedIds : readyIds;

  return (
    <Screen
      header={
        <Header
          title="Reminders"
          action={{ label: 'Template', onPress: () => navigation.navigate('ReminderTemplate') }}
        />
      }
      footer={
        reminders.length > 0 && (
          <Button
            label={`${isRetry ? 'Retry' : 'Send'} all (${batchIds.length})`}
            icon={Send}
            isDisabled={batchIds.length === 0}
            onPress={() => sendIfEntitled(batchIds)}
          />
        )
      }
    >
      <QueryView query={query}>
        {() =>
          reminders.length > 0 ? (
            <ReminderList
              reminders={reminders}
              sendingIds={sendingIds}
              onSend={(appointmentId) => sendIfEntitled([appointmentId])}
            />
          ) : (
            <EmptyState
              icon={MessageSquareText}
              title="Nothing booked for tomorrow"
              message="Tomorrow's appointments appear here, each with a text ready to send."
              action={{
                label: 'Book an appointment',
                onPress: () => navigation.navigate('AppointmentForm', { date: tomorrow }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

interface ReminderListProps {
  reminders: Reminder[];
  sendingIds: ReadonlySet<string>;
  onSend(appointmentId: string): void;
}

function ReminderList({ reminders, sendingIds, onSend }: ReminderListProps): ReactElement {
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const { autoReminderTime } = useSettings();
  const counts = countReminders(reminders);

  function renderRow(reminder: Reminder): ReactElement {
    const { id } = reminder.appointment;
    return <ReminderRow key={id} reminder={reminder} isInFlight={sendingIds.has(id)} onSend={() => onSend(id)} />;
  }

  return (
    <>
      <View style={styles.summary}>
        <Text role="heading" variant="heading">
          {formatter.formatLongWeekdayDate(addDays(formatter.today, 1))}
        </Text>
        <Text variant="secondary" tone="secondary">
          {describeCounts(counts)}
        </Text>
        {autoReminderTime !== null && (
          <Text variant="secondary" tone="secondary">
            {`Sent automatically each day at ${formatter.formatTimeOfDay(autoReminderTime)}`}
          </Text>
        )}
      </View>
      {!isOnline && (
        <Banner
          icon={CloudOff}
          message="Needs connection. You can send these once you have signal."
          style={styles.banner}
        />
      )}
      {reminders.filter(({ state }) => state.kind !== 'optedOut').map(renderRow)}
      {counts.optedOutCount > 0 && <SectionHeader title="Opted out of texts" />}
      {reminders.filter(({ state }) => state.kind === 'optedOut').map(renderRow)}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.xs },
  banner: { marginVertical: spacing.sm },
});
