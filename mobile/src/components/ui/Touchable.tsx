import { View, type ViewProps } from '@tamagui/core';
import type { ReactNode } from 'react';

export interface TouchableProps extends Omit<ViewProps, 'onPress'> {
  onPress: () => void;
}

/** The base of every control: a stack with a role, a pressed state and a disabled state. */
export function Touchable({ disabled = false, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <View
      role="button"
      tabIndex={0}
      disabled={disabled}
      aria-disabled={disabled}
      opacity={disabled ? 0.4 : '1 press:0.6'}
      onPress={() => onPress()}
      {...props}
    />
  );
}
