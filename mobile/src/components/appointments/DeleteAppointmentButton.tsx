import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { closeScreen } from '@/components/ui/navigation';
import { confirmAndEnqueueDelete } from '@/hooks/confirmDeletion';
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
    const isDeleted = await confirmAndEnqueueDelete('appointment', appointment, {
      title: t('appointments.detail.deleteTitle'),
      message: t('appointments.detail.deleteMessage'),
      successMessage: t('appointments.detail.deleted'),
    });
    if (isDeleted) {
      closeScreen();
    }
  }

  return (
    <Button
      variant="destructiveText"
      label={t('appointments.detail.delete')}
      disabled={disabled}
      onPress={deleteAppointment}
    />
  );
}
