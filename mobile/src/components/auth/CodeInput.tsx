import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import type { ColorName } from '@/theme/colors';
import { CODE_LENGTH, parseCodeInput } from '@/utils/codeInput';

export interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Six cells under one invisible input, so that paste and autofill enter the whole code. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();

  function getBorderColor(index: number): ColorName {
    if (hasError) {
      return 'red';
    }
    return index === value.length ? 'primary' : 'border';
  }

  return (
    <XStack gap="sm">
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <YStack
          key={index}
          aria-hidden
          flex={1}
          height={60}
          alignItems="center"
          justifyContent="center"
          borderWidth={1.5}
          borderColor={getBorderColor(index)}
          borderRadius="control"
          backgroundColor="card"
        >
          <Text variant="heading">{value[index]}</Text>
        </YStack>
      ))}
      <TextInput
        aria-label={t('auth.code.label')}
        value={value}
        onChangeText={(text) => onChange(parseCodeInput(text, value))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        // iOS sends no touches to a view whose opacity is 0.01 or less.
        style={[StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }]}
      />
    </XStack>
  );
}
