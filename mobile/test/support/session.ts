import { queryClient } from '@/api/queryClient';
import { resolveConfirmation } from '@/stores/confirmation';
import { useSessionStore } from '@/stores/session';
import { hideToast } from '@/stores/toast';
import { mutationQueue } from '@/sync/mutationQueue';
import { restoreSession, signIn, stopSessionTasks } from '@/sync/sessionLifecycle';
import { uploadQueue } from '@/sync/uploadQueue';

export const TEST_TOKENS = { access_token: 'access-1', refresh_token: 'refresh-1' };

/** Sign in as server.me, without rendering. */
export function startTestSession() {
  return signIn(TEST_TOKENS);
}

/** Drop everything in memory, as killing the process does. Storage is kept. */
export async function stopApp() {
  await stopSessionTasks();
  mutationQueue.close();
  uploadQueue.close();
  queryClient.clear();
  hideToast();
  resolveConfirmation(false);
  useSessionStore.setState({ isSignedIn: false, credentials: null });
}

export async function restartApp() {
  await stopApp();
  await restoreSession();
}
