import { groupBy } from '@/domain/collections';
import { addDays, type Instant } from '@/domain/dates';
import type { SettingsFields } from '@/domain/records';
import { fromWallClock, toLocalDate } from '@/domain/time-zones';
import type { Reminder } from './reminders';

/** Alerts are scheduled this far ahead, because the app may not be opened on the day. */
export const EVENING_ALERT_DAY_COUNT = 7;

export interface EveningAlert {
  firesAt: Instant;
  unsentCount: number;
}

type AlertSettings = Pick<SettingsFields, 'timeZone' | 'eveningAlertTime' | 'autoReminderTime'>;

/** Returns one future alert for each evening before a day with reminders that are left for the farrier to send. */
export function planEveningAlerts(reminders: Reminder[], settings: AlertSettings, now: Instant): EveningAlert[] {
  const { timeZone, eveningAlertTime, autoReminderTime } = settings;
  if (eveningAlertTime === null) return [];

  const remindersByDate = groupBy(reminders, ({ appointment }) => toLocalDate(appointment.start, timeZone));
  return [...remindersByDate].flatMap(([appointmentDate, dayReminders]) => {
    const date = addDays(appointmentDate, -1);
    const firesAt = fromWallClock({ date, time: eveningAlertTime }, timeZone);
    // A closed app cannot learn that the server has sent them, so it must not alert about those.
    const isAutoSendPending =
      autoReminderTime !== null && now < fromWallClock({ date, time: autoReminderTime }, timeZone);
    const unsentCount = dayReminders.filter(
      ({ state: { kind } }) => kind === 'failed' || kind === 'timeChanged' || (kind === 'ready' && !isAutoSendPending),
    ).length;
    return firesAt > now && unsentCount > 0 ? [{ firesAt, unsentCount }] : [];
  });
}
