import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentDetails } from '@/components/appointments/AppointmentDetails';
import { AppointmentSummaryCard } from '@/components/appointments/AppointmentSummaryCard';
import { toPhotoOwner } from '@/components/appointments/appointmentValues';
import { DeleteAppointmentButton } from '@/components/appointments/DeleteAppointmentButton';
import { OverlapBanner } from '@/components/appointments/OverlapBanner';
import { StatusPicker } from '@/components/appointments/StatusPicker';
import { RecordFallbackScreen } from '@/components/common/QueryFallback';
import { ReadOnlyBanner } from '@/components/common/ReadOnlyBanner';
import { NoteAndPhotosCard } from '@/components/photos/NoteAndPhotosCard';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useAppointment } from '@/hooks/useAppointments';
import { useMe } from '@/hooks/useMe';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import { invalidateAllQueries } from '@/sync/invalidation';
import { enqueueUpdate } from '@/sync/mutationQueue';
import type { Appointment } from '@/sync/schedule';

function openPaymentEntry({ patient_id: patientId, patient_name: patientName }: Appointment): void {
  const params = patientId === null ? {} : { patientId, patientName };
  router.navigate({ pathname: '/transactions/new', params });
}

export default function AppointmentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isReadOnly } = useMe();
  const { record: appointment, query } = useAppointment(id);

  if (!appointment) {
    return <RecordFallbackScreen title={t('appointments.title')} query={query} />;
  }
  const canEdit = !isReadOnly && appointment.syncStatus !== 'deleting';

  return (
    <Screen>
      <StackHeader
        title={t('appointments.title')}
        actions={
          <IconButton
            icon={Pencil}
            label={t('appointments.edit')}
            disabled={!canEdit}
            onPress={() => router.navigate(`/appointments/${id}/edit`)}
          />
        }
      />
      <ScreenScrollView onRefresh={invalidateAllQueries}>
        <SyncBanner />
        <ReadOnlyBanner />
        <AppointmentSummaryCard appointment={appointment} />
        <OverlapBanner appointment={appointment} />
        <StatusPicker
          value={appointment.status}
          disabled={!canEdit}
          onChange={(status) =>
            enqueueUpdate('appointment', appointment, { status }).catch(showErrorToast)
          }
        />
        <AppointmentDetails appointment={appointment} />
        <Button
          icon={Wallet}
          label={t('appointments.detail.recordPayment')}
          disabled={isReadOnly}
          onPress={() => openPaymentEntry(appointment)}
        />
        <NoteAndPhotosCard
          owner={toPhotoOwner(appointment)}
          photoCount={appointment.photo_count}
          note={appointment.note}
          canEdit={canEdit}
          onSaveNote={(note) => enqueueUpdate('appointment', appointment, { note })}
        />
        <DeleteAppointmentButton appointment={appointment} disabled={!canEdit} />
      </ScreenScrollView>
    </Screen>
  );
}
