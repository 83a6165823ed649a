import { XStack, YStack } from '@tamagui/stacks';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PatientPickerSheet } from '@/components/patients/PatientPickerSheet';
import { IconButton } from '@/components/ui/IconButton';
import { SelectField } from '@/components/ui/SelectField';

import type { AppointmentFieldProps } from './appointmentValues';

export function AppointmentPatientField({ control }: AppointmentFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { value, onChange } = useController({ control, name: 'patient' }).field;

  return (
    <>
      <XStack alignItems="flex-end" gap="sm">
        <YStack flex={1}>
          <SelectField
            label={t('common.patient')}
            icon={UserRound}
            value={value.patient_name}
            placeholder={t('appointments.form.choosePatient')}
            onPress={() => setIsPickerOpen(true)}
          />
        </YStack>
        {value.patient_id !== null && (
          <YStack paddingBottom="xs">
            <IconButton
              icon={X}
              label={t('appointments.form.removePatient')}
              backgroundColor="surfaceVariant"
              onPress={() => onChange({ patient_id: null, patient_name: null })}
            />
          </YStack>
        )}
      </XStack>
      <PatientPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={({ id, full_name }) => onChange({ patient_id: id, patient_name: full_name })}
      />
    </>
  );
}
