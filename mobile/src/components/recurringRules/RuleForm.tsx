import type { ReactNode } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '@/api/generated/limits';
import { AdminFormScreen } from '@/components/common/AdminFormScreen';
import { AdminOnlySwitch } from '@/components/common/AdminOnlySwitch';
import { FormExitGuard } from '@/components/common/FormExitGuard';
import { MoneyFields } from '@/components/common/MoneyFields';
import { TransactionTypeControl } from '@/components/common/TransactionTypeControl';
import { RowGroup } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { RuleFields } from '@/hooks/useRecurringRuleWrites';
import { buildTextRules } from '@/i18n/validationRules';

import { ScheduleFields } from './ScheduleFields';
import { StoredRuleActions } from './StoredRuleActions';

export interface RuleFormProps {
  /** Set when a stored rule is edited. */
  ruleId?: string;
  initialFields: RuleFields;
  /** Closes the form without asking about unsaved changes. */
  isDeleted?: boolean;
  onSave: (fields: RuleFields) => Promise<unknown>;
  /** Rendered below the fields. */
  children?: ReactNode;
}

export function RuleForm({
  ruleId,
  initialFields,
  isDeleted = false,
  onSave,
  children,
}: RuleFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: initialFields });
  const { control } = form;
  const { field: type } = useController({ control, name: 'type' });
  const { field: adminOnly } = useController({ control, name: 'admin_only' });
  const { submitForm, isSaving, isSaved } = useFormSubmit(form, (fields) =>
    onSave({ ...fields, label: fields.label.trim() }),
  );
  const isStored = ruleId !== undefined;

  return (
    <FormProvider {...form}>
      <AdminFormScreen
        title={t(isStored ? 'recurringRules.editTitle' : 'recurringRules.newTitle')}
        submitLabel={t('common.save')}
        isSaving={isSaving}
        onSubmit={submitForm}
      >
        {isStored && <StoredRuleActions control={control} ruleId={ruleId} />}
        <TransactionTypeControl value={type.value} onChange={type.onChange} />
        <FormTextField
          control={control}
          name="label"
          rules={buildTextRules({
            maxLength: MAX_LENGTHS.RecurringRuleFields.label,
            requiredMessage: t('recurringRules.labelRequired'),
          })}
          label={t('recurringRules.label')}
          placeholder={t('recurringRules.labelPlaceholder')}
          autoComplete="off"
          enterKeyHint="done"
        />
        <MoneyFields
          initialCurrency={initialFields.currency}
          amountHint={isStored ? t('recurringRules.editHint') : undefined}
        />
        <ScheduleFields control={control} ruleId={ruleId} />
        <RowGroup>
          <AdminOnlySwitch value={adminOnly.value} onChange={adminOnly.onChange} />
        </RowGroup>
        {children}
        <FormExitGuard control={control} isSaved={isSaved || isDeleted} />
      </AdminFormScreen>
    </FormProvider>
  );
}
