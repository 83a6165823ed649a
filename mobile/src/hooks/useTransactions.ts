import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getTransaction, listTransactions } from '@/api/generated/api';
import type { TransactionRead } from '@/api/generated/api.schemas';
import { fetchAllPages } from '@/api/pagination';
import { excludeDeleting, type Overlaid } from '@/sync/overlay';
import { fetchSnapshot } from '@/sync/snapshot';
import { type ClinicDate, toClinicDate, toEpochMs } from '@/utils/clinicTime';
import { type CurrencyTotals, sumByCurrency } from '@/utils/totals';

import { useClinicTime } from './useClinicTime';
import { useMe } from './useMe';
import { useOverlay } from './useMutationQueue';
import { type RecordResult, useRecord } from './useRecord';

const LATEST_ROW_COUNT = 10;

export const LATEST_QUERY_KEY: QueryKey = ['transactions', 'list', 'latest'];

export type Transaction = Overlaid<TransactionRead>;

export function buildDayQueryKey(date: ClinicDate): QueryKey {
  return ['transactions', 'list', 'day', date];
}

/** Whether the transaction is deleted on the server or its deletion is pending. */
export function isDeleted(transaction: Transaction): boolean {
  return transaction.deleted_at !== null || transaction.syncStatus === 'deleting';
}

export function sortNewestFirst(transactions: Transaction[]): Transaction[] {
  return transactions
    .map((transaction) => ({ transaction, epochMs: toEpochMs(transaction.occurred_at) }))
    .sort((left, right) => right.epochMs - left.epochMs)
    .map(({ transaction }) => transaction);
}

/** Sums all of the day's rows after the overlay, so a payment whose response was lost counts once. */
export function useTodayTotals(): { totals: CurrencyTotals[]; query: UseQueryResult } {
  const { today, timeZone } = useClinicTime();
  const range = { start_date: today, end_date: today };
  const query = useQuery({
    queryKey: buildDayQueryKey(today),
    queryFn: () =>
      fetchSnapshot(() => fetchAllPages((page) => listTransactions({ ...range, ...page }))),
  });
  const transactions = excludeDeleting(useOverlay('transaction', query.data)).filter(
    (transaction) => toClinicDate(transaction.occurred_at, timeZone) === today,
  );
  return { totals: sumByCurrency(transactions), query };
}

export function useLatestTransactions(): { transactions: Transaction[]; query: UseQueryResult } {
  const query = useQuery({
    queryKey: LATEST_QUERY_KEY,
    queryFn: () =>
      fetchSnapshot(async () => (await listTransactions({ limit: LATEST_ROW_COUNT })).items),
  });
  const transactions = sortNewestFirst(useOverlay('transaction', query.data));
  return { transactions: transactions.slice(0, LATEST_ROW_COUNT), query };
}

/** A deleted transaction is returned too, with deleted_at set. */
export function useTransaction(transactionId: string): RecordResult<TransactionRead> {
  return useRecord('transaction', transactionId, (id) =>
    getTransaction(id, { include_deleted: true }),
  );
}

/** Whether the member may edit and delete it. A read-only clinic is checked separately. */
export function useCanEditTransaction(transaction: Transaction): boolean {
  const { member, isAdmin } = useMe();
  return !isDeleted(transaction) && (isAdmin || transaction.created_by === member.id);
}
