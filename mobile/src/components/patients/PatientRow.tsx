import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { PatientBalanceBadges } from '@/components/charges/PatientBalanceBadges';
import { AttachmentIndicators } from '@/components/common/AttachmentIndicators';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Avatar } from '@/components/ui/Avatar';
import { ROW_LAYOUT } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Patient } from '@/hooks/usePatients';
import { getCountryName } from '@/i18n/countries';
import { useFormat } from '@/i18n/useFormat';
import { formatPhone } from '@/utils/phone';

export interface PatientRowProps {
  patient: Patient;
  onSelect: (patient: Patient) => void;
}

export function PatientRow({ patient, onSelect }: PatientRowProps): ReactNode {
  const { locale } = useFormat();
  const { country, phone, syncStatus } = patient;
  const details = [country && getCountryName(country, locale), phone && formatPhone(phone)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable {...ROW_LAYOUT} onPress={() => onSelect(patient)}>
      <Avatar name={patient.full_name} />
      <YStack flex={1} gap={1}>
        <XStack alignItems="center" gap={6}>
          <Text weight="medium" numberOfLines={2} style={{ flexShrink: 1 }}>
            {patient.full_name}
          </Text>
          <AttachmentIndicators
            record={patient}
            hasNote={Boolean(patient.clinical_notes || patient.areNotesOmitted)}
          />
        </XStack>
        {syncStatus && <SyncBadge status={syncStatus} />}
        {!syncStatus && details !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {details}
          </Text>
        )}
      </YStack>
      <PatientBalanceBadges patientId={patient.id} />
    </Touchable>
  );
}
