import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { type ConfirmedWrite, confirmOnlineWrite } from '@/hooks/confirmOnlineWrite';
import { useCanWriteOnline } from '@/hooks/useIsOnline';

export interface OnlineDeleteButtonProps {
  label: string;
  confirmation: Omit<ConfirmedWrite, 'sendWrite'>;
  deletion: UseMutationResult<void, Error, string>;
  recordId: string;
}

/** Asks, and then runs a deletion that bypasses the queue. */
export function OnlineDeleteButton({
  label,
  confirmation,
  deletion,
  recordId,
}: OnlineDeleteButtonProps): ReactNode {
  const canWrite = useCanWriteOnline();
  return (
    <Button
      isCompact
      variant="destructiveText"
      label={label}
      disabled={!canWrite}
      isLoading={deletion.isPending}
      onPress={() =>
        confirmOnlineWrite({ ...confirmation, sendWrite: () => deletion.mutateAsync(recordId) })
      }
    />
  );
}
