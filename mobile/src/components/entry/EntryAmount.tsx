import { XStack } from '@tamagui/stacks';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountDisplay } from '@/components/ui/AmountDisplay';
import { Chip } from '@/components/ui/Chip';
import { Circle } from '@/components/ui/IconCircle';
import { OptionSheet } from '@/components/ui/OptionList';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';
import { getInputTotal } from '@/utils/amountInput';
import { CURRENCY_SYMBOLS, listSelectableCurrencies } from '@/utils/money';

import { type EntryFieldProps, setEntryValues } from './entryValues';

export function EntryAmount({ form }: EntryFieldProps): ReactNode {
  const { t } = useTranslation();
  const { clinic } = useMe();
  const { control } = form;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [type, currency] = useWatch({ control, name: ['type', 'currency'] });
  const { value: amount } = useController({
    control,
    name: 'amount',
    rules: { validate: (input) => getInputTotal(input) > 0 || t('errors.amountRequired') },
  }).field;
  // Fields that are edited in sheets have no visible place of their own for an error.
  const { errors } = useFormState({ control });
  const amountError = getInputTotal(amount) === 0 ? errors.amount : undefined;
  const error = amountError ?? errors.occurred_at ?? errors.operation_label ?? errors.note;

  const options = listSelectableCurrencies(clinic.enabled_currencies, currency).map((value) => ({
    value,
    label: t(`common.currencies.${value}`),
    description: value,
    leading: (
      <Circle aria-hidden width={40} height={40} backgroundColor="blueTint">
        <Text variant="section" color="blue">
          {CURRENCY_SYMBOLS[value]}
        </Text>
      </Circle>
    ),
  }));

  return (
    <XStack alignItems="center" gap="md">
      <Chip
        isSelected
        label={currency}
        aria-label={`${t('common.currency')}: ${currency}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      <AmountDisplay
        input={amount}
        currency={currency}
        color={type === 'income' ? 'green' : 'red'}
        error={error?.message}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('common.currency')}
        options={options}
        value={currency}
        onChange={(value) => setEntryValues(form, { currency: value })}
      />
    </XStack>
  );
}
