import { XStack, YStack } from '@tamagui/stacks';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Change, CurrencyReport } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { toMinorUnits } from '@/utils/money';
import { formatPercent } from '@/utils/numberFormat';

const TREND_BADGES = {
  increase: { icon: ArrowUpRight, tone: 'green' },
  decrease: { icon: ArrowDownRight, tone: 'red' },
  unchanged: { icon: ArrowRight, tone: 'slate' },
} as const;

export interface NetHeadlineProps {
  currencyReport: CurrencyReport;
  previousPeriodName: string;
}

function getTrend(change: Change): keyof typeof TREND_BADGES {
  const difference = toMinorUnits(change.difference);
  if (difference === 0) {
    return 'unchanged';
  }
  return difference > 0 ? 'increase' : 'decrease';
}

function ChangeBadge({ change }: { change: Change }): ReactNode {
  const label = formatPercent(change.change_percent, useFormat().locale);
  if (change.change_percent === null) {
    return <Badge label={label} tone="slate" />;
  }
  return <Badge label={label} {...TREND_BADGES[getTrend(change)]} />;
}

export function NetHeadline({ currencyReport, previousPeriodName }: NetHeadlineProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { currency, net, comparison } = currencyReport;
  return (
    <YStack accessible role="group">
      <Text variant="caption" color="textSecondary">
        {t('common.net')}
      </Text>
      <XStack flexWrap="wrap" alignItems="center" columnGap="sm" paddingBottom={2}>
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(toMinorUnits(net), currency)}
        </Text>
        {comparison && <ChangeBadge change={comparison.net} />}
      </XStack>
      {comparison && (
        <Text variant="caption" color="textSecondary">
          {t(`reports.comparison.${getTrend(comparison.net)}`, {
            amount: formatMoney(Math.abs(toMinorUnits(comparison.net.difference)), currency),
            previous: previousPeriodName,
          })}
        </Text>
      )}
    </YStack>
  );
}
