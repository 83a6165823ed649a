import { useIsFocused } from 'expo-router';
import { type ComponentRef, type RefObject, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { WallTime } from '@/utils/clinicTime';

// The time that stays visible above a scroll target.
const LEAD_MINUTES = 30;

type ScrollTarget = Pick<WallTime, 'minuteOfDay'>;

export interface TimelineScrollProps {
  ref: RefObject<ComponentRef<typeof ScrollView> | null>;
  /** Keeps the first frame from showing midnight. */
  contentOffset: { x: number; y: number };
  onContentSizeChange: () => void;
}

function getScrollOffset({ minuteOfDay }: ScrollTarget, minuteHeight: number): number {
  return Math.max(0, minuteOfDay - LEAD_MINUTES) * minuteHeight;
}

/**
 * Return ScrollView props that scroll to initialMinute after the first layout, and once to each
 * later revealedTime. New data never moves the scroll position.
 */
export function useTimelineScroll(
  initialMinute: number,
  revealedTime: WallTime | null,
  minuteHeight: number,
): TimelineScrollProps {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const lastTarget = useRef<ScrollTarget | null>(null);
  const [initialTarget] = useState<ScrollTarget>(revealedTime ?? { minuteOfDay: initialMinute });
  const [hasLayout, setHasLayout] = useState(false);
  // A screen that a form covers may be detached, and then ignores scrollTo.
  const canScroll = useIsFocused() && hasLayout;
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const target = revealedTime ?? lastTarget.current ?? initialTarget;
    if (canScroll && target !== lastTarget.current) {
      ref.current?.scrollTo({
        y: getScrollOffset(target, minuteHeight),
        animated: lastTarget.current !== null && !isMotionReduced,
      });
      lastTarget.current = target;
    }
  }, [canScroll, initialTarget, isMotionReduced, minuteHeight, revealedTime]);

  return {
    ref,
    contentOffset: { x: 0, y: getScrollOffset(initialTarget, minuteHeight) },
    onContentSizeChange: () => setHasLayout(true),
  };
}
