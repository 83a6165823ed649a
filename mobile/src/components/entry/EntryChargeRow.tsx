import { XStack, YStack } from '@tamagui/stacks';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransactionType } from '@/api/generated/api.schemas';
import { Chip } from '@/components/ui/Chip';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import type { Charge } from '@/hooks/useCharges';
import { useFormat } from '@/i18n/useFormat';
import { createAmountInput, getInputTotal } from '@/utils/amountInput';
import { type MinorUnits, toMinorUnits } from '@/utils/money';

import { type EntryFieldProps, getChargeValues, NO_CHARGE, setEntryValues } from './entryValues';

export interface EntryChargeRowProps extends EntryFieldProps {
  charge: Charge;
  type: TransactionType;
  remainder: MinorUnits;
  isSelected: boolean;
  disabled: boolean;
}

export function EntryChargeRow({
  form,
  charge,
  type,
  remainder,
  isSelected,
  disabled,
}: EntryChargeRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const hasRemainder = type === 'income' && remainder > 0;
  const amount = formatMoney(
    hasRemainder ? remainder : toMinorUnits(charge.paid_amount),
    charge.currency,
  );

  function toggleCharge(): void {
    setEntryValues(
      form,
      isSelected ? { ...NO_CHARGE, isChargeChosen: true } : getChargeValues(charge),
    );
  }

  /** An amount already typed in another currency stays, and counts as the remainder. */
  function fillRemainder(): void {
    const values = form.getValues();
    const isForeignPayment =
      values.currency !== charge.currency && getInputTotal(values.amount) > 0;
    setEntryValues(
      form,
      isForeignPayment
        ? { applied_amount: remainder }
        : { amount: createAmountInput(remainder), currency: charge.currency },
    );
  }

  return (
    <XStack alignItems="center">
      <YStack flex={1}>
        <Row
          role="checkbox"
          aria-checked={isSelected}
          title={t(type === 'income' ? 'charges.entry.payment' : 'charges.entry.refund', {
            label: charge.label,
          })}
          subtitle={t(hasRemainder ? 'charges.leftToPay' : 'charges.paid', { amount })}
          leading={
            <IconCircle
              icon={isSelected ? CircleCheck : CircleIcon}
              tone={isSelected ? 'blue' : 'slate'}
              size={36}
            />
          }
          disabled={disabled}
          onPress={toggleCharge}
        />
      </YStack>
      {isSelected && hasRemainder && (
        <YStack marginLeft={-8} paddingRight="md">
          <Chip
            isSelected
            label={t('charges.entry.fillRemainder')}
            aria-label={t('charges.entry.fillRemainderLabel', { amount })}
            onPress={fillRemainder}
          />
        </YStack>
      )}
    </XStack>
  );
}
