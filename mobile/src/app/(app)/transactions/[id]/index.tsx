import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFallbackScreen } from '@/components/common/QueryFallback';
import { TransactionDetail } from '@/components/transactions/TransactionDetail';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useTransaction } from '@/hooks/useTransactions';

export default function TransactionScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, query } = useTransaction(id);
  if (record) {
    return <TransactionDetail transaction={record} />;
  }
  return (
    <RecordFallbackScreen
      title={t('transactions.detail.title')}
      query={query}
      skeleton={
        <>
          <Skeleton height={140} borderRadius="card" />
          <SkeletonRows rowCount={3} />
        </>
      }
    />
  );
}
