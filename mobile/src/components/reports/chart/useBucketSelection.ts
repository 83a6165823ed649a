import { useEffect, useState } from 'react';
import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { playSelectionHaptic } from '@/services/haptics';

const DRAG_THRESHOLD = 8;
const HOLD_DELAY_MS = 200;
const DESELECT_DELAY_MS = 2_000;

export interface BucketSelection {
  selectedIndex: number | null;
  gesture: ComposedGesture;
}

/**
 * A tap, a hold or a horizontal drag selects the bucket under the finger, until shortly after the
 * finger lifts. A vertical drag activates no gesture, so the screen scrolls.
 */
export function useBucketSelection(findNearestBucket: (x: number) => number): BucketSelection {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [isDragging, setIsDragging] = useState(false);

  function selectBucket({ x }: { x: number }): void {
    setSelectedIndex(findNearestBucket(x));
  }

  function startDrag(event: { x: number }): void {
    setIsDragging(true);
    selectBucket(event);
  }

  function endDrag(): void {
    setIsDragging(false);
  }

  useEffect(() => {
    if (selectedIndex !== null) {
      playSelectionHaptic();
    }
  }, [selectedIndex]);

  useEffect(() => {
    if (selectedIndex !== null && !isDragging) {
      const timer = setTimeout(() => setSelectedIndex(null), DESELECT_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [selectedIndex, isDragging]);

  const horizontalDrag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: startDrag,
    onUpdate: selectBucket,
    onDeactivate: endDrag,
  });
  const dragAfterHold = usePanGesture({
    disableReanimated: true,
    activateAfterLongPress: HOLD_DELAY_MS,
    onActivate: startDrag,
    onUpdate: selectBucket,
    onDeactivate: endDrag,
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: selectBucket,
  });
  return { selectedIndex, gesture: useCompetingGestures(horizontalDrag, dragAfterHold, tap) };
}
