import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toInstant } from '@/domain/dates';
import { planEveningAlerts, type EveningAlert } from '@/domain/reminders/evening-alerts';
import type { LocalAlert, LocalAlerts } from '@/platform/local-alerts';
import { useAccount, useLocalDay, usePlan, useSettings } from '@/queries/account-context';
import { useDevice } from '@/queries/device-context';
import { reminderQueries } from '@/queries/reminders';
import { useStoreQuery } from '@/queries/store-query';
import { formatCount } from '@/shared/format';
import { findDeviceValue, saveDeviceValue } from '@/storage/device-values';
import type { Store } from '@/storage/store';

const PERMISSION_REQUESTED_KEY = 'alertPermissionRequested';

function toLocalAlert({ firesAt, unsentCount }: EveningAlert): LocalAlert {
  return {
    firesAt,
    title: `${formatCount(unsentCount, 'reminder')} still to send`,
    body: "Let tomorrow's clients know when to expect you.",
  };
}

async function requestPermissionOnce(store: Store, localAlerts: LocalAlerts): Promise<void> {
  if (await store.read((db) => findDeviceValue(db, PERMISSION_REQUESTED_KEY))) return;
  await store.write((transaction) => saveDeviceValue(transaction, PERMISSION_REQUESTED_KEY, true));
  await localAlerts.requestPermission();
}

/** Keeps the phone's scheduled alerts in step with the unsent reminders, and opens Reminders when one is pressed. */
export function EveningAlerts(): null {
  const { clock, localAlerts } = useDevice();
  const { store } = useAccount();
  const navigation = useNavigation();
  const { timeZone, eveningAlertTime, autoReminderTime } = useSettings();
  const isLapsed = usePlan() === 'lapsed';
  const { data: reminders } = useStoreQuery(reminderQueries.upcoming(useLocalDay()));
  const { mutate: scheduleAlerts } = useMutation({
    // A scope runs mutations in order, so that an older plan never overwrites a newer one.
    scope: { id: 'eveningAlerts' },
    async mutationFn(alerts: EveningAlert[]) {
      if (alerts.length > 0) await requestPermissionOnce(store, localAlerts);
      await localAlerts.replaceScheduled(alerts.map(toLocalAlert));
    },
  });

  useEffect(() => {
    if (!reminders) return;
    const settings = { timeZone, eveningAlertTime, autoReminderTime };
    scheduleAlerts(isLapsed ? [] : planEveningAlerts(reminders, settings, toInstant(clock.now())));
  }, [reminders, timeZone, eveningAlertTime, autoReminderTime, isLapsed, clock, scheduleAlerts]);

  useEffect(() => localAlerts.subscribeToPress(() => navigation.navigate('Reminders')), [localAlerts, navigation]);

  return null;
}
