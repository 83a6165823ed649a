import { Sheet as TamaguiSheet } from '@tamagui/sheet';
import { XStack, YStack } from '@tamagui/stacks';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Keyboard, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { useSheetStackEntry } from './SheetProvider';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Shown above the title, in place of the close button. */
  icon?: ReactNode;
  /** Fills the screen's height and does not scroll, for content that has its own list. */
  isFullHeight?: boolean;
  /** False while a task runs: the user then cannot close the sheet in any way. */
  isDismissible?: boolean;
  /** Rendered in a portal: it can use the stores and `router`, but no context of the screen. */
  children: ReactNode;
}

function SheetContent({
  isTopmost,
  title,
  icon,
  isFullHeight,
  isDismissible = true,
  onClose,
  children,
}: SheetProps & { isTopmost: boolean }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight = useWindowDimensions().height - insets.top - space.lg;
  return (
    <YStack
      aria-hidden={!isTopmost}
      onAccessibilityEscape={isDismissible ? onClose : undefined}
      maxHeight={maxHeight}
      height={isFullHeight ? maxHeight : undefined}
      paddingBottom={Math.max(keyboardHeight, insets.bottom)}
    >
      <YStack gap="md" paddingHorizontal="lg" paddingTop={icon ? 'xl' : 'md'} paddingBottom="sm">
        {icon}
        <XStack alignItems="center" gap="sm">
          <Text role="heading" variant="heading" flex={1}>
            {title}
          </Text>
          {!icon && (
            <IconButton
              icon={X}
              label={t('common.close')}
              backgroundColor="surfaceInset"
              disabled={!isDismissible}
              onPress={onClose}
            />
          )}
        </XStack>
      </YStack>
      {isFullHeight ? (
        <YStack flex={1} gap="md" paddingHorizontal="lg">
          {children}
        </YStack>
      ) : (
        <TamaguiSheet.ScrollView keyboardShouldPersistTaps="handled">
          <YStack gap="md" paddingHorizontal="lg" paddingTop="xs" paddingBottom="lg">
            {children}
          </YStack>
        </TamaguiSheet.ScrollView>
      )}
    </YStack>
  );
}

export function Sheet(props: SheetProps): ReactNode {
  const { onClose, title, isFullHeight, isDismissible = true } = props;
  // A notification or a link can open another screen, which the portal would cover.
  const isOpen = useIsFocused() && props.isOpen;
  const { isTopmost } = useSheetStackEntry(isOpen);
  const transition = useReducedMotion() ? 'instant' : 'quick';
  // Tamagui mounts the content of a sheet that was never opened, which would focus its input.
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) {
    setHasOpened(true);
  }
  const handleBackPress = useEffectEvent(() => {
    if (isDismissible) {
      onClose();
    }
    return true;
  });
  const handleOpen = useEffectEvent(() => {
    AccessibilityInfo.announceForAccessibility(title);
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  });

  useEffect(() => {
    if (isOpen) {
      handleOpen();
      const listener = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
      return () => listener.remove();
    }
  }, [isOpen]);

  if (!hasOpened) {
    return null;
  }
  return (
    <TamaguiSheet
      modal
      aria-label={title}
      open={isOpen}
      onOpenChange={(shouldOpen: boolean) => !shouldOpen && onClose()}
      snapPointsMode="fit"
      dismissOnSnapToBottom
      dismissOnOverlayPress={isDismissible}
      disableDrag={isFullHeight || !isDismissible}
      unmountChildrenWhenHidden
      transition={transition}
    >
      <TamaguiSheet.Overlay
        transition={transition}
        backgroundColor="scrim"
        opacity="1 enter:0 exit:0"
      />
      <TamaguiSheet.Container>
        <TamaguiSheet.Background backgroundColor="card" borderRadius="sheet" />
        <SheetContent {...props} isTopmost={isTopmost} />
      </TamaguiSheet.Container>
    </TamaguiSheet>
  );
}
