import { useTranslation } from 'react-i18next';

import { useClinicTime } from '@/hooks/useClinicTime';
import { useFormat } from '@/i18n/useFormat';
import { addDays, formatMinuteOfDay } from '@/utils/clinicTime';
import { addPeriods, type DateRange, type Period } from '@/utils/periods';

export interface BucketLabels {
  /** For the chart's axis: "16". */
  short: string;
  /** "Saturday, 16 January" */
  full: string;
}

export interface PeriodLabels {
  /** "January 2027" */
  title: string;
  /** The previous period as the comparison sentence names it: "December". */
  previousPeriod: string;
  /** The name of the dashed curve: "December income". */
  previousIncome: string;
  getBucketLabels: (bucketIndex: number) => BucketLabels;
}

export function usePeriodLabels(period: Period, { start_date, end_date }: DateRange): PeriodLabels {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { today, formatDayHeading } = useClinicTime();
  const previousStart = addPeriods(start_date, period, -1);
  const previous = { month: formatDate(previousStart, 'month'), year: previousStart.slice(0, 4) };

  function formatTitle(): string {
    switch (period) {
      case 'day':
        return formatDayHeading(start_date);
      case 'week': {
        const endStyle = end_date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear';
        return `${formatDate(start_date, 'dayMonth')} – ${formatDate(end_date, endStyle)}`;
      }
      case 'month':
        return formatDate(start_date, 'monthYear');
      case 'year':
        return start_date.slice(0, 4);
    }
  }

  function getBucketLabels(bucketIndex: number): BucketLabels {
    switch (period) {
      case 'day': {
        const short = formatMinuteOfDay(bucketIndex * 60);
        return { short, full: `${short}–${formatMinuteOfDay((bucketIndex + 1) * 60)}` };
      }
      case 'week':
      case 'month': {
        const date = addDays(start_date, bucketIndex);
        const short = period === 'week' ? formatDate(date, 'shortWeekday') : `${bucketIndex + 1}`;
        return { short, full: formatDate(date, 'weekdayDayMonth') };
      }
      case 'year': {
        const date = addPeriods(start_date, 'month', bucketIndex);
        return { short: formatDate(date, 'shortMonth'), full: formatDate(date, 'monthYear') };
      }
    }
  }

  return {
    title: formatTitle(),
    previousPeriod: t(`reports.comparison.previous.${period}`, previous),
    previousIncome: t(`reports.chart.previousIncome.${period}`, previous),
    getBucketLabels,
  };
}
