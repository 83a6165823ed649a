import { XStack, YStack } from '@tamagui/stacks';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ConflictChoice } from '@/sync/conflicts';

export interface ConflictOptionsProps {
  label: string;
  /** The user's value. Null is an empty field. */
  ownValue: string | null;
  /** The teammate's value, which the server has stored. */
  currentValue: string | null;
  canKeepBoth?: boolean;
  choice: ConflictChoice | undefined;
  onChange: (choice: ConflictChoice) => void;
}

/** Both values of a conflicting field, side by side. */
export function ConflictOptions({
  label,
  ownValue,
  currentValue,
  canKeepBoth = false,
  choice,
  onChange,
}: ConflictOptionsProps): ReactNode {
  const { t } = useTranslation();

  function renderOption(option: ConflictChoice, value?: string | null): ReactNode {
    const isSelected = option === choice;
    const color = isSelected ? 'blue' : 'textSecondary';
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option)}
        flex={1}
        gap={6}
        padding="md"
        borderWidth={2}
        borderRadius="tile"
        borderColor={isSelected ? 'primary' : 'surfaceInset'}
        backgroundColor={isSelected ? 'blueTint' : 'surfaceInset'}
      >
        <XStack alignItems="center" gap={6}>
          <Icon icon={isSelected ? CircleCheck : CircleIcon} color={color} size={16} />
          <Text flex={1} variant="caption" weight="semibold" color={color}>
            {t(`sync.conflict.${option}`)}
          </Text>
        </XStack>
        {value !== undefined && (
          <Text weight="medium" color={value === null ? 'textSecondary' : 'text'}>
            {value ?? t('sync.conflict.empty')}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Field label={label}>
      <YStack role="radiogroup" aria-label={label} gap="sm">
        <XStack gap="sm">
          {renderOption('mine', ownValue)}
          {renderOption('theirs', currentValue)}
        </XStack>
        {canKeepBoth && <XStack>{renderOption('both')}</XStack>}
      </YStack>
    </Field>
  );
}
