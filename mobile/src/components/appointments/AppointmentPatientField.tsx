import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PatientPickerSheet } from '@/components/patients/PatientPickerSheet';
import { ClearableField } from '@/components/ui/ClearableField';
import { SelectField } from '@/components/ui/SelectField';

import type { AppointmentFieldProps } from './appointmentValues';

export function AppointmentPatientField({ control }: AppointmentFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { value, onChange } = useController({ control, name: 'patient' }).field;

  return (
    <ClearableField
      hasValue={value.patient_id !== null}
      clearLabel={t('appointments.form.removePatient')}
      onClear={() => onChange({ patient_id: null, patient_name: null })}
    >
      <SelectField
        label={t('common.patient')}
        icon={UserRound}
        value={value.patient_name}
        placeholder={t('appointments.form.choosePatient')}
        onPress={() => setIsPickerOpen(true)}
      />
      <PatientPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={({ id, full_name }) => onChange({ patient_id: id, patient_name: full_name })}
      />
    </ClearableField>
  );
}
