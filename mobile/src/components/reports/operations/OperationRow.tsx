import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency } from '@/api/generated/api.schemas';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/i18n/useFormat';
import type { MinorUnits } from '@/utils/money';
import { formatPercent } from '@/utils/numberFormat';
import type { OperationSlice } from '@/utils/operationSlices';

import { LegendDot } from '../LegendDot';

export interface OperationRowProps {
  slice: OperationSlice;
  /** The sum of all slices. */
  total: MinorUnits;
  currency: Currency;
  onPress: (slice: OperationSlice) => void;
}

export function OperationRow({ slice, total, currency, onPress }: OperationRowProps): ReactNode {
  const { t } = useTranslation();
  const { locale, formatMoney } = useFormat();
  const { operations, amount, transactionCount, tone } = slice;
  const label =
    operations.length > 1
      ? t('reports.operations.remainder', { operationCount: operations.length })
      : (operations[0].label ?? t('reports.operations.unlabeled'));
  return (
    <Touchable
      onPress={() => onPress(slice)}
      flexDirection="row"
      alignItems="center"
      gap="sm"
      minHeight="touchTarget"
      paddingVertical="xs"
    >
      <LegendDot backgroundColor={tone} />
      <YStack flex={1}>
        <Text variant="caption" weight="medium" numberOfLines={2}>
          {label}
        </Text>
        <Text variant="label" weight="regular" color="textSecondary">
          {t('reports.transactionCount', { count: transactionCount })}
        </Text>
      </YStack>
      <YStack alignItems="flex-end">
        <Text isTabular variant="caption" weight="semibold">
          {formatMoney(amount, currency)}
        </Text>
        <Text isTabular variant="label" weight="regular" color="textSecondary">
          {formatPercent(((amount / total) * 100).toFixed(1), locale)}
        </Text>
      </YStack>
    </Touchable>
  );
}
