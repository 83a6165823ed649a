import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentIndicators } from '@/components/common/AttachmentIndicators';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ROW_LAYOUT } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useMemberNames } from '@/hooks/useMembers';
import type { Transaction } from '@/hooks/useTransactions';
import { useFormat } from '@/i18n/useFormat';
import { getSignedAmount } from '@/utils/money';

import { useTransactionAppearance } from './useTransactionAppearance';

const LONG_AMOUNT_LENGTH = 11;

export interface TransactionRowProps {
  transaction: Transaction;
  /** What the surrounding list already says, so that the subtitle can leave it out. */
  groupedBy?: 'day' | 'patient';
}

export function TransactionRow({ transaction, groupedBy }: TransactionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatTime, formatShortDate, formatTimestamp } = useClinicTime();
  const { getByline } = useMemberNames();
  const appearance = useTransactionAppearance(transaction);
  const { occurred_at: occurredAt, syncStatus, type } = transaction;

  const details =
    groupedBy === 'patient'
      ? [formatShortDate(occurredAt), t(`common.paymentMethods.${transaction.payment_method}`)]
      : [
          groupedBy === 'day' ? formatTime(occurredAt) : formatTimestamp(occurredAt),
          transaction.patient_name,
        ];
  const amount = formatMoney(getSignedAmount(transaction), transaction.currency, {
    showPlusSign: true,
  });
  const textDecorationLine = syncStatus === 'deleting' ? 'line-through' : 'none';

  return (
    <Touchable {...ROW_LAYOUT} onPress={() => router.navigate(`/transactions/${transaction.id}`)}>
      <IconCircle {...appearance} />
      <YStack flex={1} gap={1}>
        <XStack alignItems="center" gap={6}>
          <Text weight="medium" numberOfLines={1} style={{ flexShrink: 1, textDecorationLine }}>
            {transaction.operation_label ?? t(`common.types.${type}`)}
          </Text>
          {transaction.admin_only && (
            <YStack role="img" aria-label={t('common.adminOnly')}>
              <Icon icon={Lock} color="textSecondary" size={13} />
            </YStack>
          )}
          <AttachmentIndicators record={transaction} hasNote={Boolean(transaction.note)} />
        </XStack>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {[...details, getByline(transaction.created_by)].filter(Boolean).join(' · ')}
        </Text>
        {syncStatus && <SyncBadge status={syncStatus} />}
      </YStack>
      <Text
        isTabular
        variant={amount.length > LONG_AMOUNT_LENGTH ? 'caption' : 'body'}
        weight="semibold"
        color={type === 'income' ? 'green' : 'red'}
        style={{ textDecorationLine }}
      >
        {amount}
      </Text>
    </Touchable>
  );
}
