import { YStack } from '@tamagui/stacks';
import { type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/theme/metrics';

// Keeps the error message or the button below the focused field above the keyboard too.
const FOCUSED_FIELD_MARGIN = size.control + 2 * space.xl;

export interface FormScrollViewProps {
  /** Stays at the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function FormScrollView({ footer, children }: FormScrollViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={Math.max(footerHeight + space.xl, FOCUSED_FIELD_MARGIN)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <YStack
          flexGrow={1}
          gap="lg"
          paddingHorizontal="lg"
          paddingBottom={footer ? space.lg : bottom + space.lg}
        >
          {children}
        </YStack>
      </KeyboardAwareScrollView>
      {footer !== undefined && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <YStack
            gap="sm"
            paddingHorizontal="lg"
            paddingTop="sm"
            paddingBottom={bottom + space.md}
            backgroundColor="background"
          >
            {footer}
          </YStack>
        </KeyboardStickyView>
      )}
    </>
  );
}
