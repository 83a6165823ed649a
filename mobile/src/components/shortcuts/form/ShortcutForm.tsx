import type { ReactNode } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '@/api/generated/limits';
import { AdminFormScreen } from '@/components/common/AdminFormScreen';
import { FormExitGuard } from '@/components/common/FormExitGuard';
import { MoneyFields } from '@/components/common/MoneyFields';
import { TransactionTypeControl } from '@/components/common/TransactionTypeControl';
import { FormTextField } from '@/components/ui/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { EditableShortcutFields } from '@/hooks/useShortcutWrites';
import { buildTextRules } from '@/i18n/validationRules';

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
  const form = useForm({ defaultValues: initialFields });
  const { control } = form;
  const { submitForm, isSaving, isSaved } = useFormSubmit(form, (fields) =>
    onSave({ ...fields, label: fields.label.trim() }),
  );
  const { field: type } = useController({ control, name: 'type' });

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
      <FormProvider {...form}>
        <MoneyFields
          initialCurrency={initialFields.currency}
          amountHint={t('shortcuts.amountHint')}
        />
      </FormProvider>
      {children}
      <FormExitGuard control={control} isSaved={isSaved || isDeleted} />
    </AdminFormScreen>
  );
}
