import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { getTint, type Tone } from '@/theme/colors';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 10,
  minHeight: 'touchTarget',
  paddingHorizontal: 14,
  paddingVertical: 10,
  borderRadius: 'control',
} as const;

export interface BannerProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
  onPress?: () => void;
}

export function Banner({ icon, tone, title, message, onPress }: BannerProps): ReactNode {
  const content = (
    <>
      <Icon icon={icon} color={tone} size={16} />
      <YStack flex={1}>
        <Text variant="caption" weight="semibold" color={tone}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        )}
      </YStack>
    </>
  );
  return onPress ? (
    <Touchable {...LAYOUT} backgroundColor={getTint(tone)} onPress={onPress}>
      {content}
      <Icon icon={ChevronRight} color={tone} size={16} />
    </Touchable>
  ) : (
    <XStack {...LAYOUT} aria-live="polite" backgroundColor={getTint(tone)}>
      {content}
    </XStack>
  );
}
