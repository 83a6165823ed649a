import { useTranslation } from 'react-i18next';

import type { TransactionFields, TransactionRead } from '@/api/generated/api.schemas';
import { useFormat } from '@/i18n/useFormat';
import { showToast } from '@/stores/toast';
import { enqueueCreate, enqueueDelete } from '@/sync/mutationQueue';
import { toClinicDate } from '@/utils/clinicTime';
import { toMinorUnits } from '@/utils/money';

import { useClinicTime } from './useClinicTime';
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
  const { today, timeZone, formatDayHeading } = useClinicTime();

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
    const message = t(`entry.saved.${fields.type}`, { amount });
    const date = toClinicDate(fields.occurred_at, timeZone);
    showToast({
      // Another day's entry changes nothing on Today, so it could seem lost.
      message: date === today ? message : `${message} · ${formatDayHeading(date)}`,
      action: {
        label: t('common.undo'),
        onPress: () => enqueueDelete('transaction', transaction).catch(showErrorToast),
      },
    });
  };
}
