import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordFallbackScreen } from '@/components/common/QueryFallback';
import { PatientForm } from '@/components/patients/PatientForm';
import { toChangedPatientFields, toPatientValues } from '@/components/patients/patientValues';
import { useInitialValue } from '@/hooks/useInitialValue';
import { useMe } from '@/hooks/useMe';
import { usePatient } from '@/hooks/usePatients';
import { enqueueUpdate } from '@/sync/mutationQueue';

export default function EditPatientScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { clinic } = useMe();
  const { record, query } = usePatient(id);
  const patient = useInitialValue(record);
  if (!patient) {
    return <RecordFallbackScreen query={query} />;
  }
  return (
    <PatientForm
      patientId={id}
      patient={patient}
      initialValues={toPatientValues(patient)}
      onSave={(values) =>
        enqueueUpdate('patient', patient, toChangedPatientFields(patient, values, clinic.time_zone))
      }
    />
  );
}
