import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listActivityEvents } from '@/api/generated/api';
import type { ActivityEventRead, Entity } from '@/api/generated/api.schemas';
import { fetchAllPages } from '@/api/pagination';
import { hasActiveFilter } from '@/utils/transactionFilters';

export interface ActivityFilters {
  actor_id?: string;
  automatic?: boolean;
  entity?: Entity;
}

/** The clinic's log, newest first. */
export function useActivityEvents(
  filters: ActivityFilters,
): UseInfiniteQueryResult<ActivityEventRead[]> {
  return useInfiniteQuery({
    queryKey: ['activity', 'pages', filters],
    queryFn: ({ pageParam: cursor }) => listActivityEvents({ ...filters, cursor }),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    meta: { isTransient: hasActiveFilter(filters) },
  });
}

/** All events of one record and of its photos, newest first. */
export function useRecordHistory(recordId: string): UseQueryResult<ActivityEventRead[]> {
  return useQuery({
    queryKey: ['activity', 'record', recordId],
    queryFn: () => fetchAllPages((page) => listActivityEvents({ entity_id: recordId, ...page })),
  });
}
