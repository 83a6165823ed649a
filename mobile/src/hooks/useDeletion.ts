import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteAccount, deleteClinic } from '@/api/generated/api';
import { useSessionStore } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { eraseMemberData } from '@/sync/sessionLifecycle';

const DELETION_REQUESTS = { account: deleteAccount, clinic: deleteClinic };

export type DeletionTarget = keyof typeof DELETION_REQUESTS;

/** Delete target with a mailed code, then erase all of the member's data from this phone. */
export function useDeletion(target: DeletionTarget): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  return useMutation({
    async mutationFn(code: string) {
      // Read first: the server closes the socket, so the session may end before the response.
      const { credentials } = useSessionStore.getState();
      await DELETION_REQUESTS[target]({ code });
      if (credentials) {
        await eraseMemberData(credentials.storageId);
      }
      showToast({ message: t(`security.deletion.${target}.done`) });
    },
  });
}
