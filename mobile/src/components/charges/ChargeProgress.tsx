import { XStack, YStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { Charge } from '@/hooks/useCharges';
import { useFormat } from '@/i18n/useFormat';
import { toMinorUnits } from '@/utils/money';

const WRAPPING_LINE = {
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  columnGap: 'sm',
  rowGap: 'xs',
} as const;

export interface ChargeProgressProps {
  charge: Charge;
  /** Shown after the label. */
  indicators?: ReactNode;
}

function BalanceBadge({ charge }: ChargeProgressProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const balance = toMinorUnits(charge.balance);
  const amount = formatMoney(Math.abs(balance), charge.currency);
  if (balance === 0) {
    return <Badge label={t('charges.paidInFull')} icon={Check} tone="green" />;
  }
  return balance > 0 ? (
    <Badge label={t('charges.leftToPay', { amount })} tone="amber" />
  ) : (
    <Badge label={t('charges.overpaid', { amount })} tone="blue" />
  );
}

export function ChargeProgress({ charge, indicators }: ChargeProgressProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const paidAmount = toMinorUnits(charge.paid_amount);
  const agreedAmount = toMinorUnits(charge.amount);
  const paidPercent = Math.min(Math.max(paidAmount / agreedAmount, 0), 1) * 100;
  return (
    <YStack gap={10}>
      <XStack {...WRAPPING_LINE}>
        <XStack alignItems="center" gap={6} flexShrink={1}>
          <Text weight="semibold" style={{ flexShrink: 1 }}>
            {charge.label}
          </Text>
          {indicators}
        </XStack>
        <BalanceBadge charge={charge} />
      </XStack>
      <XStack
        aria-hidden
        height={8}
        overflow="hidden"
        borderRadius="full"
        backgroundColor="surfaceVariant"
      >
        <XStack borderRadius="full" backgroundColor="green" style={{ width: `${paidPercent}%` }} />
      </XStack>
      <XStack {...WRAPPING_LINE}>
        <Text variant="caption" color="textSecondary">
          {t('charges.paid', { amount: formatMoney(paidAmount, charge.currency) })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('charges.agreed', { amount: formatMoney(agreedAmount, charge.currency) })}
        </Text>
      </XStack>
      {charge.syncStatus && <SyncBadge status={charge.syncStatus} />}
    </YStack>
  );
}
