import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { space } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'aria-label'> {
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  /** A radio or a checkbox announces isSelected. A button only shows it. */
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'button',
  ...props
}: ChipProps): ReactNode {
  const color = isSelected ? 'blue' : 'text';
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      minHeight="touchTarget"
      justifyContent="center"
    >
      <XStack
        alignItems="center"
        justifyContent="center"
        gap={6}
        minWidth="touchTarget"
        minHeight={36}
        paddingHorizontal="md"
        borderRadius="full"
        backgroundColor={isSelected ? 'blueTint' : 'surfaceVariant'}
      >
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="caption" weight={isSelected ? 'semibold' : 'medium'} color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </XStack>
    </Touchable>
  );
}

export interface ChipRowProps {
  children: ReactNode;
}

/** One line of chips that scrolls under the screen's side margins. */
export function ChipRow({ children }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg }}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: space.lg }}
    >
      {children}
    </ScrollView>
  );
}
