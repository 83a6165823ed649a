import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useClinicTime } from '@/hooks/useClinicTime';
import type { Patient } from '@/hooks/usePatients';
import { getCountryName } from '@/i18n/countries';
import { useFormat } from '@/i18n/useFormat';
import { getAgeInYears } from '@/utils/age';
import { formatPhone } from '@/utils/phone';

export interface PatientHeaderProps {
  patient: Patient;
}

export function PatientHeader({ patient }: PatientHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { today } = useClinicTime();
  const { birth_date: birthDate, country, phone, syncStatus } = patient;
  const age = birthDate ? getAgeInYears(birthDate, today) : 0;
  const countryAndAge = [
    country && getCountryName(country, locale),
    age > 0 && t('patients.card.age', { count: age }),
  ];
  const lines = [countryAndAge.filter(Boolean).join(' · '), formatPhone(phone ?? '')];
  return (
    <XStack alignItems="center" gap="lg" paddingHorizontal="xs">
      <Avatar name={patient.full_name} size={64} />
      <YStack flex={1} gap={1}>
        <Text selectable role="heading" variant="heading">
          {patient.full_name}
        </Text>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} selectable variant="caption" color="textSecondary">
            {line}
          </Text>
        ))}
        {syncStatus && (
          <YStack marginTop="xs">
            <SyncBadge status={syncStatus} />
          </YStack>
        )}
      </YStack>
    </XStack>
  );
}
