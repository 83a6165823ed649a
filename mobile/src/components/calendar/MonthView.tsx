import type { ReactNode } from 'react';

import { ScreenScrollView } from '@/components/ui/Screen';
import { selectCalendarDate } from '@/stores/calendar';
import { invalidateRoot } from '@/sync/invalidation';

import type { CalendarViewProps } from './calendarViewProps';
import { DayAgenda } from './DayAgenda';
import { MonthGrid } from './MonthGrid';
import { PeriodPager } from './PeriodPager';

export function MonthView({ selectedDate, schedule }: CalendarViewProps): ReactNode {
  return (
    <PeriodPager
      flex={1}
      period="month"
      date={selectedDate}
      onChange={selectCalendarDate}
      renderPage={(date) => (
        <ScreenScrollView hasFloatingButton onRefresh={() => invalidateRoot('appointments')}>
          <MonthGrid selectedDate={date} schedule={schedule} />
          <DayAgenda selectedDate={date} schedule={schedule} />
        </ScreenScrollView>
      )}
    />
  );
}
