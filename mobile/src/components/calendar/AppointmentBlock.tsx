import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getAppointmentAppearance } from '@/components/appointments/appointmentAppearance';
import { useAppointmentFormat } from '@/components/appointments/useAppointmentFormat';
import { Touchable } from '@/components/ui/Touchable';
import { revealCalendarTime, selectCalendarPeriod } from '@/stores/calendar';
import type { Appointment } from '@/sync/schedule';
import { getTint } from '@/theme/colors';
import { size } from '@/theme/metrics';
import type { TimelineBlock } from '@/utils/calendarLayout';
import type { ClinicDate } from '@/utils/clinicTime';

import { BlockContent } from './BlockContent';
import type { TimelineMetrics } from './timelineMetrics';

const STICKY_CONTENT_MINUTES = 30;

export interface AppointmentBlockProps {
  date: ClinicDate;
  block: TimelineBlock<Appointment>;
  metrics: TimelineMetrics;
  /** The timeline's y coordinate at the top edge of the viewport. */
  visibleTop: SharedValue<number>;
}

export function AppointmentBlock({
  date,
  block,
  metrics,
  visibleTop,
}: AppointmentBlockProps): ReactNode {
  const { t } = useTranslation();
  const { formatTitle, formatSubtitle } = useAppointmentFormat();
  const { appointment, overlapCount, startMinute, endMinute } = block;
  const { status, syncStatus } = appointment;
  const columnWidth = metrics.dayWidth / block.columnCount;
  const width = columnWidth * block.columnSpan;
  const height = (endMinute - startMinute) * metrics.minuteHeight;
  const top = startMinute * metrics.minuteHeight;
  const maxContentShift = Math.max(0, height - STICKY_CONTENT_MINUTES * metrics.minuteHeight);
  // The text of a long appointment stays in view while its start is scrolled away.
  const stickyStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(visibleTop.get() - top, 0, maxContentShift) }],
  }));
  // Blocks that share one column of a week are too narrow to be pressed one by one.
  const opensDay = metrics.isWeek && block.columnCount > 1;
  const labels = [
    formatTitle(appointment),
    formatSubtitle(appointment),
    status !== 'scheduled' && t(`appointments.statuses.${status}`),
    overlapCount > 0 && t('appointments.overlap.notice', { count: overlapCount }),
    syncStatus && t(`sync.status.${syncStatus}`),
    opensDay && t('appointments.calendar.opensDay'),
  ];

  function handlePress(): void {
    if (opensDay) {
      selectCalendarPeriod('day');
      revealCalendarTime({ date, minuteOfDay: startMinute });
    } else {
      router.navigate(`/appointments/${appointment.id}`);
    }
  }

  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(', ')}
      hitSlop={{ bottom: Math.max(0, size.touchTarget - height) }}
      position="absolute"
      top={top}
      left={block.columnIndex * columnWidth}
      width={width}
      height={height}
      padding={metrics.isWeek ? 1 : 1.5}
      onPress={handlePress}
    >
      <YStack
        flex={1}
        overflow="hidden"
        borderRadius={metrics.isWeek ? 6 : 10}
        backgroundColor={getTint(getAppointmentAppearance(appointment).tone)}
      >
        <Animated.View style={stickyStyle}>
          <BlockContent block={block} width={width} />
        </Animated.View>
      </YStack>
    </Touchable>
  );
}
