import { expect, type Page } from '@playwright/test';

import type { ApiClient } from './apiClient';

export const CALENDAR_DATE = '2027-01-22';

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

/** Set a date or time field through its picker sheet, in either language. */
export async function pickFieldValue(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.locator('input').fill(value);
  await sheet.getByRole('button').last().click();
  await expect(sheet.locator('input')).toBeHidden();
}

/** Drag one finger horizontally at height y. */
export async function swipeHorizontally(page: Page, startX: number, endX: number, y: number) {
  const STEP_COUNT = 10;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: startX + ((endX - startX) * step) / STEP_COUNT, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
