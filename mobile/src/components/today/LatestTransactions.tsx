import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TransactionRow } from '@/components/transactions/TransactionRow';
import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useLatestTransactions } from '@/hooks/useTransactions';

export function LatestTransactions(): ReactNode {
  const { t } = useTranslation();
  const { transactions, query } = useLatestTransactions();
  if (transactions.length === 0) {
    return query.isLoading && <SkeletonRows />;
  }
  return (
    <Section
      title={t('today.latest')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/transactions') }}
    >
      <RowGroup>
        {transactions.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} />
        ))}
      </RowGroup>
    </Section>
  );
}
