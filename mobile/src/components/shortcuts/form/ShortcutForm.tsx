import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '@/api/generated/limits';
import { AdminFormScreen } from '@/components/common/AdminFormScreen';
import { CurrencyField } from '@/components/common/CurrencyField';
import { FormExitGuard } from '@/components/common/FormExitGuard';
import { PaymentMethodField } from '@/components/common/PaymentMethodField';
import { TransactionTypeControl } from '@/components/common/TransactionTypeControl';
import { AmountField } from '@/components/ui/AmountField';
import { FormTextField } from '@/components/ui/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useMe } from '@/hooks/useMe';
import type { EditableShortcutFields } from '@/hooks/useShortcutWrites';
import { buildTextRules } from '@/i18n/validationRules';
import { toDecimalString, toMinorUnits } from '@/utils/money';

import { ShortcutAppearance } from './ShortcutAppearance';

export interface ShortcutFormProps {
  title: string;
  initialFields: EditableShortcutFields;
  /** Closes the form without asking about unsaved changes. */
  isDeleted?: boolean;
  onSave: (fields: EditableShortcutFields) => Promise<unknown>;
  /** Rendered below the fields. */
  children?: ReactNode;
}

export function ShortcutForm({
  title,
  initialFields,
  isDeleted = false,
  onSave,
  children,
}: ShortcutFormProps): ReactNode {
  const { t } = useTranslation();
  const { clinic } = useMe();
  const form = useForm({ defaultValues: initialFields });
  const { control } = form;
  const { submitForm, isSaving, isSaved } = useFormSubmit(form, (fields) =>
    onSave({ ...fields, label: fields.label.trim() }),
  );
  const { field: type } = useController({ control, name: 'type' });
  const { field: currency } = useController({ control, name: 'currency' });
  const { field: paymentMethod } = useController({ control, name: 'payment_method' });
  const { field: amount, fieldState: amountState } = useController({
    control,
    name: 'amount',
    rules: { validate: (value) => toMinorUnits(value) > 0 || t('errors.amountRequired') },
  });

  return (
    <AdminFormScreen
      title={title}
      submitLabel={t('common.save')}
      isSaving={isSaving}
      onSubmit={submitForm}
    >
      <ShortcutAppearance control={control} />
      <TransactionTypeControl value={type.value} onChange={type.onChange} />
      <FormTextField
        control={control}
        name="label"
        rules={buildTextRules({
          maxLength: MAX_LENGTHS.ShortcutFields.label,
          requiredMessage: t('shortcuts.labelRequired'),
        })}
        label={t('shortcuts.label')}
        placeholder={t('shortcuts.labelPlaceholder')}
        autoComplete="off"
        enterKeyHint="done"
      />
      <AmountField
        label={t('common.amount')}
        hint={t('shortcuts.amountHint')}
        error={amountState.error?.message}
        value={toMinorUnits(amount.value)}
        currency={currency.value}
        onChange={(minorUnits) => amount.onChange(toDecimalString(minorUnits))}
      />
      <CurrencyField
        label={t('common.currency')}
        currencies={[...clinic.enabled_currencies, initialFields.currency]}
        value={currency.value}
        onChange={currency.onChange}
      />
      <PaymentMethodField value={paymentMethod.value} onChange={paymentMethod.onChange} />
      {children}
      <FormExitGuard control={control} isSaved={isSaved || isDeleted} />
    </AdminFormScreen>
  );
}
