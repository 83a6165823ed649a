import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <XStack
      role="radiogroup"
      aria-label={label}
      paddingHorizontal={3}
      borderRadius="control"
      backgroundColor="surfaceVariant"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            flex={1}
            minHeight="touchTarget"
            paddingVertical={3}
          >
            <YStack
              flexGrow={1}
              justifyContent="center"
              paddingHorizontal={2}
              borderRadius={11}
              backgroundColor={isSelected ? 'surfaceRaised' : 'transparent'}
            >
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </YStack>
          </Touchable>
        );
      })}
    </XStack>
  );
}
