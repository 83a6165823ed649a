import { useTranslation } from 'react-i18next';

import type { RecurringRuleRead } from '@/api/generated/api.schemas';
import { useFormat } from '@/i18n/useFormat';
import { addDays } from '@/utils/clinicTime';
import { getPeriodRange } from '@/utils/periods';

export type Schedule = Pick<RecurringRuleRead, 'frequency' | 'day_of_period' | 'start_date'>;

/** Returns a function that describes a schedule: "Every Friday", "Monthly, day 25". */
export function useScheduleFormat(): (schedule: Schedule) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return ({ frequency, day_of_period: day, start_date: startDate }) => {
    const monday = getPeriodRange(startDate, 'week').start_date;
    return t(`recurringRules.schedules.${frequency}`, {
      day,
      weekday: formatDate(addDays(monday, day - 1), 'weekday'),
      month: formatDate(startDate, 'month'),
    });
  };
}
