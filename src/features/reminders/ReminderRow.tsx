import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Reminder, ReminderState } from '@/domain/reminders/reminders';
import { useSettings } from '@/queries/account-context';
import { useFormatter, type Formatter } from '@/shared/format';
import { createThemedStyles, spacing, useIsLargeText } from '@/shared/theme';
import { Avatar, Badge, Button, ListRow, Text, type ButtonProps, type TextTone } from '@/shared/ui';
import { MessageBubble } from './MessageBubble';
import { composeMessage, describeFailure } from './reminder-text';
import { TextByHandButton } from './TextByHandButton';

/** Aligns the message with the client's name, past the avatar. */
const MESSAGE_INDENT = 56;

const PROBLEMS: Partial<Record<ReminderState['kind'], { label: string; tone: TextTone }>> = {
  failed: { label: 'Not sent', tone: 'danger' },
  timeChanged: { label: 'Time changed', tone: 'warning' },
  noValidNumber: { label: 'No valid number', tone: 'warning' },
  noHorses: { label: 'No horses', tone: 'warning' },
};

interface ReminderRowProps {
  reminder: Reminder;
  /** True while this device's request for the reminder has no response. */
  isInFlight: boolean;
  onSend(): void;
}

function renderBadge(state: ReminderState, formatter: Formatter): ReactNode {
  if (state.kind === 'sending') return <Badge label="Sending" icon={Clock} />;
  if (state.kind === 'sentByHand') return <Badge label="Sent by you" tone="accent" icon={Check} />;
  if (state.kind !== 'sent') return null;
  return <Badge label={`Sent ${formatter.formatTime(state.sentAt)}`} tone="accent" icon={Check} />;
}

export function ReminderRow({ reminder, isInFlight, onSend }: ReminderRowProps): ReactElement {
  const { appointment, client, horses, state } = reminder;
  const styles = useStyles();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { reminderTemplate } = useSettings();

  const editClient = () => navigation.navigate('ClientForm', { clientId: client.id });
  const editAppointment = () => navigation.navigate('AppointmentForm', { appointmentId: appointment.id });
  const numberAction = client.phone === null ? 'Add' : 'Fix';
  const buttons: Partial<Record<ReminderState['kind'], ButtonProps>> = {
    ready: { label: 'Send', 'aria-label': `Send to ${client.name}`, variant: 'secondary', onPress: onSend },
    failed: { label: 'Retry', 'aria-label': `Retry ${client.name}`, variant: 'secondary', onPress: onSend },
    noValidNumber: {
      label: numberAction,
      'aria-label': `${numberAction} number for ${client.name}`,
      onPress: editClient,
    },
    noHorses: { label: 'Add', 'aria-label': `Add horses for ${client.name}`, onPress: editAppointment },
    optedOut: { label: 'Change', 'aria-label': `Change reminders for ${client.name}`, onPress: editClient },
  };
  const button = buttons[state.kind];
  const problem = PROBLEMS[state.kind];
  const canTextByHand = state.kind === 'failed' || state.kind === 'timeChanged';
  const isUnconfirmed = state.kind === 'sending' && !isInFlight;
  const hasMessage = canTextByHand || state.kind === 'ready' || state.kind === 'sending';

  return (
    <View role="group" aria-label={`Reminder for ${client.name}`} style={styles.row}>
      <ListRow
        title={client.name}
        subtitle={
          <>
            {`${formatter.formatTime(appointment.start)} · `}
            {problem ? <Text tone={problem.tone}>{problem.label}</Text> : horses.map(({ name }) => name).join(', ')}
          </>
        }
        leading={<Avatar name={client.name} clientId={client.id} />}
        trailing={renderBadge(state, formatter)}
        action={button && <Button variant="text" isCompact {...button} />}
        hasDivider={false}
        onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
      />
      {hasMessage && (
        <View style={[styles.details, !isLargeText && styles.indented]}>
          {state.kind === 'failed' && (
            <Text variant="secondary" tone="danger">
              {describeFailure(state.failureCode)}
            </Text>
          )}
          {state.kind === 'timeChanged' && (
            <Text variant="secondary" tone="warning">
              {`Their reminder said ${formatter.formatTime(state.statedStart)}.`}
            </Text>
          )}
          {isUnconfirmed && (
            <Text variant="secondary" tone="secondary">
              The texting service hasn't confirmed this yet. It won't go twice.
            </Text>
          )}
          <MessageBubble message={composeMessage(reminderTemplate, reminder, formatter)} />
          {isUnconfirmed && (
            <Button
              label="Check again"
              aria-label={`Check again, ${client.name}`}
              variant="secondary"
              isCompact
              onPress={onSend}
            />
          )}
          {canTextByHand && <TextByHandButton reminder={reminder} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colours.divider },
  details: { gap: spacing.sm, paddingBottom: spacing.md },
  indented: { paddingLeft: MESSAGE_INDENT },
}));
