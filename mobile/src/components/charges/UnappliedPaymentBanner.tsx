import { YStack } from '@tamagui/stacks';
import Link from 'lucide-react-native/icons/link';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { Charge } from '@/hooks/useCharges';
import { isLikelyPaymentOf } from '@/utils/chargeBalances';

import { ApplyPaymentSheet } from './ApplyPaymentSheet';
import { useApplicablePayments } from './useApplicablePayments';

export interface UnappliedPaymentBannerProps {
  charge: Charge;
}

/** Offers to apply a payment that was recorded before charge existed or had loaded. */
export function UnappliedPaymentBanner({ charge }: UnappliedPaymentBannerProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { payments } = useApplicablePayments(charge.patient_id);
  return (
    <>
      {payments.some((payment) => isLikelyPaymentOf(charge, payment)) && (
        <YStack paddingHorizontal="lg" paddingBottom="lg">
          <Banner
            icon={Link}
            tone="blue"
            title={t('charges.detail.applyPayment')}
            onPress={() => setIsSheetOpen(true)}
          />
        </YStack>
      )}
      <ApplyPaymentSheet
        charge={charge}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
