import { createStore } from 'zustand';

import type { MemberStorage } from '@/services/memberStorage';

// Under cache/, so that ending the session wipes it.
const STORAGE_NAME = 'cache/notifications.v1';

/** What this phone remembers about the signed-in member's notifications across restarts. */
interface NotificationState {
  /** Null until the push gateway has accepted a token. */
  deviceToken: string | null;
  /** The newest notification that this phone has received. Null until the first fetch. */
  lastReceivedId: number | null;
  /** By reminder key, when this phone shows or showed the reminder, in epoch milliseconds. */
  reminderTimes: Record<string, number>;
  isPromptDismissed: boolean;
}

export const notificationState = createStore<NotificationState>(() => ({
  deviceToken: null,
  lastReceivedId: null,
  reminderTimes: {},
  isPromptDismissed: false,
}));

let activeStorage: MemberStorage | null = null;

export async function loadNotificationState(storage: MemberStorage): Promise<void> {
  const [storedState] = await storage.readValues<NotificationState>(STORAGE_NAME);
  notificationState.setState(storedState ?? notificationState.getInitialState());
  activeStorage = storage;
}

/** Never rejects: if the write fails, the changes still apply until the app restarts. */
export async function updateNotificationState(changes: Partial<NotificationState>): Promise<void> {
  notificationState.setState(changes);
  await activeStorage
    ?.writeValue(STORAGE_NAME, notificationState.getState())
    .catch((error: unknown) => console.warn('Saving the notification state failed.', error));
}
