import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFallbackScreen } from '@/components/common/QueryFallback';
import { RuleEditor } from '@/components/recurringRules/RuleEditor';
import { useInitialValue } from '@/hooks/useInitialValue';
import { useRecurringRules } from '@/hooks/useRecurringRules';

export default function EditRuleScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecurringRules();
  const rule = useInitialValue(query.data?.find((candidate) => candidate.id === id));
  if (!rule) {
    return <RecordFallbackScreen title={t('recurringRules.editTitle')} query={query} />;
  }
  return <RuleEditor rule={rule} />;
}
