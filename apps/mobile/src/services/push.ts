import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n/i18n';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  sessionId: string;
  title: string;
  body: string;
  /** Null shows the reminder at once. */
  date: Date | null;
}

export interface Push {
  /** Asks for permission to show notifications. */
  register: () => Promise<PermissionStatus>;
  /** Calls `listener` when the user opens a reminder. Returns a function that unsubscribes. */
  onReceive: (listener: (sessionId: string) => void) => () => void;
  getPermissionStatus: () => Promise<PermissionStatus>;
  /** Replaces the session's pending reminder. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (sessionId: string) => Promise<void>;
  /** Removes pending and delivered reminders. */
  clearReminders: () => Promise<void>;
}

const CHANNEL_ID = 'live-reminders';

/** Android 13 and later shows the permission prompt only once a channel exists. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('live.reminder.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const devicePush: Push = {
  async register() {
    await createChannel();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  onReceive(listener) {
    // Without a handler, the system hides notifications while the app is open.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });

    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    // A tap that launched the app happened before any listener existed.
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

  async scheduleReminder({ sessionId, title, body, date }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: sessionId,
      content: { title, body },
      trigger: date
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID }
        : { channelId: CHANNEL_ID },
    });
  },

  cancelReminder: (sessionId) => Notifications.cancelScheduledNotificationAsync(sessionId),

  async clearReminders() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
