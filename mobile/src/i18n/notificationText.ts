/** The text of every notification: in the list, in the system tray and in local reminders. */
import type {
  EndOfDayNotification,
  EndOfDayTotals,
  Locale,
  NotificationRead,
  ReminderParameters,
  ScheduleChangeNotification,
  TransactionNotification,
} from '@/api/generated/api.schemas';
import { formatMinuteOfDay, toWallTime } from '@/utils/clinicTime';
import { formatDate } from '@/utils/dateFormat';
import { formatMoney, toMinorUnits } from '@/utils/money';
import { getFirstName } from '@/utils/names';

import { i18n } from '.';

export interface NotificationText {
  title: string;
  body: string;
}

function getLocale(): Locale {
  return i18n.language as Locale;
}

function joinDetails(details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

function formatByline(actorName: string | null): string {
  return actorName
    ? i18n.t('common.byline', { name: getFirstName(actorName) })
    : i18n.t('common.formerMember');
}

/** Never "today" or "in an hour": a notification may be read long after it was written. */
function formatTimeRange(times: { starts_at: string; ends_at: string }, timeZone: string): string {
  const start = toWallTime(times.starts_at, timeZone);
  const end = toWallTime(times.ends_at, timeZone);
  const date = formatDate(start.date, 'shortWeekdayDayMonth', getLocale());
  return `${date} · ${formatMinuteOfDay(start.minuteOfDay)}–${formatMinuteOfDay(end.minuteOfDay)}`;
}

function formatTotals({ currency, ...totals }: EndOfDayTotals): string {
  const [income, expense, net] = [totals.income, totals.expense, totals.net].map((amount) =>
    formatMoney(toMinorUnits(amount), currency, getLocale()),
  );
  return i18n.t('notifications.summary.totals', { income, expense, net });
}

function describeTransaction(notification: TransactionNotification): NotificationText {
  const { type, amount, currency, payment_method: paymentMethod } = notification.parameters;
  return {
    title: i18n.t(`notifications.transaction.${type}`, {
      amount: formatMoney(toMinorUnits(amount), currency, getLocale()),
    }),
    body: joinDetails([
      notification.shortcut_label,
      i18n.t(`common.paymentMethods.${paymentMethod}`),
      formatByline(notification.actor_name),
    ]),
  };
}

function describeScheduleChange(
  { parameters, actor_name: actorName }: ScheduleChangeNotification,
  timeZone: string,
): NotificationText {
  const kind = i18n.t(`appointments.kinds.${parameters.kind}`);
  return {
    title: i18n.t(`notifications.scheduleChange.${parameters.change}`, { kind }),
    body: joinDetails([formatTimeRange(parameters, timeZone), formatByline(actorName)]),
  };
}

function describeSummary({ parameters, totals }: EndOfDayNotification): NotificationText {
  const date = formatDate(parameters.date, 'dayMonth', getLocale());
  return {
    title: i18n.t('notifications.summary.title', { date }),
    body: totals.map(formatTotals).join('\n') || i18n.t('notifications.summary.empty'),
  };
}

export function describeReminder(
  parameters: ReminderParameters,
  timeZone: string,
): NotificationText {
  const kind = i18n.t(`appointments.kinds.${parameters.kind}`);
  return {
    title: i18n.t('notifications.reminder', { kind }),
    body: formatTimeRange(parameters, timeZone),
  };
}

export function describeNotification(
  notification: NotificationRead,
  timeZone: string,
): NotificationText {
  switch (notification.type) {
    case 'new_transaction':
      return describeTransaction(notification);
    case 'schedule_change':
      return describeScheduleChange(notification, timeZone);
    case 'reminders':
      return describeReminder(notification.parameters, timeZone);
    case 'end_of_day':
      return describeSummary(notification);
  }
}

export function describeBacklog(notifications: NotificationRead[]): NotificationText {
  const types = notifications.map(({ type }) => type);
  const typeCounts = [...new Set(types)].map((type) =>
    i18n.t(`notifications.backlog.${type}`, {
      count: types.filter((otherType) => otherType === type).length,
    }),
  );
  return {
    title: i18n.t('notifications.backlog.title', { count: notifications.length }),
    body: joinDetails(typeCounts),
  };
}
