import { Theme } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme/metrics';
import { ColorSchemeContext } from '@/theme/usePalette';
import type { Size } from '@/utils/zoom';

// On iOS, a back swipe from anywhere on the screen would take over paging and panning.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export interface MediaScreenProps {
  children?: ReactNode;
}

/** The root of the camera, the viewer and the comparison, which are dark in both themes. */
export function MediaScreen({ children }: MediaScreenProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Theme name="dark">
        <YStack
          flex={1}
          paddingTop={top}
          paddingBottom={Math.max(bottom, space.md)}
          backgroundColor="media"
        >
          {isFocused && <StatusBar style="light" />}
          {children}
        </YStack>
      </Theme>
    </ColorSchemeContext>
  );
}

export interface MeasuredAreaProps {
  children: (size: Size) => ReactNode;
}

/** Fills the remaining height, and centers children once its size is known. */
export function MeasuredArea({ children }: MeasuredAreaProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="measured-area"
      style={{ flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen can report an empty layout.
        if (layout.width > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {size && children(size)}
    </View>
  );
}
