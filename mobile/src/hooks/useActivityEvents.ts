import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listActivityEvents } from '@/api/generated/api';
import type { ActivityEventRead, Entity } from '@/api/generated/api.schemas';
import { fetchAllPages } from '@/api/pagination';
import { queryClient } from '@/api/queryClient';

import { getListCacheOptions, useTruncationOnUnmount } from './usePagedListCache';

export interface ActivityFilters {
  actor_id?: string;
  automatic?: boolean;
  entity?: Entity;
}

function buildQueryOptions(filters: ActivityFilters) {
  return infiniteQueryOptions({
    queryKey: ['activity', 'pages', filters] as const,
    queryFn: ({ pageParam: cursor }) => listActivityEvents({ ...filters, cursor }),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.next_cursor,
    ...getListCacheOptions(filters),
  });
}

const UNFILTERED_QUERY_KEY = buildQueryOptions({}).queryKey;

function matchesFilters(event: ActivityEventRead, filters: ActivityFilters): boolean {
  return (
    (!filters.actor_id || event.actor_id === filters.actor_id) &&
    (!filters.automatic || event.actor_id === null) &&
    (!filters.entity || event.entity === filters.entity)
  );
}

/** The matching events, newest first. Until the server answers, cached events are filtered. */
export function useActivityEvents(filters: ActivityFilters): {
  events: ActivityEventRead[];
  query: UseInfiniteQueryResult;
} {
  const query = useInfiniteQuery(buildQueryOptions(filters));
  useTruncationOnUnmount(UNFILTERED_QUERY_KEY);
  const pages = (query.data ?? queryClient.getQueryData(UNFILTERED_QUERY_KEY))?.pages ?? [];
  const events = pages.flatMap((page) => page.items);
  return { events: events.filter((event) => matchesFilters(event, filters)), query };
}

/** All events of one record and of its photos, newest first. */
export function useRecordHistory(recordId: string): UseQueryResult<ActivityEventRead[]> {
  return useQuery({
    queryKey: ['activity', 'record', recordId],
    queryFn: () => fetchAllPages((page) => listActivityEvents({ entity_id: recordId, ...page })),
  });
}
