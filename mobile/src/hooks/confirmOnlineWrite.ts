import { type Confirmation, requestConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toast';

import { showErrorToast } from './useOnlineWrite';

export interface ConfirmedWrite extends Confirmation {
  successMessage: string;
  sendWrite: () => Promise<unknown>;
}

/** Ask before a write that bypasses the queue, and report its outcome in a toast. */
export async function confirmOnlineWrite({
  successMessage,
  sendWrite,
  isDestructive = true,
  ...texts
}: ConfirmedWrite): Promise<void> {
  if (await requestConfirmation({ ...texts, isDestructive })) {
    await sendWrite().then(() => showToast({ message: successMessage }), showErrorToast);
  }
}
