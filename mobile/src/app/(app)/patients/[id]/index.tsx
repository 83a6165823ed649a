import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientAppointmentsSection } from '@/components/appointments/PatientAppointmentsSection';
import { PatientChargesSection } from '@/components/charges/PatientChargesSection';
import { RecordFallbackScreen } from '@/components/common/QueryFallback';
import { ReadOnlyBanner } from '@/components/common/ReadOnlyBanner';
import { ClinicalNotesSection } from '@/components/patients/ClinicalNotesSection';
import { PatientActions } from '@/components/patients/PatientActions';
import { PatientAdminActions } from '@/components/patients/PatientAdminActions';
import { PatientDetailsSection } from '@/components/patients/PatientDetailsSection';
import { PatientHeader } from '@/components/patients/PatientHeader';
import { PatientTransactionsSection } from '@/components/patients/PatientTransactionsSection';
import { PatientPhotosSection } from '@/components/photos/PatientPhotosSection';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useMe } from '@/hooks/useMe';
import { usePatient } from '@/hooks/usePatients';
import { invalidateAllQueries } from '@/sync/invalidation';

// Past this scroll offset the name is out of view, and the header shows it instead.
const NAME_SCROLL_OFFSET = 24;

export default function PatientCardScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isAdmin, isReadOnly } = useMe();
  const { record: patient, query } = usePatient(id);
  const [isScrolled, setIsScrolled] = useState(false);
  if (!patient) {
    return <RecordFallbackScreen title={t('common.patient')} query={query} />;
  }
  return (
    <Screen>
      <StackHeader
        title={isScrolled ? patient.full_name : undefined}
        actions={
          <IconButton
            icon={Pencil}
            label={t('patients.form.editTitle')}
            disabled={isReadOnly}
            onPress={() => router.navigate(`/patients/${id}/edit`)}
          />
        }
      />
      <ScreenScrollView
        onRefresh={invalidateAllQueries}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
        }
      >
        <SyncBanner />
        <ReadOnlyBanner />
        <PatientHeader patient={patient} />
        <PatientActions patient={patient} />
        <PatientChargesSection patientId={id} />
        <PatientPhotosSection patientId={id} />
        <ClinicalNotesSection patient={patient} query={query} />
        <PatientAppointmentsSection patientId={id} patientName={patient.full_name} />
        <PatientTransactionsSection patientId={id} />
        <PatientDetailsSection patient={patient} />
        {isAdmin && <PatientAdminActions patient={patient} />}
      </ScreenScrollView>
    </Screen>
  );
}
