import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayGroupedList } from '@/components/common/DayGroupedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { type SwipeAction, SwipeableRow } from '@/components/ui/SwipeableRow';
import { Text } from '@/components/ui/Text';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useMe } from '@/hooks/useMe';
import { useDeleteTransaction } from '@/hooks/useTransactionDeletion';
import { useTransactionList } from '@/hooks/useTransactionList';
import { type Transaction, useCanEditTransaction } from '@/hooks/useTransactions';
import { useFormat } from '@/i18n/useFormat';
import { excludeDeleting } from '@/sync/overlay';
import { hasActiveFilter } from '@/utils/filters';
import { sumByCurrency } from '@/utils/totals';
import type { TransactionFilters } from '@/utils/transactionFilters';

import { TransactionRow } from './TransactionRow';

function SwipeableTransactionRow({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useMe();
  const canEdit = useCanEditTransaction(transaction) && !isReadOnly;
  const deleteTransaction = useDeleteTransaction();
  const actions: SwipeAction[] = [
    {
      label: t('common.edit'),
      icon: Pencil,
      tone: 'blue',
      onPress: () => router.navigate(`/transactions/${transaction.id}/edit`),
    },
    {
      label: t('common.delete'),
      icon: Trash,
      tone: 'red',
      onPress: () => deleteTransaction(transaction),
    },
  ];
  return (
    <SwipeableRow itemKey={transaction.id} actions={canEdit ? actions : []}>
      <TransactionRow transaction={transaction} groupedBy="day" />
    </SwipeableRow>
  );
}

function DayNetTotals({ transactions }: { transactions: Transaction[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const totals = sumByCurrency(excludeDeleting(transactions)).map(({ net, currency }) =>
    formatMoney(net, currency, { showPlusSign: true }),
  );
  // One Text per total: in a shared one, a line can break between a sign and its amount.
  return (
    <XStack
      accessible
      role="group"
      aria-label={`${t('common.net')}: ${totals.join(', ')}`}
      flexShrink={1}
      flexWrap="wrap"
      columnGap={10}
    >
      {totals.map((total) => (
        <Text key={total} isTabular variant="caption" weight="medium" color="textSecondary">
          {total}
        </Text>
      ))}
    </XStack>
  );
}

export interface TransactionListProps {
  filters: TransactionFilters;
  onClearFilters: () => void;
}

function EmptyList({ filters, onClearFilters }: TransactionListProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useMe();
  return hasActiveFilter(filters) ? (
    <EmptyState
      subject="receipt"
      icon={SearchX}
      tone="slate"
      title={t('transactions.noResults.title')}
      message={t('transactions.noResults.message')}
      action={{ label: t('transactions.showAll'), variant: 'secondary', onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      subject="receipt"
      icon={Plus}
      tone="green"
      title={t('transactions.empty.title')}
      message={t('transactions.empty.message')}
      action={{
        label: t('entry.title'),
        disabled: isReadOnly,
        onPress: () => router.navigate('/transactions/new'),
      }}
    />
  );
}

function NoOfflineResults(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      subject="receipt"
      icon={CloudOff}
      tone="amber"
      title={t('transactions.noOfflineResults.title')}
      message={t('transactions.noOfflineResults.message')}
    />
  );
}

export function TransactionList(props: TransactionListProps): ReactNode {
  const { isAdmin } = useMe();
  const { today } = useClinicTime();
  const { transactions, query, isDayComplete } = useTransactionList(props.filters);
  const isOfflineSearch = query.isPaused && hasActiveFilter(props.filters);
  return (
    <DayGroupedList
      items={transactions}
      query={query}
      getInstant={(transaction) => transaction.occurred_at}
      renderItem={(transaction) => <SwipeableTransactionRow transaction={transaction} />}
      renderDaySummary={({ date, items }) =>
        (isAdmin || date === today) && isDayComplete(date) && <DayNetTotals transactions={items} />
      }
      emptyState={<EmptyList {...props} />}
      fallback={isOfflineSearch ? <NoOfflineResults /> : undefined}
    />
  );
}
