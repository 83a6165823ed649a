import { onlineManager } from '@tanstack/react-query';

import { isUnsent } from '@/sync/mutation';
import { mutationQueue } from '@/sync/mutationQueue';

/** Longer than the longest backoff delay. Needs fake timers. */
export function advancePastRetries(retryCount = 1) {
  return jest.advanceTimersByTimeAsync(retryCount * 31_000);
}

export function listUnsentMutations() {
  return mutationQueue.items.filter(isUnsent);
}

export function goOffline() {
  onlineManager.setOnline(false);
}

export async function goOnline() {
  onlineManager.setOnline(true);
  await advancePastRetries();
}
