import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useClinicTime } from '@/hooks/useClinicTime';
import { isDeleted, type Transaction } from '@/hooks/useTransactions';
import { useFormat } from '@/i18n/useFormat';
import { toClinicDate } from '@/utils/clinicTime';
import { getSignedAmount } from '@/utils/money';

import { useTransactionAppearance } from './useTransactionAppearance';

export interface TransactionAmountCardProps {
  transaction: Transaction;
}

export function TransactionAmountCard({ transaction }: TransactionAmountCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const { timeZone, formatTime } = useClinicTime();
  const appearance = useTransactionAppearance(transaction);
  const tone = isDeleted(transaction) ? 'slate' : appearance.tone;
  const date = formatDate(toClinicDate(transaction.occurred_at, timeZone), 'weekdayDayMonthYear');
  const amount = formatMoney(getSignedAmount(transaction), transaction.currency, {
    showPlusSign: true,
    showZeroDecimals: true,
  });
  return (
    <Card gap="md" padding={20} backgroundColor={tone}>
      <XStack alignItems="center" gap="sm">
        <Icon icon={appearance.icon} color="onPrimary" size={18} />
        <Text flex={1} weight="semibold" color="onPrimary">
          {transaction.operation_label ?? t('transactions.detail.unlabeled')}
        </Text>
        <Badge label={t(`common.types.${transaction.type}`)} tone={tone} />
      </XStack>
      <YStack gap="xs">
        <FittedText variant="display" color="onPrimary">
          {amount}
        </FittedText>
        <Text variant="caption" color="onPrimary">
          {`${date} · ${formatTime(transaction.occurred_at)}`}
        </Text>
      </YStack>
    </Card>
  );
}
