import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ShortcutRead } from '@/api/generated/api.schemas';
import { AmountField } from '@/components/ui/AmountField';
import { FormTextField } from '@/components/ui/TextField';
import { useMe } from '@/hooks/useMe';
import { useFormat } from '@/i18n/useFormat';
import { buildTextRules } from '@/i18n/validationRules';
import { getSignedAmount, toDecimalString, toMinorUnits } from '@/utils/money';

import { CurrencyField } from './CurrencyField';
import type { FieldDescriptor } from './OnlineConflictSheet';
import { PaymentMethodField } from './PaymentMethodField';
import { TransactionTypeControl } from './TransactionTypeControl';

/** What a shortcut or a recurring rule copies into each of its transactions. */
type TransactionTemplate = Pick<
  ShortcutRead,
  'type' | 'label' | 'amount' | 'currency' | 'payment_method'
>;

type TextNamespace = 'shortcuts' | 'recurringRules';

export const AMOUNT_FIELD_GROUP: (keyof TransactionTemplate)[] = ['type', 'amount', 'currency'];

export function useTemplateDescriptors(
  textNamespace: TextNamespace,
): FieldDescriptor<TransactionTemplate>[] {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return [
    {
      fieldNames: ['label'],
      label: t(`${textNamespace}.label`),
      formatValue: (fields) => fields.label,
    },
    {
      fieldNames: AMOUNT_FIELD_GROUP,
      label: t('common.amount'),
      formatValue: (fields) =>
        formatMoney(getSignedAmount(fields), fields.currency, { showPlusSign: true }),
    },
    {
      fieldNames: ['payment_method'],
      label: t('common.paymentMethod'),
      formatValue: (fields) => t(`common.paymentMethods.${fields.payment_method}`),
    },
  ];
}

export interface TransactionTemplateFieldsProps {
  textNamespace: TextNamespace;
  maxLabelLength: number;
  /** Stays selectable even if the clinic has disabled it. */
  initialCurrency: TransactionTemplate['currency'];
  amountHint?: string;
}

/** Edits the TransactionTemplate fields of the enclosing AdminFormScreen's form. */
export function TransactionTemplateFields({
  textNamespace,
  maxLabelLength,
  initialCurrency,
  amountHint,
}: TransactionTemplateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { clinic } = useMe();
  const { control } = useFormContext<TransactionTemplate>();
  const { field: type } = useController({ control, name: 'type' });
  const { field: currency } = useController({ control, name: 'currency' });
  const { field: paymentMethod } = useController({ control, name: 'payment_method' });
  const { field: amount, fieldState: amountState } = useController({
    control,
    name: 'amount',
    rules: { validate: (value) => toMinorUnits(value) > 0 || t('errors.amountRequired') },
  });
  return (
    <>
      <TransactionTypeControl value={type.value} onChange={type.onChange} />
      <FormTextField
        control={control}
        name="label"
        rules={buildTextRules({
          maxLength: maxLabelLength,
          requiredMessage: t(`${textNamespace}.labelRequired`),
        })}
        label={t(`${textNamespace}.label`)}
        placeholder={t(`${textNamespace}.labelPlaceholder`)}
        autoComplete="off"
        enterKeyHint="done"
      />
      <AmountField
        label={t('common.amount')}
        hint={amountHint}
        error={amountState.error?.message}
        value={toMinorUnits(amount.value)}
        currency={currency.value}
        onChange={(minorUnits) => amount.onChange(toDecimalString(minorUnits))}
      />
      <CurrencyField
        label={t('common.currency')}
        currencies={[...clinic.enabled_currencies, initialCurrency]}
        value={currency.value}
        onChange={currency.onChange}
      />
      <PaymentMethodField value={paymentMethod.value} onChange={paymentMethod.onChange} />
    </>
  );
}
