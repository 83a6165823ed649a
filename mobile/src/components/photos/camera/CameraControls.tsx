import { XStack, YStack } from '@tamagui/stacks';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Circle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export const SHUTTER_SIZE = 76;

const NEXT_FLASH = { off: 'auto', auto: 'on', on: 'off' } as const;

export type Flash = keyof typeof NEXT_FLASH;

export interface FlashButtonProps {
  value: Flash;
  onChange: (value: Flash) => void;
}

/** Each press selects the next flash mode. */
export function FlashButton({ value, onChange }: FlashButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOn = value === 'on';
  return (
    <Touchable
      aria-label={t(`photos.camera.flash.${value}`)}
      onPress={() => onChange(NEXT_FLASH[value])}
    >
      <Circle width="touchTarget" height="touchTarget" backgroundColor={isOn ? 'amber' : 'card'}>
        <XStack alignItems="flex-end">
          <Icon icon={value === 'off' ? ZapOff : Zap} color={isOn ? 'media' : 'text'} />
          {value === 'auto' && (
            <Text variant="label" weight="bold">
              {t('photos.camera.autoFlashSymbol')}
            </Text>
          )}
        </XStack>
      </Circle>
    </Touchable>
  );
}

export interface ShutterButtonProps {
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton(props: ShutterButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      {...props}
      aria-label={t('photos.camera.shutter')}
      width={SHUTTER_SIZE}
      height={SHUTTER_SIZE}
      padding="xs"
      borderWidth={4}
      borderColor="onMedia"
      borderRadius="full"
    >
      <Circle flex={1} backgroundColor="onMedia" />
    </Touchable>
  );
}

/** Lines at the thirds of the viewfinder, which help to frame a later photo the same way. */
export function FramingGrid(): ReactNode {
  const band = { position: 'absolute', borderColor: 'onMedia' } as const;
  return (
    <YStack position="absolute" inset={0} opacity={0.3} pointerEvents="none">
      <YStack
        {...band}
        left="33.3%"
        right="33.3%"
        height="100%"
        borderLeftWidth={1}
        borderRightWidth={1}
      />
      <YStack
        {...band}
        top="33.3%"
        bottom="33.3%"
        width="100%"
        borderTopWidth={1}
        borderBottomWidth={1}
      />
    </YStack>
  );
}
