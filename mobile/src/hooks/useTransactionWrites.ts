import { useTranslation } from 'react-i18next';

import type { TransactionFields, TransactionRead } from '@/api/generated/api.schemas';
import { useFormat } from '@/i18n/useFormat';
import { showToast } from '@/stores/toast';
import { enqueueCreate, enqueueDelete } from '@/sync/mutationQueue';
import { toMinorUnits } from '@/utils/money';

import { useMe } from './useMe';
import { showErrorToast } from './useOnlineWrite';

export type EditableTransactionFields = Pick<
  TransactionRead,
  keyof TransactionFields | 'patient_name'
>;

/** Returns a function that queues a new transaction and offers to undo it. */
export function useCreateTransaction(): (
  id: string,
  fields: EditableTransactionFields,
) => Promise<void> {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { member } = useMe();

  return async (id, fields) => {
    const transaction: TransactionRead = {
      ...fields,
      id,
      recurring_rule_id: null,
      photo_count: 0,
      created_by: member.id,
      created_at: new Date().toISOString(),
      deleted_at: null,
    };
    await enqueueCreate('transaction', transaction);
    const amount = formatMoney(toMinorUnits(fields.amount), fields.currency);
    showToast({
      message: t(`entry.saved.${fields.type}`, { amount }),
      action: {
        label: t('common.undo'),
        onPress: () => enqueueDelete('transaction', transaction).catch(showErrorToast),
      },
    });
  };
}
