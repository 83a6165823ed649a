import { type InfiniteData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getErrorResponse } from '@/api/errors';
import { queryClient, type QueryRoot } from '@/api/queryClient';
import { ENTITY_CONFIGS, type QueuedEntity, type QueuedRecords } from '@/sync/entities';
import type { Overlaid } from '@/sync/overlay';
import { fetchSnapshot, type Snapshot } from '@/sync/snapshot';

import { useOverlay } from './useMutationQueue';

type ListData<Row> = Snapshot<Row[]> | InfiniteData<Snapshot<Row[]>>;

/** Search the queries whose key starts with [root, 'list']. Their data must be ListData. */
function findInCachedLists<Row extends { id: string }>(
  root: QueryRoot,
  id: string,
): Snapshot<Row[]> | undefined {
  return queryClient
    .getQueriesData<ListData<Row>>({ queryKey: [root, 'list'] })
    .flatMap(([, data]) => (data && 'pages' in data ? data.pages : (data ?? [])))
    .map(({ value, requestedAt }) => ({ value: value.filter((row) => row.id === id), requestedAt }))
    .sort((left, right) => right.requestedAt - left.requestedAt)
    .find(({ value }) => value.length > 0);
}

async function fetchAsRows<Row>(fetchRecord: () => Promise<Row>): Promise<Row[]> {
  try {
    return [await fetchRecord()];
  } catch (error) {
    if (getErrorResponse(error)?.code === 'not_found') {
      return [];
    }
    throw error;
  }
}

export interface RecordResult<Row> {
  /** Undefined while loading. If query.data is also set, the record does not exist. */
  record: Overlaid<Row> | undefined;
  /** When the request for the server's version of record started. */
  requestedAt?: number;
  query: UseQueryResult;
}

/** One record with the queue laid over it. A row that any cached list holds opens at once. */
export function useRecord<Entity extends QueuedEntity>(
  entity: Entity,
  id: string,
  fetchRecord: (id: string) => Promise<QueuedRecords[Entity]>,
): RecordResult<QueuedRecords[Entity]> {
  const { queryRoot } = ENTITY_CONFIGS[entity];
  const query = useQuery({
    queryKey: [queryRoot, 'detail', id],
    queryFn: () => fetchSnapshot(() => fetchAsRows(() => fetchRecord(id))),
  });
  const listed = useMemo(
    () => findInCachedLists<QueuedRecords[Entity]>(queryRoot, id),
    [queryRoot, id],
  );
  const isListNewer = listed && listed.requestedAt > (query.data?.requestedAt ?? 0);
  const snapshot = isListNewer ? listed : query.data;
  const record = useOverlay(entity, snapshot).find((row) => row.id === id);
  return { record, requestedAt: snapshot?.requestedAt, query };
}
