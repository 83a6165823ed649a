import { XStack, YStack } from '@tamagui/stacks';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TransactionType } from '@/api/generated/api.schemas';
import { Chip } from '@/components/ui/Chip';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Charge } from '@/hooks/useCharges';
import { useFormat } from '@/i18n/useFormat';
import { createAmountInput, getInputTotal } from '@/utils/amountInput';
import { getBalanceWithout } from '@/utils/chargeBalances';
import { toMinorUnits } from '@/utils/money';

import {
  type EntryFieldProps,
  getChargeOperation,
  getChargeValues,
  NO_CHARGE,
  setEntryValues,
} from './entryValues';

interface RemainderTextProps extends EntryFieldProps {
  charge: Charge;
  transactionId: string;
}

/** What is left of the selected charge, or by how much the entered amount exceeds it. */
function RemainderText({
  form: { control },
  charge,
  transactionId,
}: RemainderTextProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [input, currency, appliedAmount] = useWatch({
    control,
    name: ['amount', 'currency', 'applied_amount'],
  });
  const remainder = getBalanceWithout(charge, transactionId);
  const remainderKey =
    transactionId in charge.payments ? 'charges.entry.leftWithoutPayment' : 'charges.leftToPay';
  const excess = (currency === charge.currency ? getInputTotal(input) : appliedAmount) - remainder;
  return excess > 0 ? (
    <Text variant="caption" weight="medium" color="amber">
      {t('charges.entry.excess', { amount: formatMoney(excess, charge.currency) })}
    </Text>
  ) : (
    <Text variant="caption" color="textSecondary">
      {t(remainderKey, { amount: formatMoney(remainder, charge.currency) })}
    </Text>
  );
}

export interface EntryChargeRowProps extends RemainderTextProps {
  type: TransactionType;
  isSelected: boolean;
  disabled: boolean;
}

export function EntryChargeRow({
  form,
  charge,
  type,
  transactionId,
  isSelected,
  disabled,
}: EntryChargeRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const remainder = getBalanceWithout(charge, transactionId);
  const hasRemainder = type === 'income' && remainder > 0;
  const amount = formatMoney(
    hasRemainder ? remainder : toMinorUnits(charge.paid_amount),
    charge.currency,
  );

  /** An empty operation and the currency of an empty amount are taken from the charge. */
  function selectCharge(): void {
    const values = form.getValues();
    setEntryValues(form, {
      ...getChargeValues(charge),
      ...(values.operation_label.trim() === '' && getChargeOperation(charge)),
      ...(getInputTotal(values.amount) === 0 && { currency: charge.currency }),
    });
  }

  function deselectCharge(): void {
    setEntryValues(form, { ...NO_CHARGE, isChargeChosen: true });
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
          subtitle={
            isSelected && hasRemainder ? (
              <RemainderText form={form} charge={charge} transactionId={transactionId} />
            ) : (
              t(hasRemainder ? 'charges.leftToPay' : 'charges.paid', { amount })
            )
          }
          leading={
            <IconCircle
              icon={isSelected ? CircleCheck : CircleIcon}
              tone={isSelected ? 'blue' : 'slate'}
              size={36}
            />
          }
          disabled={disabled}
          onPress={isSelected ? deselectCharge : selectCharge}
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
