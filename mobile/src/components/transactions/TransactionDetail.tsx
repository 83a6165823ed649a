import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionRequiredBanner } from '@/components/common/AdminWriteBanner';
import { ReadOnlyBanner } from '@/components/common/ReadOnlyBanner';
import { NoteAndPhotosCard } from '@/components/photos/NoteAndPhotosCard';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { closeScreen } from '@/components/ui/navigation';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useMe } from '@/hooks/useMe';
import { useDeleteTransaction, useRestoreTransaction } from '@/hooks/useTransactionDeletion';
import { type Transaction, useCanEditTransaction } from '@/hooks/useTransactions';
import { invalidateAllQueries } from '@/sync/invalidation';
import { enqueueUpdate } from '@/sync/mutationQueue';

import { TransactionAmountCard } from './TransactionAmountCard';
import { TransactionFieldsCard } from './TransactionFieldsCard';
import { TransactionHistory } from './TransactionHistory';
import { TransactionStatusBanner } from './TransactionStatusBanner';

function RestoreButton({ transactionId }: { transactionId: string }): ReactNode {
  const { t } = useTranslation();
  const { startRestore, canRestore, isRestoring } = useRestoreTransaction(transactionId);
  return (
    <>
      <ConnectionRequiredBanner />
      <Button
        icon={Undo2}
        label={t('transactions.restore.action')}
        disabled={!canRestore}
        isLoading={isRestoring}
        onPress={startRestore}
      />
    </>
  );
}

export interface TransactionDetailProps {
  transaction: Transaction;
}

export function TransactionDetail({ transaction }: TransactionDetailProps): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useMe();
  const canEdit = useCanEditTransaction(transaction);
  const deleteTransaction = useDeleteTransaction();

  async function deleteAndClose(): Promise<void> {
    if (await deleteTransaction(transaction)) {
      closeScreen();
    }
  }

  return (
    <Screen>
      <StackHeader
        title={t('transactions.detail.title')}
        actions={
          canEdit && (
            <IconButton
              icon={Pencil}
              label={t('common.edit')}
              disabled={isReadOnly}
              onPress={() => router.navigate(`/transactions/${transaction.id}/edit`)}
            />
          )
        }
      />
      <ScreenScrollView onRefresh={invalidateAllQueries}>
        <ReadOnlyBanner />
        <TransactionStatusBanner transaction={transaction} />
        <TransactionAmountCard transaction={transaction} />
        {isAdmin && transaction.deleted_at !== null && (
          <RestoreButton transactionId={transaction.id} />
        )}
        <TransactionFieldsCard transaction={transaction} />
        <NoteAndPhotosCard
          owner={{ type: 'transaction', id: transaction.id }}
          note={transaction.note}
          photoCount={transaction.photo_count}
          canEdit={canEdit}
          onSaveNote={(note) => enqueueUpdate('transaction', transaction, { note })}
        />
        <TransactionHistory transactionId={transaction.id} />
        {canEdit && (
          <Button
            variant="destructiveText"
            label={t('transactions.delete.action')}
            disabled={isReadOnly}
            onPress={deleteAndClose}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
