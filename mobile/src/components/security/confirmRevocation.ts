import { showErrorToast } from '@/hooks/useOnlineWrite';
import { type Confirmation, requestConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toast';

export interface Revocation extends Pick<Confirmation, 'title' | 'message' | 'confirmLabel'> {
  successMessage: string;
  sendRequest: () => Promise<void>;
}

/** Ask before revoking a session or a passkey, and report the outcome in a toast. */
export async function confirmRevocation({
  successMessage,
  sendRequest,
  ...confirmation
}: Revocation): Promise<void> {
  if (await requestConfirmation({ ...confirmation, isDestructive: true })) {
    await sendRequest().then(() => showToast({ message: successMessage }), showErrorToast);
  }
}
