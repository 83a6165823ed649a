import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import {
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
} from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  flex?: number;
  /** Gives all digits one width, for columns of amounts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  flex,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  const { weight: defaultWeight, ...metrics } = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        metrics,
        {
          color: palette[color],
          flex,
          fontFamily: fontFamilies[weight ?? defaultWeight],
          fontVariant: isTabular ? ['tabular-nums'] : undefined,
          textAlign: align,
        },
        style,
      ]}
    />
  );
}
