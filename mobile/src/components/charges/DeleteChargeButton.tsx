import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { closeScreen } from '@/components/ui/navigation';
import type { Charge } from '@/hooks/useCharges';
import { useMe } from '@/hooks/useMe';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import { requestConfirmation } from '@/stores/confirmation';
import { enqueueDelete } from '@/sync/mutationQueue';

export interface DeleteChargeButtonProps {
  charge: Charge;
}

export function DeleteChargeButton({ charge }: DeleteChargeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useMe();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('charges.delete.title'),
      message: t('charges.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await enqueueDelete('charge', charge).then(closeScreen, showErrorToast);
    }
  }

  return (
    <Button
      variant="destructiveText"
      label={t('charges.delete.action')}
      disabled={isReadOnly}
      onPress={confirmDeletion}
    />
  );
}
