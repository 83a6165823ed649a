import type { QueryKey, QueryMeta } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryClient } from '@/api/queryClient';
import { truncatePages } from '@/sync/cachePersistence';
import { hasActiveFilter } from '@/utils/filters';

/** A filtered result is cached only while it is on screen. The unfiltered list is persisted. */
export function getListCacheOptions(filters: object): { gcTime?: number; meta?: QueryMeta } {
  return hasActiveFilter(filters) ? { gcTime: 0, meta: { isTransient: true } } : {};
}

/** Keep only the first pages of a closed list, because reopening it refetches every cached page. */
export function useTruncationOnUnmount(queryKey: QueryKey): void {
  useEffect(
    () => () => {
      queryClient.setQueryData(queryKey, truncatePages);
      // setQueryData marks the data as fresh.
      void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
    },
    [queryKey],
  );
}
