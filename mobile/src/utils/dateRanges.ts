import { addDays, type ClinicDate, countDaysBetween } from './clinicTime';
import type { DateRange } from './periods';

export function listDates({ start_date, end_date }: DateRange): ClinicDate[] {
  const length = countDaysBetween(start_date, end_date) + 1;
  return Array.from({ length }, (_, index) => addDays(start_date, index));
}
