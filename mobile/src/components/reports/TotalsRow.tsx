import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency, MemberTotals, PaymentMethodTotals } from '@/api/generated/api.schemas';
import { Row, type RowProps } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { toMinorUnits } from '@/utils/money';

export interface TotalsRowProps extends Pick<RowProps, 'title' | 'leading' | 'onPress'> {
  totals: MemberTotals | PaymentMethodTotals;
  currency: Currency;
}

/** The transaction count, income and expense of a member or a payment method. */
export function TotalsRow({ totals, currency, ...props }: TotalsRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const signedAmounts = [toMinorUnits(totals.income), -toMinorUnits(totals.expense)];
  return (
    <Row
      {...props}
      subtitle={t('reports.transactionCount', { count: totals.count })}
      trailing={
        <YStack alignItems="flex-end" gap={1}>
          {signedAmounts
            .filter((amount) => amount !== 0)
            .map((amount, index) => (
              <Text
                key={amount}
                isTabular
                variant={index === 0 ? 'body' : 'caption'}
                weight={index === 0 ? 'semibold' : 'medium'}
                color={amount > 0 ? 'green' : 'red'}
              >
                {formatMoney(amount, currency, { showPlusSign: true })}
              </Text>
            ))}
        </YStack>
      }
    />
  );
}
