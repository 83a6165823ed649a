import type { ReactNode } from 'react';

import type { Currency, Period } from '@/api/generated/api.schemas';
import { Text, type TextProps } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { space } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';
import type { ChartLayout } from '@/utils/chartLayout';
import { formatCompactMoney } from '@/utils/numberFormat';

const BUCKET_LABEL_WIDTH = 44;
const BUCKETS_PER_LABEL: Record<Period, number> = { day: 6, week: 1, month: 6, year: 2 };

export interface ChartAxesProps {
  layout: ChartLayout;
  period: Period;
  currency: Currency;
  /** One label per bucket. Only as many as fit are shown. */
  bucketLabels: string[];
}

function AxisLabel({ style, ...props }: TextProps): ReactNode {
  return (
    <Text
      {...props}
      variant="label"
      weight="regular"
      color="textSecondary"
      allowFontScaling={false}
      style={[{ position: 'absolute' }, style]}
    />
  );
}

export function ChartAxes({ layout, period, currency, bucketLabels }: ChartAxesProps): ReactNode {
  const { locale } = useFormat();
  const { plot, ticks, getX, getY } = layout;
  return (
    <>
      {ticks.map((tick) => (
        <AxisLabel key={tick} style={{ top: getY(tick) - textVariants.label.lineHeight / 2 }}>
          {tick === 0 ? '0' : formatCompactMoney(tick, currency, locale)}
        </AxisLabel>
      ))}
      {bucketLabels.map(
        (label, index) =>
          index % BUCKETS_PER_LABEL[period] === 0 && (
            <AxisLabel
              key={index}
              align="center"
              style={{
                top: plot.bottom + space.sm,
                left: getX(index) - BUCKET_LABEL_WIDTH / 2,
                width: BUCKET_LABEL_WIDTH,
              }}
            >
              {label}
            </AxisLabel>
          ),
      )}
    </>
  );
}
