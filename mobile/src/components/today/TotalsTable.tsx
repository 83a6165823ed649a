import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { TransactionType } from '@/api/generated/api.schemas';
import { Card, Divider } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import type { CurrencyTotals } from '@/utils/totals';

const COLUMN_FLEX = { currency: 0.56, income: 1, expense: 1, net: 1.15 };
const TYPE_COLORS = { income: 'green', expense: 'red' } as const;
// With less window width per character of the longest amount, three columns would be illegible.
const MIN_WIDTH_PER_CHARACTER = 34;

interface TotalsRowProps {
  totals: CurrencyTotals;
}

function ColumnarRow({ totals }: TotalsRowProps): ReactNode {
  const { formatMoney } = useFormat();
  return (
    <XStack alignItems="center" gap="sm" minHeight={39}>
      <Text
        flex={COLUMN_FLEX.currency}
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={1.2}
      >
        {totals.currency}
      </Text>
      {Object.values(TransactionType).map((type) => (
        <FittedText
          key={type}
          flex={COLUMN_FLEX[type]}
          isTabular
          align="right"
          color={totals[type] ? TYPE_COLORS[type] : 'textSecondary'}
        >
          {totals[type] ? formatMoney(totals[type], totals.currency) : '–'}
        </FittedText>
      ))}
      <FittedText flex={COLUMN_FLEX.net} isTabular align="right" variant="section" weight="bold">
        {formatMoney(totals.net, totals.currency)}
      </FittedText>
    </XStack>
  );
}

function StackedRow({ totals }: TotalsRowProps): ReactNode {
  const { formatMoney } = useFormat();
  const signedAmounts = { income: totals.income, expense: -totals.expense };
  return (
    <XStack alignItems="center" gap="sm" minHeight={39} paddingVertical={6}>
      <YStack flex={1}>
        {Object.values(TransactionType)
          .filter((type) => totals[type] > 0)
          .map((type) => (
            <FittedText key={type} isTabular variant="caption" color={TYPE_COLORS[type]}>
              {formatMoney(signedAmounts[type], totals.currency, { showPlusSign: true })}
            </FittedText>
          ))}
      </YStack>
      <FittedText flex={COLUMN_FLEX.net} isTabular align="right" variant="section" weight="bold">
        {formatMoney(totals.net, totals.currency)}
      </FittedText>
    </XStack>
  );
}

function Headings({ isStacked }: { isStacked: boolean }): ReactNode {
  const { t } = useTranslation();
  const textProps = { variant: 'label', color: 'textSecondary', align: 'right' } as const;
  return (
    <XStack aria-hidden gap="sm" marginBottom={3}>
      {isStacked ? (
        <Text {...textProps} flex={1} align="left">
          {`${t('common.types.income')} / ${t('common.types.expense')}`}
        </Text>
      ) : (
        <>
          <YStack flex={COLUMN_FLEX.currency} />
          {Object.values(TransactionType).map((type) => (
            <Text key={type} {...textProps} flex={COLUMN_FLEX[type]}>
              {t(`common.types.${type}`)}
            </Text>
          ))}
        </>
      )}
      <Text {...textProps} flex={COLUMN_FLEX.net}>
        {t('common.net')}
      </Text>
    </XStack>
  );
}

export interface TotalsTableProps {
  totals: CurrencyTotals[];
}

/** One row per currency. With long amounts, income and expense share a column. */
export function TotalsTable({ totals }: TotalsTableProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const rowTexts = totals.map(({ currency, income, expense, net }) => ({
    currency,
    income: formatMoney(income, currency),
    expense: formatMoney(expense, currency),
    net: formatMoney(net, currency),
  }));
  const maxLength = width / fontScale / MIN_WIDTH_PER_CHARACTER;
  const isStacked = rowTexts.some(
    ({ income, expense }) => Math.max(income.length, expense.length) > maxLength,
  );
  return (
    <Card paddingTop="md" paddingBottom="xs">
      <Headings isStacked={isStacked} />
      {totals.map((row, index) => (
        <View
          key={row.currency}
          accessible
          role="group"
          aria-label={t('today.totalsLabel', rowTexts[index])}
        >
          {index > 0 && <Divider />}
          {isStacked ? <StackedRow totals={row} /> : <ColumnarRow totals={row} />}
        </View>
      ))}
    </Card>
  );
}
