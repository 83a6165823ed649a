import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { RuleForm } from '@/components/recurringRules/RuleForm';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useMe } from '@/hooks/useMe';
import { useCreateRule } from '@/hooks/useRecurringRuleWrites';
import { getDayOfPeriod } from '@/utils/recurringRules';

export default function NewRuleScreen(): ReactNode {
  const { clinic } = useMe();
  const { today } = useClinicTime();
  const [id] = useState(randomUUID);
  const creation = useCreateRule();
  return (
    <RuleForm
      initialFields={{
        label: '',
        type: 'expense',
        amount: '0.00',
        currency: clinic.default_currency,
        payment_method: 'transfer',
        frequency: 'monthly',
        day_of_period: getDayOfPeriod(today, 'monthly'),
        start_date: today,
        end_date: null,
        active: true,
        admin_only: true,
      }}
      onSave={(fields) => creation.mutateAsync({ id, ...fields })}
      // Also when the form was opened from Today: the list shows the rule and can add the next.
      onSaved={() => router.dismissTo('/recurring-rules')}
    />
  );
}
