import { useNavigation } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { closeScreen } from '@/components/ui/navigation';
import { Row } from '@/components/ui/Row';
import { useExport } from '@/hooks/useExport';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import type { Patient } from '@/hooks/usePatients';
import { useDeletePatient } from '@/hooks/usePatientWrites';
import { requestConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toast';

export interface PatientAdminActionsProps {
  patient: Patient;
}

/** Export and deletion. Both bypass the queue, and both stay allowed in a read-only clinic. */
export function PatientAdminActions({ patient }: PatientAdminActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const exportFile = useExport();
  const deletion = useDeletePatient();
  // A deletion could overtake the patient's pending create, which would then restore them.
  const isAvailable = isOnline && patient.syncStatus !== 'pending';
  const hint = isAvailable
    ? undefined
    : t(`patients.unavailable.${isOnline ? 'unsent' : 'offline'}`);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('patients.deletion.title', { name: patient.full_name }),
      message: t('patients.deletion.message'),
      confirmLabel: t('patients.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await deletion.mutateAsync(patient.id);
    showToast({ message: t('patients.deletion.done') });
    // The user may have left the card during the request.
    if (navigation.isFocused()) {
      closeScreen();
    }
  }

  return (
    <RowGroup>
      <Row
        title={t('patients.card.export')}
        titleColor="primary"
        subtitle={hint}
        leading={<Icon icon={Download} color="primary" size={18} />}
        disabled={!isAvailable || exportFile.isPending}
        onPress={() => exportFile.mutate({ kind: 'patient', patient_id: patient.id })}
      />
      <Row
        title={t('patients.deletion.action')}
        titleColor="red"
        subtitle={hint}
        leading={<Icon icon={Trash} color="red" size={18} />}
        disabled={!isAvailable || deletion.isPending}
        onPress={() => confirmAndDelete().catch(showErrorToast)}
      />
    </RowGroup>
  );
}
