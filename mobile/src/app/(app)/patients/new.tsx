import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { PatientForm } from '@/components/patients/PatientForm';
import { buildNewPatientValues, toPatientFields } from '@/components/patients/patientValues';
import { useMe } from '@/hooks/useMe';
import { useCreatePatient } from '@/hooks/usePatientWrites';

export default function NewPatientScreen(): ReactNode {
  const { searchQuery } = useLocalSearchParams<{ searchQuery?: string }>();
  const { clinic } = useMe();
  const createPatient = useCreatePatient();
  const [patientId] = useState(randomUUID);
  return (
    <PatientForm
      patientId={patientId}
      initialValues={buildNewPatientValues(searchQuery)}
      onSave={(values) => createPatient(patientId, toPatientFields(values, clinic.time_zone))}
      onSaved={() => router.replace(`/patients/${patientId}`)}
    />
  );
}
