import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '../../domain/planReminders';
import type { PlanTarget } from '../../domain/plans';
import type { Reminders } from './reminders';

const CHANNEL_ID = 'session-reminders';

// Without a handler, a reminder that is due while the app is open is not shown.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows its permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Session reminders',
    importance: AndroidImportance.HIGH,
  });
}

/** Replaces the pending notification with the same id, if there is one. */
async function scheduleReminder({ id, at, title, body, target }: Reminder): Promise<void> {
  const date = new Date(at);
  if (date <= new Date()) return;
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: 'default', data: { ...target } },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

function getTarget({ notification }: NotificationResponse): PlanTarget | null {
  const { sessionId, programId } = notification.request.content.data ?? {};
  if (typeof sessionId !== 'string') return null;
  return { sessionId, programId: typeof programId === 'string' ? programId : undefined };
}

export const expoReminders: Reminders = {
  hasPermission: async () => (await getPermissionsAsync()).granted,

  async requestPermission() {
    await createAndroidChannel();
    return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
  },

  async replaceAll(reminders) {
    const reminderIds = new Set(reminders.map(({ id }) => id));
    for (const { identifier } of await getAllScheduledNotificationsAsync()) {
      if (!reminderIds.has(identifier)) await cancelScheduledNotificationAsync(identifier);
    }
    if (reminders.length > 0) await createAndroidChannel();
    // Listed reminders are scheduled again too: a force stop on Android drops their alarms.
    for (const reminder of reminders) await scheduleReminder(reminder);
  },

  async cancelAll() {
    await cancelAllScheduledNotificationsAsync();
    await dismissAllNotificationsAsync();
    clearLastNotificationResponse();
  },

  addOpenListener(listener) {
    function handleResponse(response: NotificationResponse | null) {
      const target = response && getTarget(response);
      if (!target) return;
      clearLastNotificationResponse();
      listener(target);
    }
    handleResponse(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
