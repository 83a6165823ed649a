import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, textVariants } from '@/theme/typography';

import { Text, type TextProps } from './Text';

// Advance widths of Inter Bold, in ems.
const DIGIT_WIDTH = 0.68;
const SEPARATOR_WIDTH = 0.32;

export interface FittedTextProps extends Omit<TextProps, 'children' | 'style'> {
  children: string;
}

function estimateWidthInEms(text: string): number {
  return [...text].reduce(
    (sum, character) => sum + ('., '.includes(character) ? SEPARATOR_WIDTH : DIGIT_WIDTH),
    0,
  );
}

/** A one-line amount that shrinks to the width given by its parent column, or by `flex`. */
export function FittedText({
  children,
  variant = 'body',
  flex,
  ...props
}: FittedTextProps): ReactNode {
  const [width, setWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { fontSize, letterSpacing } = textVariants[variant];
  const naturalWidth = estimateWidthInEms(children) * fontSize * fontScale;
  const scale = width > 0 ? Math.min(1, width / naturalWidth) : 1;
  return (
    <View style={{ flex }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Text
        {...props}
        variant={variant}
        numberOfLines={1}
        style={{ fontSize: fontSize * scale, letterSpacing: letterSpacing * scale }}
      >
        {children}
      </Text>
    </View>
  );
}
