import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { useClinicTime } from '@/hooks/useClinicTime';
import { selectCalendarDate } from '@/stores/calendar';
import { listPeriodDates } from '@/utils/dateRanges';

import type { CalendarViewProps } from './calendarViewProps';
import { DayCell } from './DayCell';
import { PeriodPager } from './PeriodPager';
import { TimelinePage } from './TimelinePage';

export function DayView({ selectedDate, schedule }: CalendarViewProps): ReactNode {
  const { today } = useClinicTime();

  return (
    <>
      <PeriodPager
        period="week"
        date={selectedDate}
        onChange={selectCalendarDate}
        renderPage={(pageDate) => (
          <XStack paddingHorizontal={6}>
            {listPeriodDates(pageDate, 'week').map((date) => (
              <DayCell
                key={date}
                hasWeekday
                date={date}
                appointments={schedule.getAppointments(date)}
                isSelected={date === pageDate}
                isToday={date === today}
                onPress={selectCalendarDate}
              />
            ))}
          </XStack>
        )}
      />
      <PeriodPager
        flex={1}
        period="day"
        date={selectedDate}
        onChange={selectCalendarDate}
        renderPage={(date, isCurrent) => (
          <TimelinePage dates={[date]} schedule={schedule} isCurrent={isCurrent} />
        )}
      />
    </>
  );
}
