import type { Stop } from '@/domain/appointments/stops';
import { addDays } from '@/domain/dates';
import { renderReminder } from '@/domain/reminders/reminder-template';
import type { Reminder, ReminderCounts } from '@/domain/reminders/reminders';
import { toLocalDate } from '@/domain/time-zones';
import type { ReminderResult } from '@/queries/reminders';
import { formatCount, joinDetails, type Formatter } from '@/shared/format';

const FAILURE_REASONS: Record<string, string> = {
  gateway_not_configured: "Texting isn't set up on your Pritchel server, so nothing was sent.",
  gateway_unauthorized: "The texting service didn't accept your Pritchel server's sign-in.",
  gateway_unavailable: "The texting service is busy or can't be reached.",
  message_rejected: "The texting service turned it down. Check that it's a mobile number.",
  delivery_failed: "The mobile network couldn't deliver it.",
  expired: "It hadn't gone by midnight, so it was dropped.",
  interrupted: "Sending was interrupted. It's safe to try again.",
  daily_limit_reached: "You've reached the limit of 100 texts in 24 hours.",
  message_too_long: "It's too long to send. Shorten your template.",
};

export function describeFailure(failureCode: string | null): string {
  return FAILURE_REASONS[failureCode ?? ''] ?? "It couldn't be sent.";
}

export function renderStopReminder(template: string, stop: Stop, formatter: Formatter): string {
  return renderReminder(template, {
    clientName: stop.client.name,
    horseNames: stop.horses.map(({ name }) => name),
    time: formatter.formatTime(stop.appointment.start),
  });
}

function describeDay({ appointment }: Stop, { timeZone, today, formatLongWeekdayDate }: Formatter): string {
  const date = toLocalDate(appointment.start, timeZone);
  if (date === today) return 'today';
  return date === addDays(today, 1) ? 'tomorrow' : `on ${formatLongWeekdayDate(date)}`;
}

/** Returns the farrier's reminder or, when the client was told another time, a correction. */
export function composeMessage(template: string, reminder: Reminder, formatter: Formatter): string {
  const correction = `Hi {client}, a change of time: I will now be with you at {time} ${describeDay(reminder, formatter)}.`;
  return renderStopReminder(reminder.state.kind === 'timeChanged' ? correction : template, reminder, formatter);
}

/** Returns "2 to send · 1 sent · 2 need a look". */
export function describeCounts({ readyCount, sendingCount, sentCount, attentionCount }: ReminderCounts): string {
  const description = joinDetails([
    readyCount > 0 && `${readyCount} to send`,
    sendingCount > 0 && `${sendingCount} sending`,
    sentCount > 0 && `${sentCount} sent`,
    attentionCount > 0 && `${attentionCount} ${attentionCount === 1 ? 'needs' : 'need'} a look`,
  ]);
  return description || 'None to send';
}

export function describeResults(results: readonly ReminderResult[], requestedCount: number): string {
  const countStatus = (status: ReminderResult['status']) => results.filter((result) => result.status === status).length;
  const sentCount = countStatus('sent');
  const queuedCount = countStatus('queued');
  const failedCount = countStatus('failed');
  const skippedCount = requestedCount - sentCount - queuedCount - failedCount;
  return joinDetails([
    sentCount > 0 && `${formatCount(sentCount, 'reminder')} sent`,
    queuedCount > 0 && `${queuedCount} still sending`,
    failedCount > 0 && `${failedCount} not sent`,
    skippedCount > 0 && `${skippedCount} left out, as the booking has changed`,
  ]);
}
