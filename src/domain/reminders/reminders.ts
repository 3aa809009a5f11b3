import type { Stop } from '@/domain/appointments/stops';
import { isPossiblePhone } from '@/domain/clients/phone';
import type { Instant } from '@/domain/dates';
import { toLocalDate } from '@/domain/time-zones';

export type ReminderState =
  | { kind: 'ready' | 'sending' | 'sentByHand' | 'optedOut' | 'noHorses' | 'noValidNumber' }
  | { kind: 'sent'; sentAt: Instant }
  | { kind: 'failed'; failureCode: string | null }
  /** The client's last text stated `statedStart`, which is no longer the appointment's start. */
  | { kind: 'timeChanged'; statedStart: Instant };

export interface Reminder extends Stop {
  state: ReminderState;
}

export interface ReminderCounts {
  readyCount: number;
  sendingCount: number;
  sentCount: number;
  /** Reminders that failed, state an old time, or lack a number or a horse. */
  attentionCount: number;
  optedOutCount: number;
}

const COUNT_NAME_BY_KIND: Record<ReminderState['kind'], keyof ReminderCounts> = {
  ready: 'readyCount',
  sending: 'sendingCount',
  sent: 'sentCount',
  sentByHand: 'sentCount',
  failed: 'attentionCount',
  timeChanged: 'attentionCount',
  noValidNumber: 'attentionCount',
  noHorses: 'attentionCount',
  optedOut: 'optedOutCount',
};

/** A text about another day does not count, so an appointment that moved to a new day is eligible again. */
export function getReminderState({ appointment, client, horses }: Stop, timeZone: string): ReminderState {
  const { start, remindedByHandFor, reminderFor, reminderSentAt } = appointment;
  const isOnAppointmentDate = (instant: Instant | null): instant is Instant =>
    instant !== null && toLocalDate(instant, timeZone) === toLocalDate(start, timeZone);

  if (isOnAppointmentDate(remindedByHandFor)) {
    return remindedByHandFor === start
      ? { kind: 'sentByHand' }
      : { kind: 'timeChanged', statedStart: remindedByHandFor };
  }
  const serverStatus = isOnAppointmentDate(reminderFor) ? appointment.reminderStatus : 'none';
  if (serverStatus === 'sent' && reminderFor !== null && reminderSentAt !== null) {
    return reminderFor === start
      ? { kind: 'sent', sentAt: reminderSentAt }
      : { kind: 'timeChanged', statedStart: reminderFor };
  }
  if (serverStatus === 'queued') return { kind: 'sending' };
  if (!client.remindersOptIn) return { kind: 'optedOut' };
  if (horses.length === 0) return { kind: 'noHorses' };
  if (!isPossiblePhone(client.phone)) return { kind: 'noValidNumber' };
  if (serverStatus === 'failed') return { kind: 'failed', failureCode: appointment.reminderFailureCode };
  return { kind: 'ready' };
}

export function countReminders(reminders: readonly Reminder[]): ReminderCounts {
  const counts = { readyCount: 0, sendingCount: 0, sentCount: 0, attentionCount: 0, optedOutCount: 0 };
  for (const { state } of reminders) counts[COUNT_NAME_BY_KIND[state.kind]] += 1;
  return counts;
}
