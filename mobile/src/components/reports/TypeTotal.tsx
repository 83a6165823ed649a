import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransactionType } from '@/api/generated/api.schemas';
import { FittedText } from '@/components/ui/FittedText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/i18n/useFormat';
import { toMinorUnits } from '@/utils/money';
import { formatPercent } from '@/utils/numberFormat';

import { CURVE_COLORS } from './chart/curveStyles';
import { LegendDot } from './LegendDot';
import type { ReportSectionProps } from './reportSectionProps';

export interface TypeTotalProps extends ReportSectionProps {
  type: TransactionType;
}

/** The period's income or expense, and its change from the previous period. */
export function TypeTotal({ type, currencyReport, onOpenTransactions }: TypeTotalProps): ReactNode {
  const { t } = useTranslation();
  const { locale, formatMoney } = useFormat();
  const { currency, comparison } = currencyReport;
  const change = comparison?.[type];

  return (
    <Touchable flex={1} minHeight="touchTarget" onPress={() => onOpenTransactions({ type })}>
      <XStack alignItems="center" gap={6}>
        <LegendDot backgroundColor={CURVE_COLORS[type]} />
        <Text variant="caption" color="textSecondary">
          {t(`common.types.${type}`)}
        </Text>
      </XStack>
      <FittedText variant="section">
        {formatMoney(toMinorUnits(currencyReport[type]), currency)}
      </FittedText>
      {change && (
        // Separate texts wrap as wholes. A single one could break after the sign of "−%20".
        <XStack flexWrap="wrap" columnGap="xs">
          <Text variant="caption" color="textSecondary">
            {formatMoney(toMinorUnits(change.difference), currency, { showPlusSign: true })} ·
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatPercent(change.change_percent, locale, { showPlusSign: true })}
          </Text>
        </XStack>
      )}
    </Touchable>
  );
}
