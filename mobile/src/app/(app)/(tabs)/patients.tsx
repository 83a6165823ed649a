import { YStack } from '@tamagui/stacks';
import { router, useLocalSearchParams } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientFilterChips } from '@/components/patients/PatientFilterChips';
import { PatientList } from '@/components/patients/PatientList';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useDebtorIds } from '@/hooks/useCharges';
import { useMe } from '@/hooks/useMe';
import { usePatientCount } from '@/hooks/usePatients';
import { useFormat } from '@/i18n/useFormat';
import { localizeDecimal } from '@/utils/money';

export default function PatientsScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { isReadOnly } = useMe();
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  const [searchQuery, setSearchQuery] = useState('');
  const deferredQuery = useDeferredValue(searchQuery.trim());
  const count = usePatientCount();
  const debtorIds = useDebtorIds();
  const hasDebtors = debtorIds.size > 0;
  const isBalanceDue = hasDebtors && filter === 'balanceDue';
  const overline = count
    ? t('patients.count', { count, formattedCount: localizeDecimal(String(count), locale) })
    : undefined;

  return (
    <Screen>
      <TabHeader title={t('common.tabs.patients')} overline={overline} />
      {(count !== 0 || searchQuery !== '') && (
        <YStack gap="sm" paddingHorizontal="lg" paddingBottom={hasDebtors ? 'sm' : 'md'}>
          <SearchField
            placeholder={t('patients.searchPlaceholder')}
            autoCapitalize="words"
            value={searchQuery}
            onChange={setSearchQuery}
          />
          {hasDebtors && <PatientFilterChips value={isBalanceDue ? 'balanceDue' : 'all'} />}
        </YStack>
      )}
      <PatientList searchQuery={deferredQuery} debtorIds={isBalanceDue ? debtorIds : undefined} />
      {count !== 0 && (
        <FloatingButton
          icon={UserRoundPlus}
          label={t('patients.add')}
          disabled={isReadOnly}
          onPress={() => router.navigate('/patients/new')}
        />
      )}
    </Screen>
  );
}
