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
import {
  hasActiveFilter,
  matchesFilters,
  type TransactionFilters,
} from '@/utils/transactionFilters';

import { useClinicTime } from './useClinicTime';
import { useIsOnline } from './useIsOnline';
import { useOverlay } from './useMutationQueue';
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
    // Filtered results are dropped when they leave the screen, so searches do not pile up in memory.
    ...(hasActiveFilter(filters) && { gcTime: 0, meta: { isTransient: true } }),
  });
}

function joinPages(data: InfiniteData<RowSnapshot> | undefined): RowSnapshot | undefined {
  return data && { ...data.pages[0], value: data.pages.flatMap((page) => page.value) };
}

/** All rows that the unfiltered list and the Today screen have cached. */
function readCachedRows(today: ClinicDate): RowSnapshot {
  const lists = [
    joinPages(queryClient.getQueryData(buildQueryOptions({}).queryKey)),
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

  // Offline, a list from an earlier visit may lack rows that the Today screen has cached since.
  const serverRows = isOnline || query.isFetchedAfterMount ? joinPages(query.data) : undefined;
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
