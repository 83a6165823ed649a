import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listTransactions } from '@/api/generated/api';
import { fetchAllPages } from '@/api/pagination';
import { fetchSnapshot } from '@/sync/snapshot';

import { useOverlay } from './useMutationQueue';
import { sortNewestFirst, type Transaction } from './useTransactions';

/** All of a patient's transactions, newest first. Apply excludeDeleting before summing them. */
export function usePatientTransactions(patientId: string): {
  transactions: Transaction[];
  query: UseQueryResult;
} {
  const query = useQuery({
    queryKey: ['transactions', 'list', 'patient', patientId],
    queryFn: () =>
      fetchSnapshot(() =>
        fetchAllPages((page) => listTransactions({ patient_id: patientId, ...page })),
      ),
  });
  const transactions = useOverlay('transaction', query.data).filter(
    (transaction) => transaction.patient_id === patientId,
  );
  return { transactions: sortNewestFirst(transactions), query };
}
