import { QueryObserver } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import type { Notifier } from '@/services/notifier';
import {
  isPermissionGranted,
  useNotificationPermissionStore,
} from '@/stores/notificationPermission';
import { useSessionStore } from '@/stores/session';
import { useSettingsStore } from '@/stores/settings';
import { DAY_MS } from '@/utils/clinicTime';
import { type PlannedReminder, planReminders } from '@/utils/reminders';

import { filterByEntity } from '../mutation';
import { mutationQueue } from '../mutationQueue';
import { applyOverlay, excludeDeleting } from '../overlay';
import { buildLocalReminder } from './content';
import { runNotifierTask } from './notifierQueue';
import { preferencesQuery, upcomingAppointmentsQuery } from './queries';
import { notificationState, updateNotificationState } from './state';

// The server can send a reminder until its appointment ends: a day's offset plus a day's duration.
const SHOWN_RETENTION_MS = 2 * DAY_MS;

function listRequiredReminders(nowMs: number): PlannedReminder[] {
  const isEnabled = queryClient.getQueryData(preferencesQuery.queryKey)?.reminders ?? true;
  if (!isEnabled || !isPermissionGranted()) {
    return [];
  }
  const snapshot = queryClient.getQueryData(upcomingAppointmentsQuery.queryKey);
  const mutations = filterByEntity(mutationQueue.items, 'appointment').filter(
    ({ status }) => status !== 'rejected',
  );
  const appointments = applyOverlay(snapshot?.value ?? [], snapshot?.requestedAt ?? 0, mutations);
  // If this phone's clock is behind, it has shown the server's reminder before its own is due.
  const { reminderTimes } = notificationState.getState();
  return planReminders(excludeDeleting(appointments), nowMs).filter(
    ({ key, dueAt }) => (reminderTimes[key] ?? dueAt) > nowMs,
  );
}

/** Make reminders the system's only scheduled ones, and record them in reminderTimes. */
async function replaceScheduledReminders(
  notifier: Notifier,
  reminders: PlannedReminder[],
  nowMs: number,
): Promise<void> {
  const reminderTimes: Record<string, number> = {};
  for (const [key, dueAt] of Object.entries(notificationState.getState().reminderTimes)) {
    if (dueAt > nowMs && !reminders.some((reminder) => reminder.key === key)) {
      await notifier.cancelScheduledNotification(key);
    } else if (dueAt > nowMs - SHOWN_RETENTION_MS) {
      reminderTimes[key] = dueAt;
    }
  }
  try {
    for (const { key, dueAt, appointment } of reminders) {
      await notifier.scheduleNotification(buildLocalReminder(appointment), dueAt);
      reminderTimes[key] = dueAt;
    }
  } finally {
    // A reminder that could not be scheduled is not recorded, so the server's is shown instead.
    await updateNotificationState({ reminderTimes });
  }
}

/**
 * Keep the next reminders scheduled in the system, so that they appear while the app is closed or
 * offline. Returns a function that stops updating them.
 */
export function startLocalReminders(): () => void {
  // Not stored: Android drops an app's alarms on a force stop, so each launch schedules them again.
  let scheduledFingerprint = '';

  async function syncReminders(notifier: Notifier): Promise<void> {
    const nowMs = Date.now();
    const reminders = listRequiredReminders(nowMs);
    const fingerprint = JSON.stringify([
      useNotificationPermissionStore.getState().permission,
      reminders.map(({ appointment }) => buildLocalReminder(appointment)),
    ]);
    if (fingerprint !== scheduledFingerprint) {
      await replaceScheduledReminders(notifier, reminders, nowMs);
      scheduledFingerprint = fingerprint;
    }
  }

  function requestSync(): void {
    void runNotifierTask(syncReminders);
  }

  const notifyOnChangeProps: ['data'] = ['data'];
  const sources = [
    new QueryObserver(queryClient, { ...upcomingAppointmentsQuery, notifyOnChangeProps }),
    new QueryObserver(queryClient, { ...preferencesQuery, notifyOnChangeProps }),
    mutationQueue.store,
    useNotificationPermissionStore,
    useSessionStore,
    useSettingsStore,
  ];
  const unsubscribers = sources.map((source) => source.subscribe(requestSync));
  requestSync();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
