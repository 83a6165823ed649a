import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecurringRuleRead } from '@/api/generated/api.schemas';
import { type FieldDescriptor, OnlineConflictSheet } from '@/components/common/OnlineConflictSheet';
import { OnlineDeleteButton } from '@/components/common/OnlineDeleteButton';
import {
  AMOUNT_FIELD_GROUP,
  useTemplateDescriptors,
} from '@/components/common/TransactionTemplateFields';
import { useOnlineEdit } from '@/hooks/useOnlineEdit';
import {
  type EditableRuleFields,
  useDeleteRule,
  useUpdateRule,
} from '@/hooks/useRecurringRuleWrites';
import { useFormat } from '@/i18n/useFormat';

import { RuleForm } from './RuleForm';
import { useScheduleFormat } from './useScheduleFormat';

export interface RuleEditorProps {
  /** The rule as it was when the screen opened. */
  rule: RecurringRuleRead;
}

export function RuleEditor({ rule }: RuleEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const formatSchedule = useScheduleFormat();
  const { id, last_generated: _lastGenerated, next_date: _nextDate, ...initialFields } = rule;
  const deletion = useDeleteRule();
  const { saveFields, conflict } = useOnlineEdit({
    initialFields,
    fieldGroup: AMOUNT_FIELD_GROUP,
    sendPatch: useUpdateRule(id).mutateAsync,
  });
  // The switches are left out: two changes to a boolean always agree.
  const descriptors: FieldDescriptor<EditableRuleFields>[] = [
    ...useTemplateDescriptors('recurringRules'),
    {
      fieldNames: ['day_of_period'],
      label: t('recurringRules.dueDay'),
      formatValue: formatSchedule,
    },
    {
      fieldNames: ['end_date'],
      label: t('recurringRules.endDate'),
      formatValue: ({ end_date: endDate }) =>
        endDate ? formatDate(endDate, 'dayMonthYear') : t('recurringRules.noEndDate'),
    },
  ];

  return (
    <RuleForm
      ruleId={id}
      initialFields={initialFields}
      isDeleted={deletion.isSuccess}
      onSave={saveFields}
    >
      <OnlineDeleteButton
        label={t('recurringRules.deletion.action')}
        confirmation={{
          title: t('recurringRules.deletion.title', { label: rule.label }),
          message: t('recurringRules.deletion.message'),
          confirmLabel: t('common.delete'),
          successMessage: t('recurringRules.deletion.done'),
        }}
        deletion={deletion}
        recordId={id}
      />
      <OnlineConflictSheet conflict={conflict} descriptors={descriptors} />
    </RuleForm>
  );
}
