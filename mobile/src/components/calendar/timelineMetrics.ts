import { useWindowDimensions } from 'react-native';

import { size, space } from '@/theme/metrics';
import { MAX_FONT_SCALE } from '@/theme/typography';
import { SLOT_MINUTES } from '@/utils/appointmentTimes';

interface TimelineDimensions {
  /** Between the card and each edge of the screen. */
  margin: number;
  /** The column of hour labels. */
  gutterWidth: number;
  endPadding: number;
  minuteHeight: number;
  slotMinutes: number;
}

const DAY_DIMENSIONS: TimelineDimensions = {
  margin: space.lg,
  gutterWidth: 54,
  endPadding: 10,
  minuteHeight: size.touchTarget / SLOT_MINUTES,
  slotMinutes: SLOT_MINUTES,
};

export const WEEK_DIMENSIONS: TimelineDimensions = {
  margin: space.sm,
  gutterWidth: 26,
  endPadding: 2,
  minuteHeight: 64 / 60,
  slotMinutes: 60,
};

export interface TimelineMetrics extends TimelineDimensions {
  isWeek: boolean;
  dayWidth: number;
}

/** The timeline grows with the system's text size, so that blocks keep room for their text. */
export function useTimelineMetrics(dayCount: number): TimelineMetrics {
  const { width, fontScale } = useWindowDimensions();
  const isWeek = dayCount > 1;
  const dimensions = isWeek ? WEEK_DIMENSIONS : DAY_DIMENSIONS;
  const { margin, gutterWidth, endPadding, minuteHeight } = dimensions;
  return {
    ...dimensions,
    isWeek,
    minuteHeight: minuteHeight * Math.max(1, Math.min(fontScale, MAX_FONT_SCALE)),
    dayWidth: (width - 2 * margin - gutterWidth - endPadding) / dayCount,
  };
}
