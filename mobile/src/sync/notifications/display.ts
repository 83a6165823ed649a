import type { NotificationRead, ReminderNotification } from '@/api/generated/api.schemas';
import type { Notifier } from '@/services/notifier';
import { isPermissionGranted } from '@/stores/notificationPermission';
import { toEpochMs } from '@/utils/clinicTime';
import { pickFields } from '@/utils/objects';
import { buildReminderKey } from '@/utils/reminders';

import { filterByEntity } from '../mutation';
import { mutationQueue } from '../mutationQueue';
import { isContainedIn } from '../overlay';
import { buildBacklogSummary, buildSystemNotification } from './content';
import { notificationState, updateNotificationState } from './state';

const MIN_BACKLOG_SIZE = 3;

/** Whether this phone moved, closed or deleted the appointment without the server knowing yet. */
function isSuperseded({ entity_id, parameters, created_at }: ReminderNotification): boolean {
  const laterMutations = filterByEntity(mutationQueue.items, 'appointment')
    .filter(({ record, status }) => record.id === entity_id && status !== 'rejected')
    .filter((mutation) => !isContainedIn(mutation, toEpochMs(created_at)));
  const appointment = { ...parameters, status: 'scheduled' };
  for (const { record, previousValues } of laterMutations) {
    Object.assign(appointment, pickFields(record, Object.keys(previousValues)));
  }
  return (
    laterMutations.some(({ action }) => action === 'delete') ||
    appointment.status !== 'scheduled' ||
    buildReminderKey(entity_id, appointment) !== buildReminderKey(entity_id, parameters)
  );
}

/** Record that the server's reminder is shown. Returns false if it is a duplicate or outdated. */
async function claimReminder(reminder: ReminderNotification): Promise<boolean> {
  const key = buildReminderKey(reminder.entity_id, reminder.parameters);
  const hasEnded = toEpochMs(reminder.parameters.ends_at) <= Date.now();
  const { reminderTimes } = notificationState.getState();
  if (key in reminderTimes || hasEnded || isSuperseded(reminder)) {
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
