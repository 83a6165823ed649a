import type { Page } from '@playwright/test';

import { toClinicDate } from '@/utils/clinicTime';
import { addPeriods, getPeriodRange } from '@/utils/periods';

import type { ApiClient } from './apiClient';

/** The first date of the month that is monthOffset months from the current one in Istanbul. */
export function getMonthStart(monthOffset: number) {
  const today = toClinicDate(Date.now(), 'Europe/Istanbul');
  return addPeriods(getPeriodRange(today, 'month').start_date, 'month', monthOffset);
}

/** By default, the rule has one occurrence that is already due. */
export function createRule(admin: ApiClient, fields: object = {}) {
  return admin.createRecord('/recurring-rules', {
    label: 'Rent',
    type: 'expense',
    amount: '24000.00',
    currency: 'TRY',
    frequency: 'monthly',
    day_of_period: 1,
    start_date: getMonthStart(0),
    ...fields,
  });
}

/** Drag one finger across the middle of the report's chart, and leave it on the screen. */
export async function dragOnChart(
  page: Page,
  chartTitle: string,
  offset: { x: number; y: number },
) {
  const box = (await page.getByRole('img', { name: chartTitle }).boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    const point = { x: start.x + offset.x * progress, y: start.y + offset.y * progress };
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
}
