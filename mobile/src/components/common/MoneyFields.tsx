import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Currency, PaymentMethod } from '@/api/generated/api.schemas';
import { AmountField } from '@/components/ui/AmountField';
import { useMe } from '@/hooks/useMe';
import { toDecimalString, toMinorUnits } from '@/utils/money';

import { CurrencyField } from './CurrencyField';
import { PaymentMethodField } from './PaymentMethodField';

interface MoneyValues {
  amount: string;
  currency: Currency;
  payment_method: PaymentMethod;
}

export interface MoneyFieldsProps {
  /** Stays selectable even if the clinic has disabled it. */
  initialCurrency: Currency;
  amountHint?: string;
}

/** The amount, currency and payment_method fields of the enclosing FormProvider's form. */
export function MoneyFields({ initialCurrency, amountHint }: MoneyFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { clinic } = useMe();
  const currency = useController<MoneyValues, 'currency'>({ name: 'currency' }).field;
  const method = useController<MoneyValues, 'payment_method'>({ name: 'payment_method' }).field;
  const amount = useController<MoneyValues, 'amount'>({
    name: 'amount',
    rules: { validate: (value) => toMinorUnits(value) > 0 || t('errors.amountRequired') },
  });
  return (
    <>
      <AmountField
        label={t('common.amount')}
        hint={amountHint}
        error={amount.fieldState.error?.message}
        value={toMinorUnits(amount.field.value)}
        currency={currency.value}
        onChange={(minorUnits) => amount.field.onChange(toDecimalString(minorUnits))}
      />
      <CurrencyField
        label={t('common.currency')}
        currencies={[...clinic.enabled_currencies, initialCurrency]}
        value={currency.value}
        onChange={currency.onChange}
      />
      <PaymentMethodField value={method.value} onChange={method.onChange} />
    </>
  );
}
