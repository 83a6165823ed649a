import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import type { ThemePreference } from '@/api/generated/api.schemas';
import { type Palette, palettes } from '@/theme/colors';

const WIDTH = 90;
const HEIGHT = 120;
const TILES = [
  { x: 8, tone: 'blue' },
  { x: 34, tone: 'violet' },
  { x: 60, tone: 'pink' },
] as const;

function TodayMiniature({ palette }: { palette: Palette }): ReactNode {
  return (
    <G strokeLinecap="round" strokeWidth={3}>
      <Rect width={WIDTH} height={HEIGHT} fill={palette.background} />
      <Path d="M12 15h22" stroke={palette.text} strokeWidth={6} />
      <Rect x={8} y={25} width={74} height={26} rx={6} fill={palette.card} />
      <Path d="M38 34h14M42 43h10" stroke={palette.green} />
      <Path d="M62 34h12M66 43h8" stroke={palette.text} />
      {TILES.map(({ x, tone }) => (
        <G key={tone}>
          <Rect x={x} y={56} width={22} height={22} rx={5} fill={palette.card} />
          <Circle cx={x + 7} cy={63} r={3.5} fill={palette[tone]} />
          <Path d={`M${x + 5} 72h11`} stroke={palette.border} />
        </G>
      ))}
      <Rect x={8} y={83} width={74} height={44} rx={6} fill={palette.card} />
      <Path d="M16 34h8M16 43h8M16 93h36M16 102h26M16 111h32" stroke={palette.border} />
      <Circle cx={72} cy={104} r={7} fill={palette.primary} />
    </G>
  );
}

export interface ThemeThumbnailProps {
  theme: ThemePreference;
}

/** A drawing of Today in theme. The system theme is split diagonally into light and dark. */
export function ThemeThumbnail({ theme }: ThemeThumbnailProps): ReactNode {
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <TodayMiniature palette={theme === 'dark' ? palettes.dark : palettes.light} />
        {theme === 'system' && (
          <>
            <Defs>
              <ClipPath id="darkHalf">
                <Path d={`M${WIDTH} 0V${HEIGHT}H0z`} />
              </ClipPath>
            </Defs>
            <G clipPath="url(#darkHalf)">
              <TodayMiniature palette={palettes.dark} />
            </G>
          </>
        )}
      </Svg>
    </View>
  );
}
