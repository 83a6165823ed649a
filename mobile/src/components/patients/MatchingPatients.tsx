import { XStack, YStack } from '@tamagui/stacks';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePatientList } from '@/hooks/usePatientList';
import type { Patient } from '@/hooks/usePatients';
import { extractDigits, parsePatientQuery } from '@/utils/patientSearch';
import { foldText } from '@/utils/search';

import { PatientRow } from './PatientRow';
import type { PatientValues } from './patientValues';

const MIN_PHONE_DIGIT_COUNT = 9;
const MAX_MATCH_COUNT = 3;

function useMatchingPatients(fullName: string, phone: string): Patient[] {
  const digits = extractDigits(phone);
  const wordCount = parsePatientQuery(fullName).length;
  const phoneMatches = usePatientList({
    searchQuery: digits,
    order: 'name',
    isEnabled: digits.length >= MIN_PHONE_DIGIT_COUNT,
  }).patients;
  // A first name alone is shared by too many patients, so a single word must be the whole name.
  const nameMatches = usePatientList({
    searchQuery: fullName,
    order: 'name',
    isEnabled: wordCount > 0,
  }).patients.filter(
    (patient) => wordCount > 1 || foldText(patient.full_name) === foldText(fullName.trim()),
  );
  return [...new Map([...phoneMatches, ...nameMatches].map((row) => [row.id, row])).values()];
}

export interface MatchingPatientsProps {
  control: Control<PatientValues>;
  /** The patient being created, who would match once they are saved. */
  newPatientId: string;
  onSelect: (patient: Patient) => void;
}

/** Offers the existing patients who have the phone or the name that is being typed. */
export function MatchingPatients({
  control,
  newPatientId,
  onSelect,
}: MatchingPatientsProps): ReactNode {
  const { t } = useTranslation();
  const [fullName, phone] = useWatch({ control, name: ['full_name', 'phone'] });
  const matches = useMatchingPatients(fullName, phone).filter(({ id }) => id !== newPatientId);
  if (matches.length === 0) {
    return null;
  }
  return (
    <YStack aria-live="polite" padding="xs" borderRadius="card" backgroundColor="amberTint">
      <XStack alignItems="center" gap="sm" paddingHorizontal="md" paddingVertical="sm">
        <Icon icon={UserRoundSearch} color="amber" size={16} />
        <Text flex={1} variant="caption" weight="semibold" color="amber">
          {t('patients.form.existingPatient')}
        </Text>
      </XStack>
      <RowGroup borderRadius="tile">
        {matches.slice(0, MAX_MATCH_COUNT).map((patient) => (
          <PatientRow key={patient.id} patient={patient} onSelect={onSelect} />
        ))}
      </RowGroup>
    </YStack>
  );
}
