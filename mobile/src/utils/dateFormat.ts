import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';

import type { Locale } from '@/api/generated/api.schemas';

import type { ClinicDate } from './clinicTime';

const DATE_LOCALES = { en: enGB, tr };

const DATE_PATTERNS = {
  weekdayDayMonth: { en: 'EEEE, d MMMM', tr: 'd MMMM EEEE' },
  weekdayDayMonthYear: { en: 'EEEE, d MMMM yyyy', tr: 'd MMMM yyyy EEEE' },
  shortWeekdayDayMonth: { en: 'EEE, d MMM', tr: 'd MMM EEE' },
  weekday: { en: 'EEEE', tr: 'EEEE' },
  shortWeekday: { en: 'EEE', tr: 'EEE' },
  dayMonth: { en: 'd MMM', tr: 'd MMM' },
  dayMonthYear: { en: 'd MMM yyyy', tr: 'd MMM yyyy' },
  monthYear: { en: 'MMMM yyyy', tr: 'MMMM yyyy' },
  month: { en: 'MMMM', tr: 'MMMM' },
  shortMonth: { en: 'MMM', tr: 'MMM' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: ClinicDate, style: DateStyle, locale: Locale): string {
  return format(parseISO(date), DATE_PATTERNS[style][locale], { locale: DATE_LOCALES[locale] });
}
