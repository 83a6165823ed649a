import { create } from 'zustand';

/** `covered` hides the content in the background, before it is known whether the timeout passed. */
export type LockStatus = 'unlocked' | 'covered' | 'locked';

interface AppLockState {
  status: LockStatus;
  /** The time in the background after which the app locks. Null if the lock is off. */
  timeoutMinutes: number | null;
  openSystemPromptCount: number;
}

export const useAppLockStore = create<AppLockState>(() => ({
  status: 'unlocked',
  timeoutMinutes: null,
  openSystemPromptCount: 0,
}));

export function unlockApp(): void {
  useAppLockStore.setState({ status: 'unlocked' });
}

function addToPromptCount(delta: number): void {
  useAppLockStore.setState(({ openSystemPromptCount }) => ({
    openSystemPromptCount: openSystemPromptCount + delta,
  }));
}

/**
 * Wrap every call that opens a system picker or dialog. Android moves the app to the background
 * while one is open, which would otherwise count as leaving the app and lock it.
 */
export async function runSystemPrompt<Result>(openPrompt: () => Promise<Result>): Promise<Result> {
  addToPromptCount(1);
  try {
    return await openPrompt();
  } finally {
    addToPromptCount(-1);
  }
}
