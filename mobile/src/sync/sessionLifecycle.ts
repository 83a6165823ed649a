import { getMe, revokeSession } from '@/api/generated/api';
import type { TokenPair } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/queryClient';
import { MemberStorage } from '@/services/memberStorage';
import { resolveConfirmation } from '@/stores/confirmation';
import {
  loadCredentials,
  removeCredentials,
  saveCredentials,
  useSessionStore,
} from '@/stores/session';
import { hideToast } from '@/stores/toast';

import { hasStoredMe, storeMe } from './meSync';
import { isUnsent } from './mutation';
import { mutationQueue } from './mutationQueue';
import { SESSION_TASKS, type SessionOrigin, type StopTask } from './sessionTasks';
import { fetchSnapshot } from './snapshot';
import { eraseUploadFiles, uploadQueue, wipeCachedPhotos } from './uploadQueue';

let activeStorage: MemberStorage | null = null;
let stopTasks: StopTask[] = [];
let lastClose = Promise.resolve();
let pendingRestore: Promise<void> | null = null;

async function startSession(storage: MemberStorage, origin: SessionOrigin): Promise<void> {
  await stopSessionTasks();
  await mutationQueue.open(storage);
  await uploadQueue.open(storage);
  activeStorage = storage;
  useSessionStore.setState({ wasRevoked: false });
  for (const startTask of SESSION_TASKS) {
    stopTasks.unshift(await startTask(storage, origin));
  }
  stopTasks.unshift(useSessionStore.subscribe(({ wasRevoked }) => wasRevoked && endSession()));
  useSessionStore.setState({ isSignedIn: true });
}

/** Stop all background work and leave the stored data as it is. */
export async function stopSessionTasks(): Promise<void> {
  const tasks = stopTasks;
  stopTasks = [];
  // One task's failure must not keep the others running, or the cache from being wiped.
  await Promise.allSettled(tasks.map(async (stopTask) => stopTask()));
}

async function closeSession(storage: MemberStorage): Promise<void> {
  await stopSessionTasks();
  await Promise.allSettled([
    removeCredentials(),
    mutationQueue.removeItems((mutation) => !isUnsent(mutation)),
    wipeCachedPhotos(),
    storage.wipeCacheAndClose(),
  ]);
  hideToast();
  resolveConfirmation(false);
  useSessionStore.setState({ isSignedIn: false });
  mutationQueue.close();
  uploadQueue.close();
  queryClient.clear();
}

/** Wipe the member's cached data. Unsent mutations stay, encrypted, for their next sign-in. */
export function endSession(): Promise<void> {
  if (activeStorage) {
    lastClose = closeSession(activeStorage);
    activeStorage = null;
  }
  return lastClose;
}

/** End the session of a deleted account and erase its unsent data, which nobody can send. */
export async function eraseMemberData(storageId: string): Promise<void> {
  await endSession();
  await eraseUploadFiles(storageId);
  await MemberStorage.erase(storageId);
  useSessionStore.setState({ wasRevoked: false });
}

async function startStoredSession(): Promise<void> {
  if (useSessionStore.getState().isSignedIn) {
    return;
  }
  const credentials = await loadCredentials();
  if (credentials) {
    const storage = await MemberStorage.open(credentials.storageId);
    // The iOS keychain outlives an uninstall, but the rest of the session does not.
    await ((await hasStoredMe(storage)) ? startSession(storage, 'restore') : removeCredentials());
  }
}

/**
 * Resume the stored session, if there is one, without using the network. The background task and
 * a starting app may call this together, so callers share one run.
 */
export function restoreSession(): Promise<void> {
  pendingRestore ??= startStoredSession().finally(() => {
    pendingRestore = null;
  });
  return pendingRestore;
}

export async function signIn(tokens: TokenPair, origin: SessionOrigin = 'code'): Promise<void> {
  const headers = { Authorization: `Bearer ${tokens.access_token}` };
  const snapshot = await fetchSnapshot(() => getMe({ headers }));
  const storageId = `${snapshot.value.clinic.id}_${snapshot.value.member.id}`;
  const storage = await MemberStorage.open(storageId);
  await storeMe(storage, snapshot);
  await saveCredentials({ storageId, tokens });
  queryClient.clear();
  await startSession(storage, origin);
}

export async function signOut(): Promise<void> {
  const { credentials } = useSessionStore.getState();
  await endSession();
  if (credentials) {
    // Offline this fails. The phone no longer has the tokens, and the session expires unused.
    revokeSession({ refresh_token: credentials.tokens.refresh_token }).catch(() => undefined);
  }
}
