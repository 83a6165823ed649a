import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '@/api/generated/limits';
import { AdminFormScreen, type AdminFormScreenProps } from '@/components/common/AdminFormScreen';
import { AdminOnlySwitch } from '@/components/common/AdminOnlySwitch';
import { TransactionTemplateFields } from '@/components/common/TransactionTemplateFields';
import { RowGroup } from '@/components/ui/Card';
import type { EditableRuleFields } from '@/hooks/useRecurringRuleWrites';

import { DueCountNotice } from './DueCountNotice';
import { ScheduleFields } from './ScheduleFields';
import { StoredRuleActions } from './StoredRuleActions';

export interface RuleFormProps extends Pick<
  AdminFormScreenProps<EditableRuleFields>,
  'isDeleted' | 'onSave' | 'onSaved'
> {
  /** Set when a stored rule is edited. */
  ruleId?: string;
  initialFields: EditableRuleFields;
  /** Rendered below the fields. */
  children?: ReactNode;
}

export function RuleForm({
  ruleId,
  initialFields,
  onSave,
  children,
  ...screenProps
}: RuleFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: initialFields });
  const { control } = form;
  const { field: adminOnly } = useController({ control, name: 'admin_only' });
  const isStored = ruleId !== undefined;
  return (
    <AdminFormScreen
      {...screenProps}
      form={form}
      title={t(isStored ? 'recurringRules.editTitle' : 'recurringRules.newTitle')}
      submitNotice={<DueCountNotice control={control} ruleId={ruleId} />}
      onSave={(fields) => onSave({ ...fields, label: fields.label.trim() })}
    >
      {isStored && <StoredRuleActions control={control} ruleId={ruleId} />}
      <TransactionTemplateFields
        textNamespace="recurringRules"
        maxLabelLength={MAX_LENGTHS.RecurringRuleFields.label}
        initialCurrency={initialFields.currency}
        amountHint={isStored ? t('recurringRules.editHint') : undefined}
      />
      <ScheduleFields control={control} ruleId={ruleId} />
      <RowGroup>
        <AdminOnlySwitch
          subtitle={t(isStored ? 'recurringRules.adminOnlyEditHint' : 'common.adminOnlyHint')}
          value={adminOnly.value}
          onChange={adminOnly.onChange}
        />
      </RowGroup>
      {children}
    </AdminFormScreen>
  );
}
