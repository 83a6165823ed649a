import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useMe } from './useMe';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Whether a write that bypasses the queue can succeed now. */
export function useCanWriteOnline(): boolean {
  const { isReadOnly } = useMe();
  return useIsOnline() && !isReadOnly;
}
