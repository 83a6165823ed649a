import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useCanWriteOnline } from '@/hooks/useIsOnline';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import { type Confirmation, requestConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toast';

export interface OnlineDeleteButtonProps {
  label: string;
  confirmation: Confirmation;
  successMessage: string;
  deletion: UseMutationResult<void, Error, string>;
  recordId: string;
}

/** Asks, and then runs a deletion that bypasses the queue. */
export function OnlineDeleteButton({
  label,
  confirmation,
  successMessage,
  deletion,
  recordId,
}: OnlineDeleteButtonProps): ReactNode {
  const canWrite = useCanWriteOnline();

  async function confirmAndDelete(): Promise<void> {
    if (await requestConfirmation({ ...confirmation, isDestructive: true })) {
      deletion.mutate(recordId, {
        onSuccess: () => showToast({ message: successMessage }),
        onError: showErrorToast,
      });
    }
  }

  return (
    <Button
      isCompact
      variant="destructiveText"
      label={label}
      disabled={!canWrite}
      isLoading={deletion.isPending}
      onPress={confirmAndDelete}
    />
  );
}
