import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';

import type { CurrencyReport, Report, SeriesBucket } from '@/api/generated/api.schemas';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { buildChartLayout, getCurveAmounts, hasTransactions } from '@/utils/chartLayout';
import { toMinorUnits } from '@/utils/money';

import type { PeriodLabels } from '../usePeriodLabels';
import { ChartAxes } from './ChartAxes';
import { ChartCurves } from './ChartCurves';
import { ChartTooltip } from './ChartTooltip';
import { CURVE_COLORS, DASHED_STROKE } from './curveStyles';
import { useBucketSelection } from './useBucketSelection';

const HEIGHT = 164;
// Room for the axis labels, and for a marker at the plot's edge.
const INSETS = { left: 50, right: 8, top: 10, bottom: 24 };
// The screen's margin and the card's padding, on both sides.
const SURROUNDING_WIDTH = 4 * space.lg;

export interface ReportChartProps {
  report: Report;
  currencyReport: CurrencyReport;
  labels: PeriodLabels;
}

function DashedLegend({ label }: { label: string }): ReactNode {
  const stroke = usePalette()[CURVE_COLORS.previousIncome];
  return (
    <XStack aria-hidden alignItems="center" justifyContent="flex-end" gap={6}>
      <Svg width={20} height={2}>
        <Line x2={20} y1={1} y2={1} stroke={stroke} {...DASHED_STROKE} />
      </Svg>
      <Text variant="label" weight="regular" color="textSecondary">
        {label}
      </Text>
    </XStack>
  );
}

export function ReportChart({ report, currencyReport, labels }: ReportChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { currency, series } = currencyReport;
  const width = useWindowDimensions().width - SURROUNDING_WIDTH;
  const curves = getCurveAmounts(series, report.started_bucket_count);
  const layout = buildChartLayout(curves, series.length, {
    ...INSETS,
    right: width - INSETS.right,
    bottom: HEIGHT - INSETS.bottom,
  });
  const { selectedIndex, gesture } = useBucketSelection(layout.plot, series.length);
  const bucketLabels = series.map((_, index) => labels.getBucketLabels(index));

  function describeBucket(bucket: SeriesBucket, index: number): string {
    return t('reports.chart.bucket', {
      name: bucketLabels[index].full,
      income: formatMoney(toMinorUnits(bucket.income), currency),
      expense: formatMoney(toMinorUnits(bucket.expense), currency),
    });
  }

  const bucketDescriptions = series.flatMap((bucket, index) =>
    hasTransactions(bucket) ? describeBucket(bucket, index) : [],
  );
  const textEquivalent = [t('reports.chart.title'), ...bucketDescriptions].join('. ');

  return (
    <YStack gap="xs">
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={textEquivalent}>
          <Svg width={width} height={HEIGHT}>
            <ChartCurves layout={layout} curves={curves} selectedIndex={selectedIndex} />
          </Svg>
          <ChartAxes
            layout={layout}
            period={report.period}
            currency={currency}
            bucketLabels={bucketLabels.map(({ short }) => short)}
          />
        </View>
      </GestureDetector>
      {curves.previousIncome.length > 0 && <DashedLegend label={labels.previousIncome} />}
      {selectedIndex !== null && (
        <ChartTooltip
          layout={layout}
          curves={curves}
          bucketIndex={selectedIndex}
          currency={currency}
          labels={labels}
        />
      )}
    </YStack>
  );
}
