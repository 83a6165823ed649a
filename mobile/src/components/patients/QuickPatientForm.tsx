import { XStack } from '@tamagui/stacks';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { PatientRead } from '@/api/generated/api.schemas';
import { Button } from '@/components/ui/Button';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useMe } from '@/hooks/useMe';
import { useCreatePatient } from '@/hooks/usePatientWrites';
import { space } from '@/theme/metrics';

import { MatchingPatients } from './MatchingPatients';
import { NameAndPhoneFields } from './NameAndPhoneFields';
import { type PatientValues, toPatientFields } from './patientValues';

export type SelectedPatient = Pick<PatientRead, 'id' | 'full_name'>;

export interface QuickPatientFormProps {
  form: UseFormReturn<PatientValues>;
  onSelect: (patient: SelectedPatient) => void;
  onBack: () => void;
}

/** Adds a patient by name and phone from inside the picker. */
export function QuickPatientForm({ form, onSelect, onBack }: QuickPatientFormProps): ReactNode {
  const { t } = useTranslation();
  const { clinic } = useMe();
  const createPatient = useCreatePatient();
  const [patientId] = useState(randomUUID);
  const { submitForm } = useFormSubmit(form, async (values) => {
    const fields = toPatientFields(values, clinic.time_zone);
    await createPatient(patientId, fields);
    onSelect({ id: patientId, full_name: fields.full_name });
  });
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: space.lg }}>
        <NameAndPhoneFields isNew form={form} />
        <MatchingPatients control={form.control} newPatientId={patientId} onSelect={onSelect} />
      </ScrollView>
      <XStack gap="sm" paddingBottom="md">
        <Button flex={1} variant="secondary" label={t('common.back')} onPress={onBack} />
        <Button flex={2} label={t('patients.add')} onPress={submitForm} />
      </XStack>
    </>
  );
}
