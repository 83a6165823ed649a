import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useOpenCharges } from '@/hooks/useCharges';
import { useFormat } from '@/i18n/useFormat';
import { sumBalancesDue } from '@/utils/chargeBalances';

export interface PatientBalanceBadgesProps {
  patientId: string;
}

/** One badge per currency in which the patient owes something. */
export function PatientBalanceBadges({ patientId }: PatientBalanceBadgesProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const amounts = sumBalancesDue(useOpenCharges(patientId)).map(({ balance, currency }) =>
    formatMoney(balance, currency),
  );
  if (amounts.length === 0) {
    return null;
  }
  return (
    <YStack
      role="group"
      aria-label={t('charges.leftToPay', { amount: amounts.join(', ') })}
      alignItems="flex-end"
      gap={2}
    >
      {amounts.map((amount) => (
        <Badge key={amount} label={amount} tone="amber" />
      ))}
    </YStack>
  );
}
