import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ChargeRead, Currency, ShortcutRead } from '@/api/generated/api.schemas';
import { MAX_LENGTHS } from '@/api/generated/limits';
import { CurrencyField } from '@/components/common/CurrencyField';
import { FormExitGuard } from '@/components/common/FormExitGuard';
import { ReadOnlyBanner } from '@/components/common/ReadOnlyBanner';
import { NoteField } from '@/components/notes/NoteField';
import { FormPhotoField } from '@/components/photos/FormPhotoField';
import { ShortcutGrid } from '@/components/shortcuts/ShortcutGrid';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { FormTextField } from '@/components/ui/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useMe } from '@/hooks/useMe';
import { useShortcuts } from '@/hooks/useShortcuts';
import { buildTextRules } from '@/i18n/validationRules';
import type { PhotoDraft } from '@/sync/upload';
import { enqueuePhotos } from '@/sync/uploadQueue';
import { type MinorUnits, toDecimalString, toMinorUnits } from '@/utils/money';
import { trimToNull } from '@/utils/text';

interface ChargeValues {
  label: string;
  amount: MinorUnits;
  currency: Currency;
  shortcut_id: string | null;
  note: string;
  photos: PhotoDraft[];
}

export interface ChargeFormProps {
  charge: ChargeRead;
  isNew: boolean;
  onSave: (charge: ChargeRead) => Promise<void>;
}

export function ChargeForm({ charge, isNew, onSave }: ChargeFormProps): ReactNode {
  const { t } = useTranslation();
  const { clinic, isReadOnly } = useMe();
  const shortcuts = useShortcuts().data?.filter(({ type }) => type === 'income') ?? [];
  const form = useForm<ChargeValues>({
    defaultValues: {
      label: charge.label,
      amount: toMinorUnits(charge.amount),
      currency: charge.currency,
      shortcut_id: charge.shortcut_id,
      note: charge.note ?? '',
      photos: [],
    },
  });
  const { control } = form;
  const [currency, shortcutId] = useWatch({ control, name: ['currency', 'shortcut_id'] });
  const { submitForm, isSaved } = useFormSubmit(form, async ({ photos, ...values }) => {
    await onSave({
      ...charge,
      ...values,
      label: values.label.trim(),
      amount: toDecimalString(values.amount),
      note: trimToNull(values.note),
    });
    await enqueuePhotos({ type: 'charge', id: charge.id }, photos);
  });

  function applyShortcut(shortcut: ShortcutRead): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('shortcut_id', shortcut.id, options);
    form.setValue('label', shortcut.label, options);
    form.setValue('amount', toMinorUnits(shortcut.amount), options);
    form.setValue('currency', shortcut.currency, options);
  }

  return (
    <Screen>
      <FormExitGuard control={control} isSaved={isSaved} />
      <StackHeader isForm title={t(isNew ? 'charges.add' : 'charges.edit')} />
      <FormScrollView
        footer={<Button label={t('common.save')} disabled={isReadOnly} onPress={submitForm} />}
      >
        <ReadOnlyBanner />
        {isNew && shortcuts.length > 0 && (
          <ShortcutGrid shortcuts={shortcuts} selectedId={shortcutId} onSelect={applyShortcut} />
        )}
        <FormTextField
          control={control}
          name="label"
          rules={buildTextRules({
            maxLength: MAX_LENGTHS.ChargeCreate.label,
            requiredMessage: t('charges.form.labelRequired'),
          })}
          label={t('common.operation')}
          placeholder={t('charges.form.labelPlaceholder')}
          enterKeyHint="done"
        />
        <Controller
          control={control}
          name="amount"
          rules={{ validate: (amount) => amount > 0 || t('errors.amountRequired') }}
          render={({ field, fieldState }) => (
            <AmountField
              label={t('common.amount')}
              hint={t('charges.form.amountHint')}
              error={fieldState.error?.message}
              currency={currency}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {isNew && (
          <CurrencyField
            label={t('common.currency')}
            hint={t('charges.form.currencyHint')}
            currencies={clinic.enabled_currencies}
            value={currency}
            onChange={(value) => form.setValue('currency', value, { shouldDirty: true })}
          />
        )}
        <NoteField control={control} name="note" />
        <FormPhotoField control={control} name="photos" record={charge} />
      </FormScrollView>
    </Screen>
  );
}
