import { randomUUID } from 'node:crypto';

import type { AppointmentRead } from '@/api/generated/api.schemas';

import { MEMBER_ID } from './builders';

/** startTime and endTime are "HH:mm" in Istanbul. */
export function buildTimes(startTime: string, endTime: string, date = '2027-01-22') {
  return {
    starts_at: new Date(`${date}T${startTime}+03:00`).toISOString(),
    ends_at: new Date(`${date}T${endTime}+03:00`).toISOString(),
  };
}

export function buildAppointment(overrides: Partial<AppointmentRead> = {}): AppointmentRead {
  return {
    id: randomUUID(),
    kind: 'consultation',
    status: 'scheduled',
    ...buildTimes('10:00', '11:00'),
    patient_id: null,
    patient_name: null,
    note: null,
    reminder_minutes: 60,
    photo_count: 0,
    created_by: MEMBER_ID,
    created_at: '2027-01-20T09:00:00Z',
    ...overrides,
  };
}
