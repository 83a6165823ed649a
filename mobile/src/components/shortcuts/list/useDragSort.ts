import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  clamp,
  scrollTo,
  type SharedValue,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '@/services/haptics';
import { moveItem } from '@/utils/ordering';

import { getAutoScrollVelocity } from './autoScroll';

interface Drag {
  id: string;
  /** The row's top when the drag began, relative to the viewport. */
  startTop: number;
  translationY: number;
  /** Tracked here because scroll events lag behind scrollTo. */
  scrollOffset: number;
  /** The row's top, relative to the content. */
  top: number;
}

export interface DragSortOptions {
  /** Must keep its identity between renders until the order changes. */
  ids: string[];
  rowHeight: number;
  /** The content's padding below the last row. */
  paddingBottom: number;
  onReorder: (ids: string[]) => void;
}

export interface DragSort {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  handleLayout: (event: LayoutChangeEvent) => void;
  rowHeight: number;
  /** The displayed order. It differs from ids only during a drag. */
  order: SharedValue<string[]>;
  drag: SharedValue<Drag | null>;
  /** These three are worklets, called by the gesture of the row with id. */
  startDrag: (id: string) => void;
  updateDrag: (id: string, translationY: number) => void;
  endDrag: (id: string) => void;
}

/** Reorders rows of equal height by dragging. The state stays on the UI thread until the drop. */
export function useDragSort({
  ids,
  rowHeight,
  paddingBottom,
  onReorder,
}: DragSortOptions): DragSort {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollViewRef);
  const viewportHeight = useSharedValue(0);
  const order = useSharedValue(ids);
  const drag = useSharedValue<Drag | null>(null);
  const [isDragging, setIsDragging] = useState(false);

  function positionRow(state: Omit<Drag, 'top'>): void {
    'worklet';
    const maxTop = (order.get().length - 1) * rowHeight;
    const top = clamp(state.startTop + state.translationY + state.scrollOffset, 0, maxTop);
    drag.set({ ...state, top });
    const fromIndex = order.get().indexOf(state.id);
    const toIndex = Math.round(top / rowHeight);
    if (toIndex !== fromIndex) {
      order.set(moveItem(order.get(), fromIndex, toIndex));
      scheduleOnRN(playSelectionHaptic);
    }
  }

  function handleDrop(newIds: string[]): void {
    setIsDragging(false);
    if (newIds.some((id, index) => id !== ids[index])) {
      onReorder(newIds);
    }
  }

  function startDrag(id: string): void {
    'worklet';
    if (drag.get() === null) {
      const startTop = order.get().indexOf(id) * rowHeight - scrollOffset.get();
      positionRow({ id, startTop, translationY: 0, scrollOffset: scrollOffset.get() });
      scheduleOnRN(setIsDragging, true);
    }
  }

  function updateDrag(id: string, translationY: number): void {
    'worklet';
    const state = drag.get();
    if (state?.id === id) {
      positionRow({ ...state, translationY });
    }
  }

  function endDrag(id: string): void {
    'worklet';
    if (drag.get()?.id === id) {
      drag.set(null);
      scheduleOnRN(handleDrop, order.get());
    }
  }

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const state = drag.get();
    if (state === null) {
      return;
    }
    const velocity = getAutoScrollVelocity({
      rowTop: state.startTop + state.translationY,
      rowHeight,
      viewportHeight: viewportHeight.get(),
    });
    if (velocity !== 0) {
      const maxOffset = Math.max(ids.length * rowHeight + paddingBottom - viewportHeight.get(), 0);
      const distance = velocity * (timeSincePreviousFrame ?? 0);
      const newOffset = clamp(state.scrollOffset + distance, 0, maxOffset);
      scrollTo(scrollViewRef, 0, newOffset, false);
      positionRow({ ...state, scrollOffset: newOffset });
    }
  }, false);

  useEffect(() => {
    autoScroll.setActive(isDragging);
    if (!isDragging) {
      order.set(ids);
    }
  }, [autoScroll, ids, isDragging, order]);

  function handleLayout(event: LayoutChangeEvent): void {
    viewportHeight.set(event.nativeEvent.layout.height);
  }

  return { scrollViewRef, handleLayout, rowHeight, order, drag, startDrag, updateDrag, endDrag };
}
