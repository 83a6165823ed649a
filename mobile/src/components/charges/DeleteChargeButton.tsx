import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { closeScreen } from '@/components/ui/navigation';
import { confirmAndEnqueueDelete } from '@/hooks/confirmDeletion';
import type { Charge } from '@/hooks/useCharges';
import { useMe } from '@/hooks/useMe';

export interface DeleteChargeButtonProps {
  charge: Charge;
}

export function DeleteChargeButton({ charge }: DeleteChargeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useMe();

  async function deleteAndClose(): Promise<void> {
    const isDeleted = await confirmAndEnqueueDelete('charge', charge, {
      title: t('charges.delete.title'),
      message: t('charges.delete.message'),
      successMessage: t('charges.delete.done'),
    });
    if (isDeleted) {
      closeScreen();
    }
  }

  return (
    <Button
      variant="destructiveText"
      label={t('charges.delete.action')}
      disabled={isReadOnly}
      onPress={deleteAndClose}
    />
  );
}
