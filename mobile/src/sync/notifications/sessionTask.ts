import { focusManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { NotificationRead } from '@/api/generated/api.schemas';
import { i18n } from '@/i18n';
import type { MemberStorage } from '@/services/memberStorage';
import { getServices } from '@/services/registry';
import { refreshNotificationPermission } from '@/stores/notificationPermission';
import { useSettingsStore } from '@/stores/settings';

import { invalidateRoot } from '../invalidation';
import { startSerialWorker } from '../serialWorker';
import { displayNotifications } from './display';
import { startLocalReminders } from './localReminders';
import { runNotifierTask } from './notifierQueue';
import { loadNotificationState, notificationState, updateNotificationState } from './state';

/** Register one token per session, retrying until it succeeds. With no vendor, it is a random id. */
function startTokenRegistration(): () => void {
  return startSerialWorker({
    subscribe: notificationState.subscribe,
    findNextItem: () => (notificationState.getState().deviceToken ? undefined : randomUUID()),
    async processItem(deviceToken, signal) {
      await getServices().pushGateway.register(deviceToken);
      if (!signal.aborted) {
        await updateNotificationState({ deviceToken });
      }
    },
  });
}

function translateChannelNames(): void {
  void runNotifierTask((notifier) =>
    notifier.setChannelNames(i18n.t('notifications.channels', { returnObjects: true })),
  );
}

function checkPermission(): void {
  void runNotifierTask(refreshNotificationPermission);
}

function handleReceivedNotifications(notifications: NotificationRead[]): Promise<void> {
  void invalidateRoot('notifications');
  return runNotifierTask((notifier) => displayNotifications(notifier, notifications));
}

/** Show the member's notifications. The returned function stops that and clears them all. */
export async function startNotifications(storage: MemberStorage): Promise<() => Promise<void>> {
  await loadNotificationState(storage);
  translateChannelNames();
  checkPermission();
  const stopFunctions = [
    useSettingsStore.subscribe(translateChannelNames),
    // The permission can change in the Settings app.
    focusManager.subscribe((isFocused) => isFocused && checkPermission()),
    getServices().pushGateway.onReceive(handleReceivedNotifications),
    startTokenRegistration(),
    startLocalReminders(),
  ];
  return () => {
    stopFunctions.forEach((stop) => stop());
    return runNotifierTask((notifier) => notifier.removeAllNotifications());
  };
}
