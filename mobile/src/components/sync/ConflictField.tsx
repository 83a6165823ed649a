import { XStack, YStack } from '@tamagui/stacks';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type ConflictChoice, getCurrentRecord, mergeTexts } from '@/sync/conflicts';
import type { Mutation } from '@/sync/mutation';

import { useRecordText } from './useRecordText';

export interface ConflictFieldProps {
  mutation: Mutation;
  field: string;
  choice: ConflictChoice | undefined;
  onChange: (choice: ConflictChoice) => void;
}

/** Both values of one field, side by side. */
export function ConflictField({
  mutation,
  field,
  choice,
  onChange,
}: ConflictFieldProps): ReactNode {
  const { t } = useTranslation();
  const { describeField } = useRecordText();
  const { label, value: ownValue } = describeField(field, mutation.record);
  const { value: currentValue } = describeField(field, getCurrentRecord(mutation));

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
        {mergeTexts(mutation, field) !== null && <XStack>{renderOption('both')}</XStack>}
      </YStack>
    </Field>
  );
}
