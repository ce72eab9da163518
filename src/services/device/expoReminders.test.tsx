// The .tsx extension runs this file under both the iOS and the Android preset.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoReminders } from './expoReminders';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const [foregroundHandler] = library.setNotificationHandler.mock.lastCall;
const removeSubscription = jest.fn();

const REMINDER = {
  id: 'plan',
  at: '2099-01-14T07:45:00.000Z',
  title: 'Core pilates',
  body: 'Your 10 min session is planned for 08:00.',
  target: { sessionId: 'abc', programId: 'xyz' },
};

const buildResponse = (data: object) => ({ notification: { request: { content: { data } } } });

beforeEach(() => {
  jest.resetAllMocks();
  library.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  library.getLastNotificationResponse.mockReturnValue(null);
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeSubscription });
});

test('Android has its channel before the permission prompt, and iOS has none', async () => {
  const steps: string[] = [];
  library.setNotificationChannelAsync.mockImplementation(async (id) => steps.push(id));
  library.requestPermissionsAsync.mockImplementation(async () => {
    steps.push('prompt');
    return { granted: true };
  });
  await expoReminders.requestPermission();
  expect(steps).toEqual(
    Platform.select({ ios: ['prompt'], android: ['session-reminders', 'prompt'] }),
  );
});

test('checking the permission shows no prompt', async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await expoReminders.hasPermission()).toBe(false);
  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("a reminder is scheduled with a date trigger under its plan's id", async () => {
  await expoReminders.replaceAll([REMINDER]);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'plan',
    content: {
      title: 'Core pilates',
      body: 'Your 10 min session is planned for 08:00.',
      sound: 'default',
      data: { sessionId: 'abc', programId: 'xyz' },
    },
    trigger: { type: 'date', date: new Date(REMINDER.at), channelId: 'session-reminders' },
  });
});

test('a reminder whose time has passed is skipped', async () => {
  await expoReminders.replaceAll([{ ...REMINDER, at: '2020-01-14T07:45:00.000Z' }]);
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('only notifications that are no longer listed are cancelled', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'plan' },
    { identifier: 'deleted-plan' },
  ]);
  await expoReminders.replaceAll([REMINDER]);
  expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['deleted-plan']]);
});

test('cancelling all also dismisses delivered notifications', async () => {
  await expoReminders.cancelAll();
  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('a reminder is shown while the app is open', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('the tap that launched the app is reported once', () => {
  library.getLastNotificationResponse.mockReturnValue(buildResponse({ sessionId: 'abc' }));
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();
  expoReminders.addOpenListener(listener);
  expoReminders.addOpenListener(listener);
  expect(listener.mock.calls).toEqual([[{ sessionId: 'abc' }]]);
});

test.each([
  [REMINDER.target, [[REMINDER.target]]],
  [{}, []],
])('a tap on a notification with data %j reports %j', (data, expectedCalls) => {
  const listener = jest.fn();
  expoReminders.addOpenListener(listener);
  const [handleResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse(buildResponse(data));
  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('unsubscribing removes the native listener', () => {
  expoReminders.addOpenListener(jest.fn())();
  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
