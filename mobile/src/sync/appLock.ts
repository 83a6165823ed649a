import { AppState, type AppStateStatus } from 'react-native';

import type { MemberStorage } from '@/services/memberStorage';
import { useAppLockStore } from '@/stores/appLock';
import { MINUTE_MS } from '@/utils/clinicTime';

import type { SessionOrigin, StopTask } from './sessionTasks';

// Outside `cache/`, so the member's choice survives a sign-out.
const STORAGE_NAME = 'appLockTimeout';
// Bounded, so that a phone left with a picker open still locks.
const SYSTEM_PROMPT_TIMEOUT_MINUTES = 3;

let memberStorage: MemberStorage;
let backgroundedAt = 0;
let lockDeadline = 0;

function handleAppStateChange(appState: AppStateStatus): void {
  const { status, timeoutMinutes, openSystemPromptCount } = useAppLockStore.getState();
  const now = Date.now();
  if (appState === 'background' && status === 'unlocked' && timeoutMinutes !== null) {
    const minTimeoutMinutes = openSystemPromptCount > 0 ? SYSTEM_PROMPT_TIMEOUT_MINUTES : 0;
    backgroundedAt = now;
    lockDeadline = now + Math.max(timeoutMinutes, minTimeoutMinutes) * MINUTE_MS;
    useAppLockStore.setState({ status: 'covered' });
  } else if (appState === 'active' && status === 'covered') {
    // The lower bound catches a clock that was set back.
    const isWithinTimeout = now >= backgroundedAt && now < lockDeadline;
    useAppLockStore.setState({ status: isWithinTimeout ? 'unlocked' : 'locked' });
  }
}

/** Lock a restored session before its first render, and any session after its timeout. */
export async function startAppLock(
  storage: MemberStorage,
  origin: SessionOrigin,
): Promise<StopTask> {
  memberStorage = storage;
  const [timeoutMinutes = null] = await storage.readValues<number | null>(STORAGE_NAME);
  const isLocked = timeoutMinutes !== null && origin === 'restore';
  useAppLockStore.setState({ timeoutMinutes, status: isLocked ? 'locked' : 'unlocked' });
  const listener = AppState.addEventListener('change', handleAppStateChange);
  return () => listener.remove();
}

/** A timeoutMinutes of null turns the lock off. */
export async function saveLockTimeout(timeoutMinutes: number | null): Promise<void> {
  await memberStorage.writeValue(STORAGE_NAME, timeoutMinutes);
  useAppLockStore.setState({ timeoutMinutes });
}
