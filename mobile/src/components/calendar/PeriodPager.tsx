import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type ClinicDate, EARLIEST_DATE } from '@/utils/clinicTime';
import { type CalendarPeriod, countPeriodsBetween } from '@/utils/dateRanges';
import { addPeriods } from '@/utils/periods';

const DRAG_THRESHOLD = 12;
// A released page is assumed to keep its velocity for this long, so a short flick turns it.
const PROJECTION_SECONDS = 0.3;
const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

interface PageProps {
  pageIndex: number;
  position: SharedValue<number>;
  isCurrent: boolean;
  flex?: number;
  children: ReactNode;
}

function Page({ pageIndex, position, isCurrent, flex, children }: PageProps): ReactNode {
  const { width } = useWindowDimensions();
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * width }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[isCurrent ? { flex } : StyleSheet.absoluteFill, translation]}
    >
      {children}
    </Animated.View>
  );
}

export interface PeriodPagerProps {
  period: CalendarPeriod;
  date: ClinicDate;
  onChange: (date: ClinicDate) => void;
  /** Called for date, and for the dates one period before and after it. */
  renderPage: (date: ClinicDate, isCurrent: boolean) => ReactNode;
  /** Without flex, the pager has the height of its current page. */
  flex?: number;
}

/** An endless row of screen-wide pages, one per period, that follows a horizontal swipe. */
export function PeriodPager({
  period,
  date,
  onChange,
  renderPage,
  flex,
}: PeriodPagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const pageIndex = countPeriodsBetween(EARLIEST_DATE, date, period);
  // The page index at the screen's left edge. It is fractional while pages move.
  const position = useSharedValue(pageIndex);

  useEffect(() => {
    position.set(clamp(position.get(), pageIndex - 1, pageIndex + 1));
    position.set(withTiming(pageIndex, TIMING));
  }, [pageIndex, position]);

  function shiftDate(periodCount: number): void {
    onChange(addPeriods(date, period, periodCount));
  }

  const panGesture = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(pageIndex - translationX / width);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const projectedX = canceled ? 0 : translationX + velocityX * PROJECTION_SECONDS;
      const periodCount = clamp(Math.round(-projectedX / width), -1, 1);
      position.set(withTiming(pageIndex + periodCount, TIMING));
      if (periodCount !== 0) {
        scheduleOnRN(shiftDate, periodCount);
      }
    },
  });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={{ flex, overflow: 'hidden' }}>
        {[-1, 0, 1].map((offset) => (
          <Page
            key={pageIndex + offset}
            pageIndex={pageIndex + offset}
            position={position}
            isCurrent={offset === 0}
            flex={flex}
          >
            {renderPage(addPeriods(date, period, offset), offset === 0)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}
