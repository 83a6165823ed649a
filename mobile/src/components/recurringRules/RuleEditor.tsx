import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecurringRuleRead } from '@/api/generated/api.schemas';
import {
  type FieldDescription,
  OnlineConflictSheet,
} from '@/components/common/OnlineConflictSheet';
import { OnlineDeleteButton } from '@/components/common/OnlineDeleteButton';
import { useOnlineEdit } from '@/hooks/useOnlineEdit';
import { type RuleFields, useDeleteRule, useUpdateRule } from '@/hooks/useRecurringRuleWrites';
import { useFormat } from '@/i18n/useFormat';
import { getSignedAmount } from '@/utils/money';

import { RuleForm } from './RuleForm';
import { useScheduleFormat } from './useScheduleFormat';

export interface RuleEditorProps {
  /** The rule as it was when the screen opened. */
  rule: RecurringRuleRead;
}

export function RuleEditor({ rule }: RuleEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const formatSchedule = useScheduleFormat();
  const { id, last_generated: _lastGenerated, next_date: _nextDate, ...initialFields } = rule;
  const deletion = useDeleteRule();
  const { saveFields, conflict } = useOnlineEdit({
    initialFields,
    fieldGroup: ['type', 'amount', 'currency'],
    sendPatch: useUpdateRule(id).mutateAsync,
  });

  // The switches are left out: two changes to a boolean always agree.
  function describeFields(fields: RuleFields): FieldDescription[] {
    const amount = formatMoney(getSignedAmount(fields), fields.currency, { showPlusSign: true });
    const method = t(`common.paymentMethods.${fields.payment_method}`);
    const endDate = fields.end_date
      ? formatDate(fields.end_date, 'dayMonthYear')
      : t('recurringRules.noEndDate');
    return [
      { name: 'label', label: t('recurringRules.label'), value: fields.label },
      { name: 'amount', label: t('common.amount'), value: amount },
      { name: 'payment_method', label: t('common.paymentMethod'), value: method },
      { name: 'day_of_period', label: t('recurringRules.dueDay'), value: formatSchedule(fields) },
      { name: 'end_date', label: t('recurringRules.endDate'), value: endDate },
    ];
  }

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
        }}
        successMessage={t('recurringRules.deletion.done')}
        deletion={deletion}
        recordId={id}
      />
      <OnlineConflictSheet conflict={conflict} describeFields={describeFields} />
    </RuleForm>
  );
}
