import { focusManager } from '@tanstack/react-query';

import type {
  AppointmentRead,
  EndOfDayNotification,
  NotificationPreferencesRead,
  NotificationRead,
  ReminderNotification,
  ScheduleChange,
  ScheduleChangeNotification,
  TransactionNotification,
} from '@/api/generated/api.schemas';
import { getServices } from '@/services/registry';

import { buildTimes } from './appointments';
import type { FakeNotifier, FakePushGateway } from '../fakes/notifications';
import { server } from '../fakes/server';

let lastId = 0;

function buildCommonFields() {
  lastId += 1;
  return { id: lastId, created_at: '2027-01-22T11:20:00Z', read_at: null };
}

export function buildTransactionNotification(
  overrides: Partial<TransactionNotification> = {},
): TransactionNotification {
  return {
    ...buildCommonFields(),
    type: 'new_transaction',
    entity_id: 'transaction-1',
    actor_name: 'Elif Demir',
    shortcut_label: 'Consultation',
    parameters: { type: 'income', amount: '1500.00', currency: 'TRY', payment_method: 'cash' },
    ...overrides,
  };
}

export function buildScheduleNotification(change: ScheduleChange): ScheduleChangeNotification {
  return {
    ...buildCommonFields(),
    type: 'schedule_change',
    entity_id: 'appointment-1',
    actor_name: 'Elif Demir',
    parameters: { change, kind: 'surgery', ...buildTimes('00:30', '03:00', '2027-01-25') },
  };
}

export function buildReminderNotification(appointment: AppointmentRead): ReminderNotification {
  const { kind, starts_at, ends_at, reminder_minutes } = appointment;
  return {
    ...buildCommonFields(),
    type: 'reminders',
    entity_id: appointment.id,
    parameters: { kind, starts_at, ends_at, reminder_minutes },
  };
}

export function buildSummaryNotification(
  overrides: Partial<EndOfDayNotification> = {},
): EndOfDayNotification {
  return {
    ...buildCommonFields(),
    type: 'end_of_day',
    parameters: { date: '2027-01-22' },
    totals: [],
    ...overrides,
  };
}

export function getFakeNotifier() {
  return getServices().notifier as FakeNotifier;
}

export function getFakePushGateway() {
  return getServices().pushGateway as FakePushGateway;
}

export function listShownTitles() {
  return getFakeNotifier().shown.map(({ title }) => title);
}

/** Serve the returned array, to which a test appends, newest first and filtered by after_id. */
export function serveNotifications() {
  const notifications: NotificationRead[] = [];
  server.setHandler('GET /notifications', ({ params }) => {
    const items = notifications.filter(({ id }) => id > Number(params.after_id ?? 0)).reverse();
    return { status: 200, data: { items, next_cursor: null } };
  });
  return notifications;
}

/** Serve the returned object as the member's preferences. A PATCH updates it. */
export function servePreferences(): NotificationPreferencesRead {
  const data = { new_transaction: true, end_of_day: true, schedule_change: true, reminders: true };
  server.setHandler('GET /me/notification-preferences', () => ({ status: 200, data }));
  server.setHandler('PATCH /me/notification-preferences', ({ body }) => ({
    status: 200,
    data: Object.assign(data, body),
  }));
  return data;
}

export function returnToForeground() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

/** Let requests, storage writes and notifier tasks finish. Needs fake timers. */
export function flushPendingWork() {
  return jest.advanceTimersByTimeAsync(1_000);
}
