import { YStack } from '@tamagui/stacks';
import { useLocalSearchParams } from 'expo-router';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { TransactionFilterChips } from '@/components/transactions/TransactionFilterChips';
import { TransactionList } from '@/components/transactions/TransactionList';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { hasActiveFilter } from '@/utils/filters';
import { parseTransactionFilters, type TransactionRouteParams } from '@/utils/transactionFilters';

export default function TransactionsScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<TransactionRouteParams>();
  const [chipFilters, setChipFilters] = useState(() => parseTransactionFilters(params));
  const [searchText, setSearchText] = useState(params.q ?? '');
  const debouncedText = useDebouncedValue(searchText.trim());
  // Clearing skips the debounce, so that the previous text is not requested again.
  const appliedText = searchText === '' ? '' : debouncedText;
  const filters = { ...chipFilters, q: appliedText || undefined };

  function clearFilters(): void {
    setChipFilters({});
    setSearchText('');
  }

  return (
    <Screen>
      <StackHeader
        title={t('transactions.title')}
        actions={
          hasActiveFilter(filters) && (
            <IconButton
              icon={FunnelX}
              color="primary"
              label={t('transactions.filters.clear')}
              onPress={clearFilters}
            />
          )
        }
      />
      <YStack gap="sm" paddingHorizontal="lg">
        <SyncBanner />
        <SearchField
          placeholder={t('transactions.search')}
          value={searchText}
          onChange={setSearchText}
        />
        <TransactionFilterChips
          filters={chipFilters}
          onChange={(changes) => setChipFilters({ ...chipFilters, ...changes })}
        />
      </YStack>
      {/* The key starts each result at the top. */}
      <TransactionList
        key={JSON.stringify(filters)}
        filters={filters}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}
