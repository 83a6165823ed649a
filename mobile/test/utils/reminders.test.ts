import { DAY_MS } from '@/utils/clinicTime';
import { buildReminderKey, planReminders } from '@/utils/reminders';

import { buildAppointment } from '../support/appointments';

const NOW_MS = Date.parse('2027-01-20T09:00+03:00');

it.each([
  [0, '2027-01-22T10:00+03:00'],
  [15, '2027-01-22T09:45+03:00'],
  [60, '2027-01-22T09:00+03:00'],
  [1440, '2027-01-21T10:00+03:00'],
] as const)('plans an offset of %i minutes for %s', (reminderMinutes, expectedTime) => {
  const appointment = buildAppointment({ reminder_minutes: reminderMinutes });

  expect(planReminders([appointment], NOW_MS)).toMatchObject([{ dueAt: Date.parse(expectedTime) }]);
});

it.each(['completed', 'no_show', 'cancelled'] as const)('plans none for status %s', (status) => {
  expect(planReminders([buildAppointment({ status })], NOW_MS)).toEqual([]);
});

it('plans none whose time has come', () => {
  expect(planReminders([buildAppointment()], Date.parse('2027-01-22T09:00+03:00'))).toEqual([]);
});

it('keeps the earliest 64', () => {
  const latestFirst = Array.from({ length: 70 }, (_, index) => {
    const startsAt = new Date(NOW_MS + (70 - index) * DAY_MS).toISOString();
    return buildAppointment({ id: `day-${70 - index}`, starts_at: startsAt });
  });

  const reminders = planReminders(latestFirst, NOW_MS);

  expect(reminders).toHaveLength(64);
  expect(reminders[63].appointment.id).toBe('day-64');
});

it('builds one key for two notations of the same start', () => {
  const queued = buildAppointment({ starts_at: '2027-01-22T07:00:00.000Z' });
  const stored = buildAppointment({ starts_at: '2027-01-22T07:00:00Z' });

  expect(buildReminderKey('id', queued)).toBe(buildReminderKey('id', stored));
});
