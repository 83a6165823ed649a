import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import Svg, { Circle as SvgCircle, G, Path } from 'react-native-svg';

import { getTint, type Tone } from '@/theme/colors';
import { usePalette } from '@/theme/usePalette';

import { Icon } from './Icon';
import { Circle } from './IconCircle';

/** SVG paths on a 160 × 124 canvas: a filled outline, its accent strokes and its muted strokes. */
const SUBJECTS = {
  receipt: {
    outline: 'M52 14h48a5 5 0 0 1 5 5v81l-10-7-9 7-10-7-10 7-9-7-10 7V19a5 5 0 0 1 5-5z',
    accent: 'M76 28v16M68 36h16',
    muted: 'M60 58h32M60 70h20',
  },
  card: {
    outline: 'M41 30h72a7 7 0 0 1 7 7v48a7 7 0 0 1-7 7H41a7 7 0 0 1-7-7V37a7 7 0 0 1 7-7z',
    accent: 'M58 45a7 7 0 1 0 .1 0M46 77a12 10 0 0 1 24 0',
    muted: 'M82 48h26M82 60h16',
  },
  calendar: {
    outline: 'M48 24h58a7 7 0 0 1 7 7v60a7 7 0 0 1-7 7H48a7 7 0 0 1-7-7V31a7 7 0 0 1 7-7zM41 45h72',
    accent: 'M60 17v14M94 17v14',
    muted: 'M55 60h6M74 60h6M93 60h6M55 73h6M74 73h6M55 86h6',
  },
  chart: {
    outline: 'M44 24h66a7 7 0 0 1 7 7v58a7 7 0 0 1-7 7H44a7 7 0 0 1-7-7V31a7 7 0 0 1 7-7z',
    accent: 'M51 62l15-15 13 9 22-19',
    muted: 'M53 84v-6M67 84V68M81 84V74',
  },
  photo: {
    outline: 'M44 26h66a7 7 0 0 1 7 7v54a7 7 0 0 1-7 7H44a7 7 0 0 1-7-7V33a7 7 0 0 1 7-7z',
    accent: 'M49 80l18-22 13 14 8-8 8 9',
    muted: 'M98 42a3 3 0 1 0 .1 0',
  },
  list: {
    outline: 'M52 16h50a7 7 0 0 1 7 7v72a7 7 0 0 1-7 7H52a7 7 0 0 1-7-7V23a7 7 0 0 1 7-7z',
    accent: 'M58 36h1M58 54h1M58 72h1',
    muted: 'M70 36h26M70 54h22M70 72h14',
  },
};

export interface IllustrationProps {
  subject: keyof typeof SUBJECTS;
  /** Drawn in a badge over the subject's corner. */
  icon: LucideIcon;
  tone: Tone;
}

export function Illustration({ subject, icon, tone }: IllustrationProps): ReactNode {
  const palette = usePalette();
  const { outline, accent, muted } = SUBJECTS[subject];
  return (
    <View aria-hidden width={160} height={124}>
      <Svg width={160} height={124}>
        <SvgCircle cx={82} cy={62} r={56} fill={palette.blueTint} />
        <SvgCircle cx={22} cy={32} r={4} fill={palette.amberTint} />
        <SvgCircle cx={145} cy={28} r={6} fill={palette.violetTint} />
        <G transform="rotate(-6 76 58)" fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={outline} fill={palette.card} stroke={palette.primary} strokeWidth={2.5} />
          <Path d={accent} stroke={palette.primary} strokeWidth={4} />
          <Path d={muted} stroke={palette.surfaceVariant} strokeWidth={5} />
        </G>
      </Svg>
      <Circle
        position="absolute"
        left={93}
        top={63}
        width={42}
        height={42}
        borderWidth={2.5}
        borderColor={tone}
        backgroundColor={getTint(tone)}
      >
        <Icon icon={icon} color={tone} />
      </Circle>
    </View>
  );
}
