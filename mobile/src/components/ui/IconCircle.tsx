import { styled, View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { getTint, type Tone } from '@/theme/colors';

import { Icon } from './Icon';

export const Circle = styled(View, {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: 'full',
});

export interface IconCircleProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
}

export function IconCircle({ icon, tone, size = 40 }: IconCircleProps): ReactNode {
  return (
    <Circle width={size} height={size} backgroundColor={getTint(tone)}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </Circle>
  );
}
