import type { ReactNode } from 'react';

import { getTint, type Tone, TONES } from '@/theme/colors';
import { getInitials } from '@/utils/names';

import { Circle } from './IconCircle';
import { Text } from './Text';

const AVATAR_TONES = TONES.filter((tone) => tone !== 'red');

export interface AvatarProps {
  name: string;
  size?: number;
}

function getNameTone(name: string): Tone {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length];
}

export function Avatar({ name, size = 40 }: AvatarProps): ReactNode {
  const tone = getNameTone(name);
  return (
    <Circle aria-hidden width={size} height={size} backgroundColor={getTint(tone)}>
      <Text
        weight="semibold"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    </Circle>
  );
}
