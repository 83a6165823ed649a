import { add } from 'date-fns/add';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { addDays, type ClinicDate } from './clinicTime';

export type Period = 'day' | 'week' | 'month' | 'year';

/** Both dates are inclusive. The field names are those of the API's filters. */
export interface DateRange {
  start_date: ClinicDate;
  end_date: ClinicDate;
}

const PERIOD_START_FUNCTIONS: Record<Period, (date: Date) => Date> = {
  day: startOfDay,
  week: startOfISOWeek,
  month: startOfMonth,
  year: startOfYear,
};

function serializeDate(date: Date): ClinicDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** A day that the target month lacks becomes that month's last day. */
export function addPeriods(date: ClinicDate, period: Period, periodCount: number): ClinicDate {
  return serializeDate(add(parseISO(date), { [`${period}s`]: periodCount }));
}

/** Return the calendar period that contains date. Weeks start on Monday. */
export function getPeriodRange(date: ClinicDate, period: Period): DateRange {
  const startDate = serializeDate(PERIOD_START_FUNCTIONS[period](parseISO(date)));
  return { start_date: startDate, end_date: addDays(addPeriods(startDate, period, 1), -1) };
}
