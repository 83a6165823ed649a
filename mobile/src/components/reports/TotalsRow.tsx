import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency, MemberTotals, PaymentMethodTotals } from '@/api/generated/api.schemas';
import { ROW_LAYOUT } from '@/components/ui/Row';
import { Text, type TextProps } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WrappingLine } from '@/components/ui/WrappingLine';
import { useFormat } from '@/i18n/useFormat';
import { type MinorUnits, toMinorUnits } from '@/utils/money';

export interface TotalsRowProps {
  title: string;
  leading: ReactNode;
  totals: MemberTotals | PaymentMethodTotals;
  currency: Currency;
  onPress: () => void;
}

/** The transaction count, income and expense of a member or a payment method. */
export function TotalsRow({
  title,
  leading,
  totals,
  currency,
  onPress,
}: TotalsRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const signedAmounts = [toMinorUnits(totals.income), -toMinorUnits(totals.expense)];
  const shownAmounts = signedAmounts.filter((amount) => amount !== 0);

  function renderAmount(amount: MinorUnits, textProps: TextProps): ReactNode {
    return (
      <Text
        {...textProps}
        isTabular
        color={amount > 0 ? 'green' : 'red'}
        style={{ marginLeft: 'auto' }}
      >
        {formatMoney(amount, currency, { showPlusSign: true })}
      </Text>
    );
  }

  return (
    <Touchable {...ROW_LAYOUT} onPress={onPress}>
      {leading}
      <YStack flex={1} gap={1}>
        <WrappingLine>
          <Text weight="medium" numberOfLines={2} style={{ flexShrink: 1 }}>
            {title}
          </Text>
          {renderAmount(shownAmounts[0], { weight: 'semibold' })}
        </WrappingLine>
        <WrappingLine>
          <Text variant="caption" color="textSecondary">
            {t('reports.transactionCount', { count: totals.count })}
          </Text>
          {shownAmounts.length > 1 &&
            renderAmount(shownAmounts[1], { variant: 'caption', weight: 'medium' })}
        </WrappingLine>
      </YStack>
    </Touchable>
  );
}
