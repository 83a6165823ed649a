import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { logoColors } from '@/theme/colors';

export interface LogoProps {
  size?: number;
}

export function Logo({ size = 72 }: LogoProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={20} fill={logoColors.background} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M17 24l14 29 9-18" stroke={logoColors.letter} strokeWidth={7} />
        <Path d="M50 15v16M42 23h16" stroke={logoColors.cross} strokeWidth={6} />
      </G>
    </Svg>
  );
}
