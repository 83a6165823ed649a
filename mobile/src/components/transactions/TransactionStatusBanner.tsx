import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { Transaction } from '@/hooks/useTransactions';

export interface TransactionStatusBannerProps {
  transaction: Transaction;
}

/** Renders nothing unless the transaction has unsent changes or is deleted. */
export function TransactionStatusBanner({ transaction }: TransactionStatusBannerProps): ReactNode {
  const { t } = useTranslation();
  const { syncStatus } = transaction;
  if (syncStatus) {
    const isRejected = syncStatus === 'rejected';
    return (
      <Banner
        icon={isRejected ? CircleAlert : RefreshCw}
        tone={isRejected ? 'red' : 'amber'}
        title={t(`sync.status.${syncStatus}`)}
        message={t(isRejected ? 'transactions.detail.rejected' : 'transactions.detail.pending')}
        onPress={() => router.navigate('/unsent')}
      />
    );
  }
  return (
    transaction.deleted_at !== null && (
      <Banner
        icon={Trash}
        tone="red"
        title={t('transactions.deleted.title')}
        message={t('transactions.deleted.message')}
      />
    )
  );
}
