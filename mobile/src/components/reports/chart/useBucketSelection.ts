import { useEffect, useMemo, useState } from 'react';
import {
  type ComposedGesture,
  type PanGestureConfig,
  type TapGestureConfig,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { playSelectionHaptic } from '@/services/haptics';
import { findNearestBucket, type PlotArea } from '@/utils/chartLayout';

const DRAG_THRESHOLD = 8;
const HOLD_DELAY_MS = 200;
const DESELECT_DELAY_MS = 2_000;

export interface BucketSelection {
  selectedIndex: number | null;
  gesture: ComposedGesture;
}

interface GestureConfigs {
  horizontalDrag: PanGestureConfig;
  dragAfterHold: PanGestureConfig;
  tap: TapGestureConfig;
}

function buildGestureConfigs(
  onTouch: (event: { x: number }) => void,
  onDraggingChange: (isDragging: boolean) => void,
): GestureConfigs {
  const drag: PanGestureConfig = {
    disableReanimated: true,
    onActivate(event) {
      onDraggingChange(true);
      onTouch(event);
    },
    onUpdate: onTouch,
    onDeactivate: () => onDraggingChange(false),
  };
  return {
    horizontalDrag: {
      ...drag,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    },
    dragAfterHold: { ...drag, activateAfterLongPress: HOLD_DELAY_MS },
    tap: { disableReanimated: true, maxDistance: DRAG_THRESHOLD, onActivate: onTouch },
  };
}

/**
 * A tap, a hold or a horizontal drag selects the bucket under the finger, until shortly after the
 * finger lifts. A vertical drag activates no gesture, so the screen scrolls.
 */
export function useBucketSelection(
  { left, right }: PlotArea,
  bucketCount: number,
): BucketSelection {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [isDragging, setIsDragging] = useState(false);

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

  // A new config object resets its handler, which must not happen on each render of a drag.
  const configs = useMemo(
    () =>
      buildGestureConfigs(
        ({ x }) => setSelectedIndex(findNearestBucket(x, { left, right }, bucketCount)),
        setIsDragging,
      ),
    [left, right, bucketCount],
  );
  const gesture = useCompetingGestures(
    usePanGesture(configs.horizontalDrag),
    usePanGesture(configs.dragAfterHold),
    useTapGesture(configs.tap),
  );
  return { selectedIndex, gesture };
}
