import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { listPatients } from '@/api/generated/api';
import type { ListPatientsParams, PatientOrder } from '@/api/generated/api.schemas';
import { CACHE_LIFETIME_MS } from '@/api/queryClient';
import { patientIndexOptions } from '@/sync/patientIndex';
import { fetchSnapshot } from '@/sync/snapshot';
import { searchPatients, sortPatients } from '@/utils/patientList';

import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';
import { useOverlay } from './useMutationQueue';
import type { Patient } from './usePatients';

const SEARCH_LIFETIME_MS = 60_000;

export interface PatientListFilters {
  searchQuery: string;
  order: PatientOrder;
  /** Restricts the list to the patients with a balance due. */
  debtorIds?: Set<string>;
  isEnabled?: boolean;
}

export interface PatientListResult {
  patients: Patient[];
  /** Unless it is `complete`, the server may know matches that the offline index lacks. */
  status: 'complete' | 'loading' | 'offline' | 'failed';
  /** Whether the phone has patient data to search. */
  hasData: boolean;
  query: UseInfiniteQueryResult;
  loadNextPage: () => void;
}

function useServerPages(params: ListPatientsParams, isEnabled: boolean) {
  const isSearch = params.q !== undefined;
  return useInfiniteQuery({
    queryKey: ['patients', 'list', params],
    async queryFn({ pageParam: cursor }) {
      const { value, requestedAt } = await fetchSnapshot(() => listPatients({ ...params, cursor }));
      return { value: value.items, requestedAt, nextCursor: value.next_cursor };
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    gcTime: isSearch ? SEARCH_LIFETIME_MS : CACHE_LIFETIME_MS,
    meta: { isTransient: isSearch },
  });
}

/** Drop the rows after the last one that the server has listed: the index has gaps there. */
function truncateAfterServerRows(sortedRows: Patient[], serverRows: Patient[]): Patient[] {
  const serverIds = new Set(serverRows.map(({ id }) => id));
  return sortedRows.slice(0, sortedRows.findLastIndex(({ id }) => serverIds.has(id)) + 1);
}

/**
 * Patients from the offline index, at once. If the index does not hold the whole clinic, the
 * server's pages complete the list.
 */
export function usePatientList({
  searchQuery,
  order,
  debtorIds,
  isEnabled = true,
}: PatientListFilters): PatientListResult {
  const isOnline = useIsOnline();
  const index = useQuery(patientIndexOptions).data;
  const needsServer = isEnabled && (!index || index.value.length < index.patientCount);
  const sentQuery = useDebouncedValue(searchQuery);
  const params = { q: sentQuery.trim() || undefined, order, balance_due: debtorIds !== undefined };
  const query = useServerPages(params, needsServer && sentQuery === searchQuery);

  const pages = needsServer ? query.data?.pages : undefined;
  const serverSnapshot = useMemo(
    () =>
      pages && { value: pages.flatMap((page) => page.value), requestedAt: pages[0].requestedAt },
    [pages],
  );
  const isIndexNewer = (index?.requestedAt ?? 0) > (serverSnapshot?.requestedAt ?? 0);
  const olderRows = useOverlay('patient', isIndexNewer ? serverSnapshot : index);
  const newerRows = useOverlay('patient', isIndexNewer ? index : serverSnapshot);

  function getStatus(): PatientListResult['status'] {
    if (!needsServer) {
      return 'complete';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (query.isError && !query.isFetching) {
      return 'failed';
    }
    const isCurrent = sentQuery === searchQuery && query.data && !query.isPlaceholderData;
    return isCurrent ? 'complete' : 'loading';
  }

  const status = getStatus();
  const hasNextPage = needsServer && status === 'complete' && query.hasNextPage;

  const patients = useMemo(() => {
    if (!isEnabled) {
      return [];
    }
    const rowsById = new Map([...olderRows, ...newerRows].map((row) => [row.id, row]));
    const rows = [...rowsById.values()].filter(({ id }) => debtorIds?.has(id) ?? true);
    const matches = sortPatients(searchPatients(rows, searchQuery), order);
    return hasNextPage ? truncateAfterServerRows(matches, serverSnapshot?.value ?? []) : matches;
  }, [isEnabled, olderRows, newerRows, debtorIds, searchQuery, order, hasNextPage, serverSnapshot]);

  function loadNextPage(): void {
    if (hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  return { patients, status, hasData: Boolean(index ?? pages), query, loadNextPage };
}
