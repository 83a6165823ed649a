import { XStack } from '@tamagui/stacks';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import type { CurrencyTotals } from '@/utils/totals';

const COLUMN_FLEX = { currency: 0.56, income: 1, expense: 1, net: 1.15 };

export interface TotalsTableProps {
  totals: CurrencyTotals[];
}

function TotalsRow({ totals }: { totals: CurrencyTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { currency } = totals;
  const [income, expense, net] = [totals.income, totals.expense, totals.net].map((amount) =>
    formatMoney(amount, currency),
  );
  return (
    <View
      accessible
      role="group"
      aria-label={t('today.totalsLabel', { currency, income, expense, net })}
    >
      <XStack alignItems="center" gap="sm" minHeight={39}>
        <Text
          flex={COLUMN_FLEX.currency}
          variant="caption"
          weight="semibold"
          maxFontSizeMultiplier={1.2}
        >
          {currency}
        </Text>
        <FittedText
          flex={COLUMN_FLEX.income}
          isTabular
          align="right"
          color={totals.income ? 'green' : 'textSecondary'}
        >
          {totals.income ? income : '–'}
        </FittedText>
        <FittedText
          flex={COLUMN_FLEX.expense}
          isTabular
          align="right"
          color={totals.expense ? 'red' : 'textSecondary'}
        >
          {totals.expense ? expense : '–'}
        </FittedText>
        <FittedText flex={COLUMN_FLEX.net} isTabular align="right" variant="section" weight="bold">
          {net}
        </FittedText>
      </XStack>
    </View>
  );
}

export function TotalsTable({ totals }: TotalsTableProps): ReactNode {
  const { t } = useTranslation();
  const headings = [
    { label: '', flex: COLUMN_FLEX.currency },
    { label: t('common.types.income'), flex: COLUMN_FLEX.income },
    { label: t('common.types.expense'), flex: COLUMN_FLEX.expense },
    { label: t('common.net'), flex: COLUMN_FLEX.net },
  ];
  return (
    <Card paddingTop="md" paddingBottom="xs">
      <XStack aria-hidden gap="sm" marginBottom={3}>
        {headings.map(({ label, flex }) => (
          <Text key={label} flex={flex} variant="label" color="textSecondary" align="right">
            {label}
          </Text>
        ))}
      </XStack>
      {totals.map((currencyTotals, index) => (
        <Fragment key={currencyTotals.currency}>
          {index > 0 && <Divider />}
          <TotalsRow totals={currencyTotals} />
        </Fragment>
      ))}
    </Card>
  );
}
