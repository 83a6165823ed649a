import {
  type InfiniteData,
  infiniteQueryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { listTransactions } from '@/api/generated/api';
import type { TransactionRead } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/queryClient';
import { mergeTransactionLists } from '@/sync/mergeTransactionLists';
import { fetchSnapshot, type Snapshot } from '@/sync/snapshot';
import { type ClinicDate, toClinicDate } from '@/utils/clinicTime';
import { hasActiveFilter } from '@/utils/filters';
import { matchesFilters, type TransactionFilters } from '@/utils/transactionFilters';

import { useClinicTime } from './useClinicTime';
import { useIsOnline } from './useIsOnline';
import { useOverlay } from './useMutationQueue';
import { getListCacheOptions, useTruncationOnUnmount } from './usePagedListCache';
import {
  buildDayQueryKey,
  LATEST_QUERY_KEY,
  sortNewestFirst,
  type Transaction,
} from './useTransactions';

type RowSnapshot = Snapshot<TransactionRead[]>;

function buildQueryOptions(filters: TransactionFilters) {
  return infiniteQueryOptions({
    queryKey: ['transactions', 'list', 'pages', filters] as const,
    async queryFn({ pageParam: cursor }) {
      const page = await fetchSnapshot(() => listTransactions({ ...filters, cursor }));
      return { ...page, value: page.value.items, nextCursor: page.value.next_cursor };
    },
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    ...getListCacheOptions(filters),
  });
}

const UNFILTERED_QUERY_KEY = buildQueryOptions({}).queryKey;

function joinPages(data: InfiniteData<RowSnapshot> | undefined): RowSnapshot | undefined {
  return data && { ...data.pages[0], value: data.pages.flatMap((page) => page.value) };
}

/** All rows that the unfiltered list and the Today screen have cached. */
function readCachedRows(today: ClinicDate): RowSnapshot {
  const lists = [
    joinPages(queryClient.getQueryData(UNFILTERED_QUERY_KEY)),
    queryClient.getQueryData<RowSnapshot>(LATEST_QUERY_KEY),
    queryClient.getQueryData<RowSnapshot>(buildDayQueryKey(today)),
  ];
  return mergeTransactionLists(lists.filter((list) => list !== undefined));
}

export interface TransactionListResult {
  transactions: Transaction[];
  query: UseInfiniteQueryResult;
  /** Whether transactions is certain to hold every matching row of date. */
  isDayComplete: (date: ClinicDate) => boolean;
}

/** The matching transactions, newest first. Until the server answers, cached rows are filtered. */
export function useTransactionList(filters: TransactionFilters): TransactionListResult {
  const { today, timeZone } = useClinicTime();
  const isOnline = useIsOnline();
  const query = useInfiniteQuery(buildQueryOptions(filters));
  useTruncationOnUnmount(UNFILTERED_QUERY_KEY);

  // Offline, the unfiltered list may date from an earlier visit and lack rows that Today has cached.
  const serverRows = isOnline || hasActiveFilter(filters) ? joinPages(query.data) : undefined;
  const serverMatches = new Set(serverRows?.value);
  const transactions = useOverlay('transaction', serverRows ?? readCachedRows(today)).filter(
    (row) => serverMatches.has(row) || matchesFilters(row, filters, timeZone),
  );

  function isDayComplete(date: ClinicDate): boolean {
    const lastRow = serverRows?.value.at(-1);
    if (lastRow && query.hasNextPage) {
      return date > toClinicDate(lastRow.occurred_at, timeZone);
    }
    return serverRows !== undefined;
  }

  return { transactions: sortNewestFirst(transactions), query, isDayComplete };
}
