import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import { addDays } from '@/utils/clinicTime';
import { getPeriodRange } from '@/utils/periods';
import { getMaxDayOfPeriod, type Schedule } from '@/utils/recurringRules';

/** Returns a function that describes a schedule: "Every Friday", "Monthly, day 25". */
export function useScheduleFormat(): (schedule: Schedule) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (schedule) => {
    const { frequency, start_date: startDate } = schedule;
    const day = Math.min(schedule.day_of_period, getMaxDayOfPeriod(schedule));
    const monday = getPeriodRange(startDate, 'week').start_date;
    return t(`recurringRules.schedules.${frequency}`, {
      day,
      weekday: formatDate(addDays(monday, day - 1), 'weekday'),
      month: formatDate(startDate, 'month'),
    });
  };
}
