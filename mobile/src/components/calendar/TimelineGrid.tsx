import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { usePalette } from '@/theme/usePalette';
import { formatMinuteOfDay } from '@/utils/clinicTime';

import type { TimelineMetrics } from './timelineMetrics';

const HOUR_MINUTES = Array.from({ length: 25 }, (_, hour) => hour * 60);
const LABEL_HEIGHT = 20;

export interface TimelineGridProps {
  dayCount: number;
  metrics: TimelineMetrics;
}

/** The hour labels, the hour lines and the lines between days. */
export function TimelineGrid({ dayCount, metrics }: TimelineGridProps): ReactNode {
  const backgroundColor = usePalette().border;
  const { gutterWidth, endPadding, dayWidth, minuteHeight, isWeek } = metrics;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOUR_MINUTES.map((minuteOfDay) => {
        const time = formatMinuteOfDay(minuteOfDay);
        const top = minuteOfDay * minuteHeight - LABEL_HEIGHT / 2;
        return (
          <View key={minuteOfDay} style={[styles.hour, { top, right: endPadding }]}>
            <Text
              isTabular
              variant="label"
              color="textSecondary"
              align="center"
              style={{ width: gutterWidth }}
            >
              {isWeek ? time.slice(0, 2) : time}
            </Text>
            <View style={[styles.hourLine, { backgroundColor }]} />
          </View>
        );
      })}
      {Array.from({ length: dayCount - 1 }, (_, index) => (
        <View
          key={index}
          style={[styles.dayLine, { backgroundColor, left: gutterWidth + (index + 1) * dayWidth }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hour: {
    position: 'absolute',
    left: 0,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  hourLine: { flex: 1, height: 1 },
  dayLine: { position: 'absolute', top: 0, bottom: 0, width: StyleSheet.hairlineWidth },
});
