import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampZoom, NO_ZOOM, scaleZoom, type Zoom, type ZoomBounds } from '@/utils/zoom';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_DURATION_MS = 200;
const MAX_TAP_DISTANCE = 24;

export interface ZoomState {
  zoom: SharedValue<Zoom>;
  isZoomed: boolean;
}

/** Views that share one ZoomState zoom and pan together. */
export function useZoomState(): ZoomState {
  const zoom = useSharedValue(NO_ZOOM);
  const [isZoomed, setIsZoomed] = useState(false);
  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (current, previous) => {
      if (current !== (previous ?? false)) {
        scheduleOnRN(setIsZoomed, current);
      }
    },
  );
  return { zoom, isZoomed };
}

export interface ZoomableViewProps extends ZoomState {
  bounds: ZoomBounds;
  children: ReactNode;
}

/** Zooms its children on a pinch or a double tap, and pans them while they are zoomed. */
export function ZoomableView({ zoom, isZoomed, bounds, children }: ZoomableViewProps): ReactNode {
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, bounds));
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, bounds));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const target =
        zoom.get().scale > 1 ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, bounds);
      zoom.set(withTiming({ ...target }, { duration: DOUBLE_TAP_DURATION_MS }));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ ...bounds.viewport, overflow: 'hidden' }}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
