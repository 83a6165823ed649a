import { YStack } from '@tamagui/stacks';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarHeader } from '@/components/calendar/CalendarHeader';
import { DayView } from '@/components/calendar/DayView';
import { MonthView } from '@/components/calendar/MonthView';
import { useBooking } from '@/components/calendar/useBooking';
import { WeekView } from '@/components/calendar/WeekView';
import { ReadOnlyBanner } from '@/components/common/ReadOnlyBanner';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSchedule } from '@/hooks/useAppointments';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useMe } from '@/hooks/useMe';
import {
  resetCalendar,
  selectCalendarDate,
  selectCalendarPeriod,
  useCalendarStore,
} from '@/stores/calendar';
import { type CalendarPeriod, isClinicDate } from '@/utils/dateRanges';

const PERIODS: CalendarPeriod[] = ['day', 'week', 'month'];
const PERIOD_VIEWS = { day: DayView, week: WeekView, month: MonthView };

export default function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const { date: linkedDate } = useLocalSearchParams<{ date?: string }>();
  const { isReadOnly } = useMe();
  const { today } = useClinicTime();
  const { bookDate } = useBooking();
  const period = useCalendarStore((state) => state.period);
  const selectedDate = useCalendarStore((state) => state.selectedDate) ?? today;
  const schedule = useSchedule(selectedDate);
  const PeriodView = PERIOD_VIEWS[period];

  useEffect(() => {
    if (linkedDate && isClinicDate(linkedDate)) {
      selectCalendarDate(linkedDate);
      // Otherwise a second link to the same date would not change the parameter.
      router.setParams({ date: undefined });
    }
  }, [linkedDate]);

  // A tab unmounts only when the session ends.
  useEffect(() => resetCalendar, []);

  return (
    <Screen>
      <CalendarHeader period={period} selectedDate={selectedDate} />
      <YStack gap="sm" paddingHorizontal="lg" paddingBottom="sm">
        <SyncBanner />
        <ReadOnlyBanner />
        <SegmentedControl
          label={t('appointments.calendar.view')}
          options={PERIODS.map((value) => ({ value, label: t(`common.periods.${value}`) }))}
          value={period}
          onChange={selectCalendarPeriod}
        />
      </YStack>
      <PeriodView selectedDate={selectedDate} schedule={schedule} />
      <FloatingButton
        icon={CalendarPlus}
        label={t('appointments.add')}
        disabled={isReadOnly}
        onPress={() => bookDate(selectedDate)}
      />
    </Screen>
  );
}
