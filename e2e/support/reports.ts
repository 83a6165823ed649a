import type { Page } from '@playwright/test';

import { toClinicDate } from '@/utils/clinicTime';
import { addPeriods, getPeriodRange } from '@/utils/periods';

import type { ApiClient } from './apiClient';
import { startTouchDrag } from './gestures';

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
  await startTouchDrag(page.getByRole('img', { name: chartTitle }), offset);
}
