import { XStack } from '@tamagui/stacks';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useMe } from '@/hooks/useMe';
import { useFormat } from '@/i18n/useFormat';
import { revealCurrentTime, selectCalendarDate } from '@/stores/calendar';
import { type ClinicDate, toWallTime } from '@/utils/clinicTime';
import { type CalendarPeriod, countPeriodsBetween } from '@/utils/dateRanges';
import { addPeriods, getPeriodRange } from '@/utils/periods';

export interface CalendarHeaderProps {
  period: CalendarPeriod;
  selectedDate: ClinicDate;
}

export function CalendarHeader({ period, selectedDate }: CalendarHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const timeZone = useMe().clinic.time_zone;
  const { start_date: startDate, end_date: endDate } = getPeriodRange(selectedDate, period);
  const overline =
    countPeriodsBetween(startDate, endDate, 'month') === 0
      ? formatDate(selectedDate, 'monthYear')
      : `${formatDate(startDate, 'dayMonth')} – ${formatDate(endDate, 'dayMonthYear')}`;

  function shiftPeriod(periodCount: number): void {
    const date = addPeriods(selectedDate, period, periodCount);
    selectCalendarDate(date);
    AccessibilityInfo.announceForAccessibility(formatDate(date, 'weekdayDayMonthYear'));
  }

  return (
    <TabHeader
      title={t('common.tabs.calendar')}
      overline={overline}
      actions={
        <XStack borderRadius="full" backgroundColor="card">
          <IconButton
            icon={ChevronLeft}
            label={t(`appointments.calendar.previous.${period}`)}
            onPress={() => shiftPeriod(-1)}
          />
          <IconButton
            icon={CalendarCheck}
            label={t('appointments.calendar.goToToday')}
            onPress={() => revealCurrentTime(toWallTime(Date.now(), timeZone))}
          />
          <IconButton
            icon={ChevronRight}
            label={t(`appointments.calendar.next.${period}`)}
            onPress={() => shiftPeriod(1)}
          />
        </XStack>
      }
    />
  );
}
