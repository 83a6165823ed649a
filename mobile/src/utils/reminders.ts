import type { AppointmentRead, ReminderParameters } from '@/api/generated/api.schemas';

import { MINUTE_MS, toEpochMs } from './clinicTime';

/** iOS keeps at most this many scheduled notifications per app. */
const MAX_SCHEDULED_COUNT = 64;

export interface PlannedReminder {
  key: string;
  /** In epoch milliseconds. */
  dueAt: number;
  appointment: AppointmentRead;
}

/** Equal for the local and the server's reminder. A new start or offset makes a new reminder. */
export function buildReminderKey(appointmentId: string, parameters: ReminderParameters): string {
  const startMs = toEpochMs(parameters.starts_at);
  return `reminder.${appointmentId}.${startMs}.${parameters.reminder_minutes}`;
}

/** Return the reminders that are due after nowMs, earliest first, as many as a phone can hold. */
export function planReminders(appointments: AppointmentRead[], nowMs: number): PlannedReminder[] {
  return appointments
    .filter(({ status }) => status === 'scheduled')
    .map((appointment) => ({
      key: buildReminderKey(appointment.id, appointment),
      dueAt: toEpochMs(appointment.starts_at) - appointment.reminder_minutes * MINUTE_MS,
      appointment,
    }))
    .filter(({ dueAt }) => dueAt > nowMs)
    .sort((left, right) => left.dueAt - right.dueAt)
    .slice(0, MAX_SCHEDULED_COUNT);
}
