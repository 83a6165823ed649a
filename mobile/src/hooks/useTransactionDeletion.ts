import { useTranslation } from 'react-i18next';

import { restoreTransaction } from '@/api/generated/api';
import type { TransactionRead } from '@/api/generated/api.schemas';
import { useFormat } from '@/i18n/useFormat';
import { playSuccessHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toast';
import { toMinorUnits } from '@/utils/money';

import { confirmAndEnqueueDelete } from './confirmDeletion';
import { useCanWriteOnline } from './useIsOnline';
import { showErrorToast, useOnlineWrite } from './useOnlineWrite';

/** Returns a function that asks for confirmation and resolves to whether it queued the deletion. */
export function useDeleteTransaction(): (transaction: TransactionRead) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  return (transaction) => {
    const amount = formatMoney(toMinorUnits(transaction.amount), transaction.currency);
    return confirmAndEnqueueDelete('transaction', transaction, {
      title: t(`transactions.delete.title.${transaction.type}`, { amount }),
      message: t('transactions.delete.message'),
      successMessage: t('transactions.delete.done'),
    });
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
