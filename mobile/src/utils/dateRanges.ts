import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { addDays, type ClinicDate, countDaysBetween } from './clinicTime';
import { type DateRange, getPeriodRange, type Period } from './periods';

export type CalendarPeriod = Exclude<Period, 'year'>;

const DIFFERENCE_FUNCTIONS = {
  day: differenceInCalendarDays,
  week: differenceInCalendarISOWeeks,
  month: differenceInCalendarMonths,
};

export function isClinicDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
}

export function listDates({ start_date, end_date }: DateRange): ClinicDate[] {
  const length = countDaysBetween(start_date, end_date) + 1;
  return Array.from({ length }, (_, index) => addDays(start_date, index));
}

/** Return every date of the period that contains date. */
export function listPeriodDates(date: ClinicDate, period: CalendarPeriod): ClinicDate[] {
  return listDates(getPeriodRange(date, period));
}

/** Count the period boundaries from startDate to endDate. Negative if endDate is earlier. */
export function countPeriodsBetween(
  startDate: ClinicDate,
  endDate: ClinicDate,
  period: CalendarPeriod,
): number {
  return DIFFERENCE_FUNCTIONS[period](parseISO(endDate), parseISO(startDate));
}
