import type { UseQueryResult } from '@tanstack/react-query';

import { useMe } from '@/hooks/useMe';
import { usePatientTransactions } from '@/hooks/usePatientTransactions';
import type { Transaction } from '@/hooks/useTransactions';
import { excludeDeleting } from '@/sync/overlay';

/** The patient's payments that pay no charge, and that the member may apply to one. */
export function useApplicablePayments(patientId: string): {
  payments: Transaction[];
  query: UseQueryResult;
} {
  const { member, isAdmin } = useMe();
  const { transactions, query } = usePatientTransactions(patientId);
  const payments = excludeDeleting(transactions)
    .filter(({ type, charge_id, admin_only }) => type === 'income' && !charge_id && !admin_only)
    .filter(({ created_by }) => isAdmin || created_by === member.id);
  return { payments, query };
}
