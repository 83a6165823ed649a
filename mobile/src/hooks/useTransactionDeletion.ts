import { useTranslation } from 'react-i18next';

import { restoreTransaction } from '@/api/generated/api';
import type { TransactionRead } from '@/api/generated/api.schemas';
import { useFormat } from '@/i18n/useFormat';
import { playSuccessHaptic } from '@/services/haptics';
import { requestConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toast';
import { enqueueDelete } from '@/sync/mutationQueue';
import { toMinorUnits } from '@/utils/money';

import { useCanWriteOnline } from './useIsOnline';
import { showErrorToast, useOnlineWrite } from './useOnlineWrite';

/** Returns a function that asks for confirmation and resolves to whether it queued the deletion. */
export function useDeleteTransaction(): (transaction: TransactionRead) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  return async (transaction) => {
    const amount = formatMoney(toMinorUnits(transaction.amount), transaction.currency);
    const isConfirmed = await requestConfirmation({
      title: t(`transactions.delete.title.${transaction.type}`, { amount }),
      message: t('transactions.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await enqueueDelete('transaction', transaction);
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    showToast({ message: t('transactions.delete.done') });
    return true;
  };
}

export interface TransactionRestore {
  startRestore: () => void;
  canRestore: boolean;
  isRestoring: boolean;
}

/** For administrators. Restoring needs a connection. */
export function useRestoreTransaction(transactionId: string): TransactionRestore {
  const { t } = useTranslation();
  const canRestore = useCanWriteOnline();
  const write = useOnlineWrite('transaction', restoreTransaction);

  async function startRestore(): Promise<void> {
    try {
      await write.mutateAsync(transactionId);
      playSuccessHaptic();
      showToast({ message: t('transactions.restore.done') });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { startRestore, canRestore, isRestoring: write.isPending };
}
