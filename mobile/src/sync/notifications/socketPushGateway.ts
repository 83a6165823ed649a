import { focusManager } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { listNotifications, registerDeviceToken } from '@/api/generated/api';
import type { NotificationRead } from '@/api/generated/api.schemas';
import { fetchAllPages } from '@/api/pagination';
import type { PushGateway, PushHandler } from '@/services/pushGateway';

import { subscribeToSocketEvent } from '../liveEvents';
import { notificationState, updateNotificationState } from './state';

interface Subscription {
  handler: PushHandler;
  lastDelivery: Promise<void>;
  /** Whether lastDelivery has yet to start. */
  isDeliveryQueued: boolean;
}

let activeSubscription: Subscription | null = null;

/** Return the unread notifications after afterId, oldest first, and the next afterId. */
async function fetchNotificationsAfter(
  afterId: number | null,
): Promise<{ notifications: NotificationRead[]; lastId: number }> {
  if (afterId === null) {
    // What was sent before this phone signed in is not replayed.
    const { items } = await listNotifications({ limit: 1 });
    return { notifications: [], lastId: items[0]?.id ?? 0 };
  }
  const newestFirst = await fetchAllPages((page) =>
    listNotifications({ ...page, after_id: afterId, unread: true }),
  );
  return { notifications: [...newestFirst].reverse(), lastId: newestFirst[0]?.id ?? afterId };
}

async function deliverNotifications(subscription: Subscription): Promise<void> {
  subscription.isDeliveryQueued = false;
  const { lastReceivedId } = notificationState.getState();
  const { notifications, lastId } = await fetchNotificationsAfter(lastReceivedId);
  // The member may have signed out during each await.
  if (subscription === activeSubscription && notifications.length > 0) {
    await subscription.handler(notifications);
  }
  if (subscription === activeSubscription && lastId !== lastReceivedId) {
    await updateNotificationState({ lastReceivedId: lastId });
  }
}

/** Fetch and deliver what this phone has not received. Deliveries run one at a time. */
export async function receiveNewNotifications(): Promise<void> {
  const subscription = activeSubscription;
  if (subscription && !subscription.isDeliveryQueued) {
    subscription.isDeliveryQueued = true;
    subscription.lastDelivery = subscription.lastDelivery
      .then(() => deliverNotifications(subscription))
      // lastReceivedId has not moved, so the next event, reconnect or foreground repeats the fetch.
      .catch(() => undefined);
  }
  await subscription?.lastDelivery;
}

/** The socket only announces a notification. One fetch path serves both live and missed ones. */
export const socketPushGateway: PushGateway = {
  register: (token) => registerDeviceToken({ token, platform: Platform.OS }),

  onReceive(handler) {
    activeSubscription = { handler, lastDelivery: Promise.resolve(), isDeliveryQueued: false };
    const unsubscribers = [
      subscribeToSocketEvent('notification.created', receiveNewNotifications),
      subscribeToSocketEvent('connect', receiveNewNotifications),
      focusManager.subscribe((isFocused) => isFocused && receiveNewNotifications()),
    ];
    void receiveNewNotifications();
    return () => {
      activeSubscription = null;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  },
};
