import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { closeScreen } from '@/components/ui/navigation';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import { requestConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toast';
import { enqueueDelete } from '@/sync/mutationQueue';
import type { Appointment } from '@/sync/schedule';

export interface DeleteAppointmentButtonProps {
  appointment: Appointment;
  disabled: boolean;
}

export function DeleteAppointmentButton({
  appointment,
  disabled,
}: DeleteAppointmentButtonProps): ReactNode {
  const { t } = useTranslation();

  async function deleteAppointment(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('appointments.detail.deleteTitle'),
      message: t('appointments.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await enqueueDelete('appointment', appointment);
      showToast({ message: t('appointments.detail.deleted') });
      closeScreen();
    }
  }

  return (
    <Button
      variant="destructiveText"
      label={t('appointments.detail.delete')}
      disabled={disabled}
      onPress={() => deleteAppointment().catch(showErrorToast)}
    />
  );
}
