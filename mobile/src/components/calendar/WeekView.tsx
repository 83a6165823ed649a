import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { useClinicTime } from '@/hooks/useClinicTime';
import { selectCalendarDate, selectCalendarPeriod } from '@/stores/calendar';
import type { ClinicDate } from '@/utils/clinicTime';
import { listPeriodDates } from '@/utils/dateRanges';

import type { CalendarViewProps } from './calendarViewProps';
import { DayCell } from './DayCell';
import { PeriodPager } from './PeriodPager';
import { WEEK_DIMENSIONS } from './timelineMetrics';
import { TimelinePage } from './TimelinePage';

function openDay(date: ClinicDate): void {
  selectCalendarPeriod('day');
  selectCalendarDate(date);
}

export function WeekView({ selectedDate, schedule }: CalendarViewProps): ReactNode {
  const { today } = useClinicTime();

  function renderPage(pageDate: ClinicDate, isCurrent: boolean): ReactNode {
    const dates = listPeriodDates(pageDate, 'week');
    return (
      <>
        <XStack
          marginHorizontal={WEEK_DIMENSIONS.margin}
          paddingLeft={WEEK_DIMENSIONS.gutterWidth}
          paddingRight={WEEK_DIMENSIONS.endPadding}
        >
          {dates.map((date) => (
            <DayCell
              key={date}
              hasWeekday
              date={date}
              appointments={schedule.getAppointments(date)}
              isSelected={false}
              isToday={date === today}
              onPress={openDay}
            />
          ))}
        </XStack>
        <TimelinePage dates={dates} schedule={schedule} isCurrent={isCurrent} />
      </>
    );
  }

  return (
    <PeriodPager
      flex={1}
      period="week"
      date={selectedDate}
      onChange={selectCalendarDate}
      renderPage={renderPage}
    />
  );
}
