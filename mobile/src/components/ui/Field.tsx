import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Text } from './Text';

export const INPUT_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 'sm',
  minHeight: 'control',
  paddingHorizontal: 14,
  borderWidth: 1,
  borderRadius: 'control',
  backgroundColor: 'card',
} as const;

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above any control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  const message = error ?? hint;
  return (
    <YStack gap={6}>
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
      {children}
      {message !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'red' : 'textSecondary'}
        >
          {message}
        </Text>
      )}
    </YStack>
  );
}
