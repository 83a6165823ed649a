import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency } from '@/api/generated/api.schemas';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import type { ChartLayout, CurveAmounts } from '@/utils/chartLayout';

import { LegendDot } from '../LegendDot';
import type { PeriodLabels } from '../usePeriodLabels';
import { CURVE_COLORS, CURVE_NAMES } from './curveStyles';

const WIDTH = 224;

export interface ChartTooltipProps {
  layout: ChartLayout;
  curves: CurveAmounts;
  bucketIndex: number;
  currency: Currency;
  labels: PeriodLabels;
}

/** The values of one bucket. It sits above the chart, where the finger does not cover it. */
export function ChartTooltip({
  layout,
  curves,
  bucketIndex,
  currency,
  labels,
}: ChartTooltipProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const centeredLeft = layout.getX(bucketIndex) - WIDTH / 2;
  return (
    <YStack
      role="tooltip"
      pointerEvents="none"
      position="absolute"
      bottom="100%"
      left={Math.max(0, Math.min(centeredLeft, layout.plot.right - WIDTH))}
      width={WIDTH}
      paddingHorizontal="md"
      paddingVertical="sm"
      borderWidth={1}
      borderColor="border"
      borderRadius="control"
      backgroundColor="surfaceInset"
    >
      <Text variant="caption" weight="semibold">
        {labels.getBucketLabels(bucketIndex).full}
      </Text>
      {CURVE_NAMES.filter((name) => bucketIndex < curves[name].length).map((name) => (
        <XStack key={name} alignItems="center" gap={6}>
          <LegendDot backgroundColor={CURVE_COLORS[name]} />
          <Text variant="label" color="textSecondary" flex={1} numberOfLines={1}>
            {name === 'previousIncome' ? labels.previousIncome : t(`common.types.${name}`)}
          </Text>
          <Text isTabular variant="caption" weight="semibold">
            {formatMoney(curves[name][bucketIndex], currency)}
          </Text>
        </XStack>
      ))}
    </YStack>
  );
}
