import type { NotificationRead, ReminderNotification } from '@/api/generated/api.schemas';
import type { Notifier } from '@/services/notifier';
import { isPermissionGranted } from '@/stores/notificationPermission';
import { toEpochMs } from '@/utils/clinicTime';
import { buildReminderKey } from '@/utils/reminders';

import { buildBacklogSummary, buildSystemNotification } from './content';
import { notificationState, updateNotificationState } from './state';

const MIN_BACKLOG_SIZE = 3;

/** Record that the server's reminder is shown. Returns false if it is a duplicate or too late. */
async function claimReminder({ entity_id, parameters }: ReminderNotification): Promise<boolean> {
  const key = buildReminderKey(entity_id, parameters);
  const { reminderTimes } = notificationState.getState();
  if (key in reminderTimes || toEpochMs(parameters.ends_at) <= Date.now()) {
    return false;
  }
  await updateNotificationState({ reminderTimes: { ...reminderTimes, [key]: Date.now() } });
  return true;
}

/** Show what the push gateway received: each notification, or one summary of a backlog. */
export async function displayNotifications(
  notifier: Notifier,
  receivedNotifications: NotificationRead[],
): Promise<void> {
  if (!isPermissionGranted()) {
    return;
  }
  const notifications: NotificationRead[] = [];
  for (const notification of receivedNotifications) {
    if (notification.type !== 'reminders' || (await claimReminder(notification))) {
      notifications.push(notification);
    }
  }
  const systemNotifications =
    notifications.length >= MIN_BACKLOG_SIZE
      ? [buildBacklogSummary(notifications)]
      : notifications.map(buildSystemNotification);
  for (const systemNotification of systemNotifications) {
    await notifier.showNotification(systemNotification);
  }
}
