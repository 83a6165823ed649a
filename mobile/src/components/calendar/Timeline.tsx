import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { useCurrentMinute } from '@/hooks/useClinicTime';
import { useMe } from '@/hooks/useMe';
import { useCalendarStore } from '@/stores/calendar';
import { invalidateRoot } from '@/sync/invalidation';
import type { Appointment } from '@/sync/schedule';
import { FLOATING_BUTTON_CLEARANCE } from '@/theme/metrics';
import { getInitialMinute, type TimelineBlock } from '@/utils/calendarLayout';
import { type ClinicDate, MINUTES_PER_DAY, toWallTime } from '@/utils/clinicTime';

import { AppointmentBlock } from './AppointmentBlock';
import { NowLine } from './NowLine';
import { TimelineGrid } from './TimelineGrid';
import type { TimelineMetrics } from './timelineMetrics';
import { TimeSlots } from './TimeSlots';
import { useTimelineScroll } from './useTimelineScroll';

const TOP_PADDING = 20;

export interface TimelineProps {
  days: { date: ClinicDate; blocks: TimelineBlock<Appointment>[] }[];
  metrics: TimelineMetrics;
  /** Whether a free time can be pressed to book it. */
  hasSlots: boolean;
}

export function Timeline({ days, metrics, hasSlots }: TimelineProps): ReactNode {
  const now = toWallTime(useCurrentMinute(), useMe().clinic.time_zone);
  const todayIndex = days.findIndex(({ date }) => date === now.date);
  const revealedTime = useCalendarStore(({ revealedTime: time }) =>
    days.some(({ date }) => date === time?.date) ? time : null,
  );
  const initialMinute = getInitialMinute(
    days.flatMap(({ blocks }) => blocks),
    todayIndex !== -1 && !metrics.isWeek ? now.minuteOfDay : null,
  );
  const scrollProps = useTimelineScroll(initialMinute, revealedTime, metrics.minuteHeight);
  const visibleTop = useSharedValue(scrollProps.contentOffset.y - TOP_PADDING);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    visibleTop.set(contentOffset.y - TOP_PADDING);
  });

  return (
    <Animated.ScrollView
      {...scrollProps}
      onScroll={handleScroll}
      showsVerticalScrollIndicator={false}
      refreshControl={<PullToRefresh onRefresh={() => invalidateRoot('appointments')} />}
      contentContainerStyle={{ paddingTop: TOP_PADDING, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
    >
      <XStack height={MINUTES_PER_DAY * metrics.minuteHeight} paddingLeft={metrics.gutterWidth}>
        <TimelineGrid dayCount={days.length} metrics={metrics} />
        {days.map(({ date, blocks }, dayIndex) => (
          <View key={date} style={{ width: metrics.dayWidth }}>
            {hasSlots && <TimeSlots date={date} slotMinutes={metrics.slotMinutes} />}
            {blocks.map((block) => (
              <AppointmentBlock
                key={block.appointment.id}
                date={date}
                block={block}
                visibleTop={visibleTop}
                metrics={metrics}
              />
            ))}
            {dayIndex === todayIndex && (
              <NowLine minuteOfDay={now.minuteOfDay} minuteHeight={metrics.minuteHeight} />
            )}
          </View>
        ))}
      </XStack>
    </Animated.ScrollView>
  );
}
