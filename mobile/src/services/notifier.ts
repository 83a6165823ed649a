import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationRead } from '@/api/generated/api.schemas';

export type NotificationType = NotificationRead['type'];

/** An Android channel, and an iOS thread. */
export type NotificationChannel = NotificationType | 'backlog';

export interface NotificationPermission {
  /** `requestable` means that the system dialog can be shown. `denied` needs the Settings app. */
  status: 'granted' | 'requestable' | 'denied';
  /** Without this, Android 12 and later may delay a scheduled notification. */
  allowsExactAlarms: boolean;
}

/** What a tap opens, and the stored notification that it marks as read. */
export type NotificationTarget = { href: string; notificationId?: number };

export interface SystemNotification {
  /** Showing or scheduling an identifier again replaces the earlier notification. */
  identifier: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** The system's display of notifications. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  requestExactAlarms(): Promise<void>;
  setChannelNames(names: Record<NotificationChannel, string>): Promise<void>;
  showNotification(notification: SystemNotification): Promise<void>;
  scheduleNotification(notification: SystemNotification, epochMs: number): Promise<void>;
  cancelScheduledNotification(identifier: string): Promise<void>;
  /** Remove every shown and every scheduled notification. */
  removeAllNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. Returns an unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}

// Without a handler, a notification is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function getPermissionStatus(): Promise<NotificationPermission['status']> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) {
    return 'granted';
  }
  // Android 13 reports DENIED before the first request too. It sets `granted` with DENIED if
  // notifications are turned off in Settings, which no dialog can change.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

async function submitNotification(
  { identifier, channel, title, body, target }: SystemNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const content = { title, body, data: target, sound: true, threadIdentifier: channel };
  await Notifications.scheduleNotificationAsync({ identifier, content, trigger });
}

/** Uses local notifications only. It never requests a push token, so no vendor is contacted. */
export const deviceNotifier: Notifier = {
  async getPermission() {
    return {
      status: await getPermissionStatus(),
      allowsExactAlarms: (await Notifications.getExactAlarmPermissionsAsync()).granted,
    };
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  async requestExactAlarms() {
    await Notifications.requestExactAlarmPermissionsAsync();
  },

  async setChannelNames(names) {
    if (Platform.OS !== 'android') {
      return;
    }
    const { DEFAULT, HIGH } = Notifications.AndroidImportance;
    for (const [channel, name] of Object.entries(names)) {
      const importance = channel === 'reminders' ? HIGH : DEFAULT;
      await Notifications.setNotificationChannelAsync(channel, { name, importance });
    }
  },

  showNotification: (notification) =>
    submitNotification(notification, { channelId: notification.channel }),

  scheduleNotification: (notification, epochMs) =>
    submitNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: epochMs,
      channelId: notification.channel,
    }),

  cancelScheduledNotification: Notifications.cancelScheduledNotificationAsync,

  async removeAllNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    Notifications.clearLastNotificationResponse();
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (response) {
        // Otherwise the next subscriber would receive this tap again.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data as NotificationTarget);
      }
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
