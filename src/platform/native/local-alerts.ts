import notifee, { AuthorizationStatus, EventType, TriggerType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalAlert, LocalAlerts } from '@/platform/local-alerts';

const CHANNEL = { id: 'unsent-reminders', name: 'Unsent reminders' };

function isAuthorized({ authorizationStatus }: { authorizationStatus: AuthorizationStatus }): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function scheduleAlert({ firesAt, title, body }: LocalAlert): Promise<void> {
  const timestamp = Date.parse(firesAt);
  // Notifee throws for a time that has passed, which can happen between planning and scheduling.
  if (timestamp <= Date.now()) return;
  await notifee.createTriggerNotification(
    {
      id: firesAt,
      title,
      body,
      // On Android a press opens the app only when `pressAction` is set.
      android: { channelId: CHANNEL.id, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    },
    { type: TriggerType.TIMESTAMP, timestamp },
  );
}

/** Call it from the entry point: Notifee requires its background handler to be registered outside React. */
export function createLocalAlerts(): LocalAlerts {
  const listeners = new Set<() => void>();
  let hasUndeliveredPress = false;
  let hasReadInitialNotification = false;

  function reportPress(): void {
    hasUndeliveredPress = listeners.size === 0;
    listeners.forEach((listener) => listener());
  }

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress();
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    async replaceScheduled(alerts) {
      await notifee.cancelTriggerNotifications();
      await notifee.createChannel(CHANNEL);
      for (const alert of alerts) await scheduleAlert(alert);
    },
    subscribeToPress(listener) {
      listeners.add(listener);
      if (hasUndeliveredPress) reportPress();
      // iOS reports the press that launched the app as an event. Android keeps it with the activity.
      if (Platform.OS === 'android' && !hasReadInitialNotification) {
        hasReadInitialNotification = true;
        void notifee.getInitialNotification().then((notification) => notification && reportPress());
      }
      return () => void listeners.delete(listener);
    },
  };
}
