import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Tone } from '@/theme/colors';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Wider than any screen, so a closed row leaves rightward drags to iOS's back gesture.
const UNREACHABLE_DRAG_OFFSET = 10_000;

let lastOpenedRow: SwipeableMethods | null = null;

export function closeOpenRow(): void {
  lastOpenedRow?.close();
}

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

export interface SwipeableRowProps {
  /** A list that recycles the row for another item closes it by changing itemKey. */
  itemKey: string;
  /** Each must also be available without the gesture, which a screen reader cannot perform. */
  actions: SwipeAction[];
  children: ReactNode;
}

/** A row of a card that reveals actions when dragged to the left. One row is open at a time. */
export function SwipeableRow({ itemKey, actions, children }: SwipeableRowProps): ReactNode {
  const row = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [isDisplaced, setIsDisplaced] = useState(false);

  useLayoutEffect(() => {
    if (row.current === lastOpenedRow) {
      // reset skips the animation, and close reports the new state.
      row.current?.reset();
      row.current?.close();
    }
  }, [itemKey, actions.length]);

  function handleDragStart(): void {
    setIsDisplaced(true);
    if (lastOpenedRow !== row.current) {
      closeOpenRow();
    }
    lastOpenedRow = row.current;
  }

  function runAction(action: SwipeAction): void {
    row.current?.close();
    action.onPress();
  }

  function renderActions(): ReactNode {
    // Under a closed row, opaque actions would tint the card's antialiased corners.
    return (
      <XStack aria-hidden={!isOpen} opacity={isOpen || isDisplaced ? 1 : 0}>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            onPress={() => runAction(action)}
            tabIndex={isOpen ? 0 : -1}
            minWidth={72}
            alignItems="center"
            justifyContent="center"
            gap={2}
            paddingHorizontal="sm"
            backgroundColor={action.tone}
          >
            <Icon icon={action.icon} color="onPrimary" size={18} />
            <Text variant="label" weight="semibold" color="onPrimary">
              {action.label}
            </Text>
          </Touchable>
        ))}
      </XStack>
    );
  }

  return (
    <Swipeable
      ref={row}
      enabled={actions.length > 0}
      overshootRight={false}
      dragOffsetFromLeft={isOpen ? undefined : UNREACHABLE_DRAG_OFFSET}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      onSwipeableClose={() => setIsDisplaced(false)}
    >
      <YStack backgroundColor="card">{children}</YStack>
    </Swipeable>
  );
}
