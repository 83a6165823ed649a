import type { Page } from '@playwright/test';

import type { ApiClient } from './apiClient';

const CALENDAR_DATE = '2027-01-22';

/** Set the phone's clock, which keeps running, to 14:32 in Istanbul on CALENDAR_DATE. */
export function setCalendarClock(page: Page) {
  return page.clock.install({ time: new Date(`${CALENDAR_DATE}T14:32:00+03:00`) });
}

export interface AppointmentOptions {
  date?: string;
  patientName?: string;
  [field: string]: unknown;
}

/** startTime is "HH:mm" in Istanbul. patientName creates a patient. */
export async function createAppointment(
  member: ApiClient,
  startTime: string,
  durationMinutes: number,
  { date = CALENDAR_DATE, patientName, ...fields }: AppointmentOptions = {},
) {
  const startsAt = new Date(`${date}T${startTime}+03:00`);
  const patient = patientName
    ? await member.createRecord('/patients', { full_name: patientName })
    : undefined;
  return member.createRecord('/appointments', {
    kind: 'consultation',
    starts_at: startsAt,
    ends_at: new Date(startsAt.getTime() + durationMinutes * 60_000),
    patient_id: patient?.id,
    ...fields,
  });
}
