import { XStack, YStack } from '@tamagui/stacks';
import Delete from 'lucide-react-native/icons/delete';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useFormat } from '@/i18n/useFormat';
import { playSelectionHaptic } from '@/services/haptics';
import { size, space } from '@/theme/metrics';
import type { KeypadKey } from '@/utils/amountInput';
import { NUMBER_SEPARATORS } from '@/utils/money';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COMPACT_WINDOW_HEIGHT = 830;
const KEY_LAYOUT = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: 'control',
} as const;
const NUMBER_COLUMNS: KeypadKey[][] = [
  ['1', '4', '7', 'decimal'],
  ['2', '5', '8', '0'],
  ['3', '6', '9', '00'],
];

export interface KeypadProps {
  onKeyPress: (key: KeypadKey) => void;
  submitLabel: string;
  onSubmit: () => void;
  isSubmitDisabled?: boolean;
}

export function Keypad({
  onKeyPress,
  submitLabel,
  onSubmit,
  isSubmitDisabled,
}: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const gap = isCompact ? space.xs : space.sm;

  function handlePress(key: KeypadKey): void {
    playSelectionHaptic();
    onKeyPress(key);
  }

  function renderKey(key: KeypadKey): ReactNode {
    const isOperator = key === 'backspace' || key === 'plus';
    return (
      <Touchable
        key={key}
        {...KEY_LAYOUT}
        aria-label={isOperator || key === 'decimal' ? t(`common.keypad.${key}`) : key}
        height={isCompact ? size.touchTarget : size.control}
        backgroundColor="surfaceInset"
        onPress={() => handlePress(key)}
      >
        {isOperator ? (
          <Icon icon={key === 'plus' ? Plus : Delete} size={22} />
        ) : (
          <Text variant="heading" weight="medium">
            {key === 'decimal' ? NUMBER_SEPARATORS[locale].decimal : key}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <XStack gap={gap}>
      {NUMBER_COLUMNS.map((keys) => (
        <YStack key={keys[0]} flex={1} gap={gap}>
          {keys.map(renderKey)}
        </YStack>
      ))}
      <YStack flex={1} minWidth={76} gap={gap}>
        {renderKey('backspace')}
        {renderKey('plus')}
        <Touchable
          {...KEY_LAYOUT}
          flex={1}
          backgroundColor="primary"
          disabled={isSubmitDisabled}
          onPress={onSubmit}
        >
          <Text variant="section" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
            {submitLabel}
          </Text>
        </Touchable>
      </YStack>
    </XStack>
  );
}
