import { useMutation, useMutationState, type UseMutationOptions } from '@tanstack/react-query';
import type { Schemas } from '@/api/client';
import { addDays } from '@/domain/dates';
import { EVENING_ALERT_DAY_COUNT } from '@/domain/reminders/evening-alerts';
import type { Reminder } from '@/domain/reminders/reminders';
import type { LocalDay } from '@/domain/time-zones';
import { listReminders, listSyncedAppointmentIds, listTomorrowsReminders } from '@/storage/appointments/reminders';
import type { Account } from '@/sync/account';
import { useAccount } from './account-context';
import type { StoreQuery } from './store-query';

export type ReminderResult = Schemas['ReminderResult'];

const SEND_MUTATION_KEY = ['reminders', 'send'];
const MAX_APPOINTMENTS_PER_REQUEST = 100;

export const reminderQueries = {
  tomorrow: (day: LocalDay): StoreQuery<Reminder[]> => ({
    key: ['reminders', 'tomorrow', day],
    read: (db) => listTomorrowsReminders(db, day),
  }),
  upcoming: ({ today, timeZone }: LocalDay): StoreQuery<Reminder[]> => ({
    key: ['reminders', 'upcoming', today, timeZone],
    read: (db) =>
      listReminders(db, { firstDate: addDays(today, 1), lastDate: addDays(today, EVENING_ALERT_DAY_COUNT) }, timeZone),
  }),
};

/** Pushes the queue first, because the server decides from its own records who gets a text. */
export async function sendReminders(
  { store, api, sync }: Pick<Account, 'store' | 'api' | 'sync'>,
  requestedIds: string[],
): Promise<ReminderResult[]> {
  await sync.syncNow();
  const syncedIds = await store.read((db) => listSyncedAppointmentIds(db, requestedIds));
  const body = { appointmentIds: syncedIds.slice(0, MAX_APPOINTMENTS_PER_REQUEST) };
  const { results } = await api.request((client) => client.POST('/reminders/send', { body }));
  // The statuses arrive by a pull. The texts have gone even if it fails, and the engine retries it.
  await sync.syncNow().catch(() => undefined);
  return results;
}

interface ReminderSender {
  send(appointmentIds: string[]): void;
  /** Appointments in any request that this device has in flight. */
  sendingIds: ReadonlySet<string>;
}

export function useReminderSender(
  callbacks: Pick<UseMutationOptions<ReminderResult[], Error, string[]>, 'onSuccess' | 'onError'>,
): ReminderSender {
  const account = useAccount();
  const { mutate } = useMutation({
    mutationKey: SEND_MUTATION_KEY,
    mutationFn: (appointmentIds: string[]) => sendReminders(account, appointmentIds),
    ...callbacks,
  });
  const pendingRequests = useMutationState({
    filters: { mutationKey: SEND_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as string[],
  });
  return { send: mutate, sendingIds: new Set(pendingRequests.flat()) };
}
