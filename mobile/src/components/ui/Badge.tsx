import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { getTint, type Tone } from '@/theme/colors';

import { Icon } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  // The outer stack keeps the badge at its content's width inside a column.
  return (
    <XStack>
      <XStack
        alignItems="center"
        gap="xs"
        flexShrink={1}
        paddingHorizontal="sm"
        paddingVertical={3}
        borderRadius="full"
        backgroundColor={getTint(tone)}
      >
        {icon && <Icon icon={icon} color={tone} size={12} />}
        <Text variant="label" weight="semibold" color={tone} style={{ flexShrink: 1 }}>
          {label}
        </Text>
      </XStack>
    </XStack>
  );
}
