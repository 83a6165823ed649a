import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';

import { Card } from '@/components/ui/Card';
import { useClinicTime } from '@/hooks/useClinicTime';
import { selectCalendarDate } from '@/stores/calendar';
import type { Appointment } from '@/sync/schedule';
import { EARLIEST_DATE } from '@/utils/clinicTime';
import { listPeriodDates } from '@/utils/dateRanges';

import type { CalendarViewProps } from './calendarViewProps';
import { DayCell, WeekdayLabel } from './DayCell';

const MONDAY = 1;
// Calendar reads its theme only on mount, so the theme must not depend on the color scheme.
const THEME: CalendarProps['theme'] = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface DayMarking {
  selected?: boolean;
  /** In the clinic's zone. Calendar's own `state` uses the phone's zone. */
  today?: boolean;
  appointments?: Appointment[];
}

function WeekdayHeader(): ReactNode {
  return (
    <XStack aria-hidden paddingBottom="xs">
      {listPeriodDates(EARLIEST_DATE, 'week').map((date) => (
        <YStack key={date} flex={1}>
          <WeekdayLabel date={date} />
        </YStack>
      ))}
    </XStack>
  );
}

function MonthDay({ date, marking }: { date?: DateData; marking?: DayMarking }): ReactNode {
  return (
    date && (
      <XStack alignSelf="stretch">
        <DayCell
          date={date.dateString}
          appointments={marking?.appointments ?? []}
          isSelected={marking?.selected ?? false}
          isToday={marking?.today ?? false}
          onPress={selectCalendarDate}
        />
      </XStack>
    )
  );
}

export function MonthGrid({ selectedDate, schedule }: CalendarViewProps): ReactNode {
  const { today } = useClinicTime();
  const dates = listPeriodDates(selectedDate, 'month');
  const markedDates = Object.fromEntries<DayMarking>(
    dates.map((date) => [
      date,
      {
        selected: date === selectedDate,
        today: date === today,
        appointments: schedule.getAppointments(date),
      },
    ]),
  );

  return (
    <Card paddingHorizontal={0} paddingTop="md" paddingBottom="sm">
      <Calendar
        hideExtraDays
        // Unlike current, initialDate makes screen readers announce the month in English.
        key={dates[0]}
        current={dates[0]}
        firstDay={MONDAY}
        markedDates={markedDates}
        theme={THEME}
        customHeader={WeekdayHeader}
        dayComponent={MonthDay}
      />
    </Card>
  );
}
