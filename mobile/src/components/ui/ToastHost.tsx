import { XStack } from '@tamagui/stacks';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/stores/toast';
import { FLOATING_BUTTON_CLEARANCE, size, space } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 6_000;

/** Renders the toast that showToast sets. An error appears at the top, clear of the keyboard. */
export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(hideToast, DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, isError, action } = toast;
  const position = isError
    ? { top: insets.top + space.sm }
    : { bottom: insets.bottom + size.tabBar + FLOATING_BUTTON_CLEARANCE };

  function handleAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View
      testID="toast"
      entering={FadeIn.duration(150)}
      style={{
        position: 'absolute',
        left: space.lg,
        right: space.lg,
        zIndex: 1_000_000,
        pointerEvents: action ? 'auto' : 'none',
        ...position,
      }}
    >
      <XStack
        role="alert"
        alignItems="center"
        gap={10}
        minHeight={48}
        paddingHorizontal="lg"
        borderRadius="control"
        backgroundColor="inverseSurface"
      >
        <Icon icon={isError ? CircleAlert : CircleCheck} color="onInverseSurface" size={18} />
        <Text
          flex={1}
          weight="medium"
          color="onInverseSurface"
          style={{ paddingVertical: space.md }}
        >
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={handleAction}
            minWidth="touchTarget"
            minHeight="touchTarget"
            alignItems="flex-end"
            justifyContent="center"
          >
            <Text weight="semibold" color="inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </XStack>
    </Animated.View>
  );
}
