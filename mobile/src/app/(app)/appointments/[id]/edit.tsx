import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentForm } from '@/components/appointments/AppointmentForm';
import { RecordFallbackScreen } from '@/components/common/QueryFallback';
import { useAppointment } from '@/hooks/useAppointments';
import { useInitialValue } from '@/hooks/useInitialValue';
import { enqueueUpdate } from '@/sync/mutationQueue';

export default function EditAppointmentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, query } = useAppointment(id);
  const appointment = useInitialValue(record);

  if (!appointment) {
    return <RecordFallbackScreen title={t('appointments.edit')} query={query} />;
  }
  return (
    <AppointmentForm
      isNew={false}
      appointment={appointment}
      onSave={(editedAppointment) => enqueueUpdate('appointment', appointment, editedAppointment)}
    />
  );
}
