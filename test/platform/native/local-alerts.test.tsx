import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createLocalAlerts } from '@/platform/native/local-alerts';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('schedules future alerts and drops one whose time has passed', async () => {
  const alerts = ['2020-01-01T18:00:00.000Z', '2099-01-01T18:00:00.000Z'].map((firesAt) => ({
    firesAt,
    title: 'Title',
    body: 'Body',
  }));

  await createLocalAlerts().replaceScheduled(alerts);

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
  expect(jest.mocked(notifee.createTriggerNotification).mock.calls.map(([, trigger]) => trigger)).toEqual([
    { type: 0, timestamp: 4070973600000 },
  ]);
});

test('keeps a press that arrives before the app subscribes, for one subscriber', async () => {
  const localAlerts = createLocalAlerts();
  const [[handleEvent]] = jest.mocked(notifee.onBackgroundEvent).mock.calls;
  await handleEvent({ type: EventType.PRESS, detail: {} });
  const listener = jest.fn();

  localAlerts.subscribeToPress(listener)();
  localAlerts.subscribeToPress(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('ignores a dismissal', () => {
  const listener = jest.fn();
  createLocalAlerts().subscribeToPress(listener);
  const [[handleEvent]] = jest.mocked(notifee.onForegroundEvent).mock.calls;

  handleEvent({ type: EventType.DISMISSED, detail: {} });

  expect(listener).not.toHaveBeenCalled();
});

test('reports the notification that launched the app on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValueOnce({ notification: {}, pressAction: { id: 'default' } });
  const listener = jest.fn();

  createLocalAlerts().subscribeToPress(listener);
  await Promise.resolve();

  expect(listener).toHaveBeenCalledTimes(1);
});
