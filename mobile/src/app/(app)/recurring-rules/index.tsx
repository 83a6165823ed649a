import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminWriteBanner } from '@/components/common/AdminWriteBanner';
import { QueryFallback } from '@/components/common/QueryFallback';
import { RuleRow } from '@/components/recurringRules/RuleRow';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { LabeledGroup } from '@/components/ui/Section';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useCanWriteOnline } from '@/hooks/useIsOnline';
import { useRecurringRules } from '@/hooks/useRecurringRules';
import { groupRulesByStatus } from '@/utils/recurringRules';

export default function RecurringRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const { today } = useClinicTime();
  const canWrite = useCanWriteOnline();
  const query = useRecurringRules();
  const groups = groupRulesByStatus(query.data ?? [], today);
  const addAction = {
    label: t('recurringRules.add'),
    icon: Plus,
    disabled: !canWrite,
    onPress: () => router.navigate('/recurring-rules/new'),
  };
  return (
    <Screen>
      <StackHeader
        title={t('recurringRules.title')}
        actions={
          groups.length > 0 && (
            <IconButton {...addAction} color="onPrimary" backgroundColor="primary" />
          )
        }
      />
      <ScreenScrollView onRefresh={query.refetch}>
        <AdminWriteBanner />
        {!query.data && <QueryFallback query={query} />}
        {query.data?.length === 0 && (
          <EmptyState
            subject="calendar"
            icon={Repeat}
            tone="violet"
            title={t('recurringRules.empty.title')}
            message={t('recurringRules.empty.message')}
            action={addAction}
          />
        )}
        {groups.map(({ status, rules }) => (
          <LabeledGroup key={status} label={t(`recurringRules.statuses.${status}`)}>
            <RowGroup>
              {rules.map((rule) => (
                <RuleRow key={rule.id} rule={rule} status={status} />
              ))}
            </RowGroup>
          </LabeledGroup>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
