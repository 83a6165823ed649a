import { QueryClient } from '@tanstack/react-query';

import { getHttpStatus } from './errors';

export const CACHE_LIFETIME_MS = 21 * 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 2;

/** The first element of every query key. Live events and writes invalidate queries by it. */
export type QueryRoot =
  | 'activity'
  | 'appointments'
  | 'charges'
  | 'me'
  | 'members'
  | 'notificationPreferences'
  | 'notifications'
  | 'passkeys'
  | 'patients'
  | 'photos'
  | 'photoUrls'
  | 'recurringRules'
  | 'reports'
  | 'sessions'
  | 'shortcuts'
  | 'timeZones'
  | 'transactions';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryRoot, ...unknown[]];
    /** A transient query, such as a search result, is left out of the persisted cache. */
    queryMeta: { isTransient?: boolean };
  }
}

function shouldRetry(failureCount: number, error: unknown): boolean {
  const status = getHttpStatus(error);
  return failureCount < MAX_RETRY_COUNT && (status === null || status >= 500);
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: CACHE_LIFETIME_MS,
      // Live events invalidate queries, so reopening a screen soon after needs no request.
      staleTime: 30_000,
      refetchOnWindowFocus: 'always',
      refetchOnReconnect: 'always',
      retry: shouldRetry,
    },
    // A write that needs a connection fails at once instead of waiting for one.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
