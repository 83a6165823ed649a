import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentIndicators } from '@/components/common/AttachmentIndicators';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { usePatientCharges } from '@/hooks/useCharges';
import { useMe } from '@/hooks/useMe';

import { ChargeProgress } from './ChargeProgress';
import { UnappliedPaymentBanner } from './UnappliedPaymentBanner';

export interface PatientChargesSectionProps {
  patientId: string;
}

export function PatientChargesSection({ patientId }: PatientChargesSectionProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useMe();
  const charges = usePatientCharges(patientId);
  return (
    <RowGroup>
      {charges.map((charge) => (
        <YStack key={charge.id}>
          <Touchable padding="lg" onPress={() => router.navigate(`/charges/${charge.id}`)}>
            <ChargeProgress
              charge={charge}
              indicators={<AttachmentIndicators record={charge} hasNote={Boolean(charge.note)} />}
            />
          </Touchable>
          {!isReadOnly && <UnappliedPaymentBanner charge={charge} />}
        </YStack>
      ))}
      <YStack paddingVertical={2}>
        <Button
          isCompact
          variant="text"
          icon={Plus}
          label={t('charges.add')}
          disabled={isReadOnly}
          onPress={() => router.navigate({ pathname: '/charges/new', params: { patientId } })}
        />
      </YStack>
    </RowGroup>
  );
}
