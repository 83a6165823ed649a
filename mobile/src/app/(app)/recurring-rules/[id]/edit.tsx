import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFallbackScreen } from '@/components/common/QueryFallback';
import { RuleEditor } from '@/components/recurringRules/RuleEditor';
import { useInitialValue } from '@/hooks/useInitialValue';
import { useMe } from '@/hooks/useMe';
import { useRecurringRules } from '@/hooks/useRecurringRules';

export default function EditRuleScreen(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useMe();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecurringRules();
  const rule = useInitialValue(query.data?.find((candidate) => candidate.id === id));
  if (!isAdmin) {
    return <Redirect href="/more" />;
  }
  if (!rule) {
    return <RecordFallbackScreen title={t('recurringRules.editTitle')} query={query} />;
  }
  return <RuleEditor rule={rule} />;
}
