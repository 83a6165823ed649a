import type { ComponentPropsWithRef, ReactNode } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { size } from '@/theme/metrics';
import { fontFamilies, MAX_FONT_SCALE, textVariants } from '@/theme/typography';
import { useAppColorScheme, usePalette } from '@/theme/usePalette';
import { removeUnstorableCharacters } from '@/utils/text';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

/** The unframed input inside TextField and SearchField. */
export function TextInput({ onChangeText, style, ...props }: TextInputProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeTextInput
      keyboardAppearance={useAppColorScheme()}
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onChangeText={(text) => onChangeText?.(removeUnstorableCharacters(text))}
      {...props}
      style={[
        {
          flex: 1,
          minWidth: 0,
          minHeight: size.touchTarget,
          paddingHorizontal: 0,
          color: palette.text,
          fontFamily: fontFamilies.regular,
          fontSize: textVariants.body.fontSize,
        },
        props.multiline && {
          minHeight: 104,
          maxHeight: 200,
          paddingVertical: 14,
          textAlignVertical: 'top',
        },
        style,
      ]}
    />
  );
}
