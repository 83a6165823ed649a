/** Builds what the system displays for a notification, and what a tap on it opens. */
import type { NotificationRead, ReminderParameters } from '@/api/generated/api.schemas';
import { describeBacklog, describeNotification, describeReminder } from '@/i18n/notificationText';
import type { NotificationTarget, SystemNotification } from '@/services/notifier';
import { getCurrentMe } from '@/stores/session';
import { type ClinicDate, toClinicDate } from '@/utils/clinicTime';
import { buildReminderKey } from '@/utils/reminders';

function getTimeZone(): string {
  return getCurrentMe().clinic.time_zone;
}

function getSummaryHref(date: ClinicDate): string {
  // An assistant's report covers only the current day.
  const hasReport =
    getCurrentMe().member.role === 'admin' || date === toClinicDate(Date.now(), getTimeZone());
  return hasReport
    ? `/reports?period=day&date=${date}`
    : `/transactions?start_date=${date}&end_date=${date}`;
}

function getNotificationHref(notification: NotificationRead): string {
  switch (notification.type) {
    case 'new_transaction':
      return `/transactions/${notification.entity_id}`;
    case 'schedule_change':
      return notification.parameters.change === 'deleted'
        ? `/calendar?date=${toClinicDate(notification.parameters.starts_at, getTimeZone())}`
        : `/appointments/${notification.entity_id}`;
    case 'reminders':
      return `/appointments/${notification.entity_id}`;
    case 'end_of_day':
      return getSummaryHref(notification.parameters.date);
  }
}

export function getNotificationTarget(notification: NotificationRead): NotificationTarget {
  return { href: getNotificationHref(notification), notificationId: notification.id };
}

export function buildSystemNotification(notification: NotificationRead): SystemNotification {
  return {
    ...describeNotification(notification, getTimeZone()),
    identifier: `notification.${notification.id}`,
    channel: notification.type,
    target: getNotificationTarget(notification),
  };
}

export function buildBacklogSummary(notifications: NotificationRead[]): SystemNotification {
  return {
    ...describeBacklog(notifications),
    identifier: `backlog.${notifications[0].id}`,
    channel: 'backlog',
    target: { href: '/notifications' },
  };
}

export function buildLocalReminder(
  appointment: ReminderParameters & { id: string },
): SystemNotification {
  return {
    ...describeReminder(appointment, getTimeZone()),
    identifier: buildReminderKey(appointment.id, appointment),
    channel: 'reminders',
    target: { href: `/appointments/${appointment.id}` },
  };
}
