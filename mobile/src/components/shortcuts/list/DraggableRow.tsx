import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import type { DragSort } from './useDragSort';

const TIMING = { duration: 160 };

export interface DraggableRowProps {
  id: string;
  index: number;
  dragSort: Pick<DragSort, 'order' | 'drag' | 'rowHeight'>;
  children: ReactNode;
}

/** A card that follows the pointer while it is dragged, and otherwise moves to its index. */
export function DraggableRow({ id, index, dragSort, children }: DraggableRowProps): ReactNode {
  const { order, drag, rowHeight } = dragSort;
  const { card, primary } = usePalette();
  // Derived as numbers, so that a drag recomputes the style only of the rows that move.
  const draggedTop = useDerivedValue(() => {
    const state = drag.get();
    return state?.id === id ? state.top : null;
  });
  const restingTop = useDerivedValue(() => {
    // A new row renders once before order contains its id.
    const displayedIndex = order.get().indexOf(id);
    return (displayedIndex === -1 ? index : displayedIndex) * rowHeight;
  });
  const animatedStyle = useAnimatedStyle(() => {
    const isDragged = draggedTop.get() !== null;
    return {
      zIndex: isDragged ? 1 : 0,
      borderColor: isDragged ? primary : card,
      transform: [
        { translateY: draggedTop.get() ?? withTiming(restingTop.get(), TIMING) },
        { scale: withTiming(isDragged ? 1.03 : 1, TIMING) },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          left: 0,
          right: 0,
          height: rowHeight - space.sm,
          flexDirection: 'row',
          borderWidth: 2,
          borderRadius: radius.tile,
          backgroundColor: card,
        },
        animatedStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}
