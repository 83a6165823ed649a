import { XStack, YStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from './IconButton';

export interface ClearableFieldProps {
  hasValue: boolean;
  clearLabel: string;
  onClear: () => void;
  children: ReactNode;
}

/** Puts a button that removes the value beside an optional field. */
export function ClearableField({
  hasValue,
  clearLabel,
  onClear,
  children,
}: ClearableFieldProps): ReactNode {
  return (
    <XStack alignItems="flex-end" gap="sm">
      <YStack flex={1}>{children}</YStack>
      {hasValue && (
        <YStack height="control" justifyContent="center">
          <IconButton icon={X} label={clearLabel} color="textSecondary" onPress={onClear} />
        </YStack>
      )}
    </XStack>
  );
}
