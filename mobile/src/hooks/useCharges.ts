import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listCharges } from '@/api/generated/api';
import type { ChargeRead, ListChargesParams } from '@/api/generated/api.schemas';
import { fetchAllPages } from '@/api/pagination';
import { excludeDeleting, isContainedIn, type Overlaid } from '@/sync/overlay';
import { fetchSnapshot, type Snapshot } from '@/sync/snapshot';
import { applyPayments, hasBalanceDue } from '@/utils/chargeBalances';

import { useEntityMutations, useOverlay } from './useMutationQueue';

const OPEN_CHARGES: ListChargesParams = { balance_due: true };

export type Charge = Overlaid<ChargeRead>;

interface ChargeList {
  charges: Charge[];
  query: UseQueryResult<Snapshot<ChargeRead[]>>;
}

/** Apply the queued transactions that data requested at requestedAt may lack. */
export function useQueuedPayments(charges: Charge[], requestedAt = 0): Charge[] {
  const mutations = useEntityMutations('transaction');
  return useMemo(() => {
    const transactions = mutations
      .filter((mutation) => !isContainedIn(mutation, requestedAt))
      .map(({ action, status, record }) =>
        action === 'delete' && status !== 'rejected' ? { ...record, charge_id: null } : record,
      );
    return charges.map((charge) => applyPayments(charge, transactions));
  }, [charges, mutations, requestedAt]);
}

function buildQueryOptions(params: ListChargesParams) {
  return queryOptions({
    queryKey: ['charges', 'list', params] as const,
    queryFn: () =>
      fetchSnapshot(() => fetchAllPages((page) => listCharges({ ...params, ...page }))),
  });
}

function useChargeList(params: ListChargesParams, patientId?: string): ChargeList {
  const query = useQuery(buildQueryOptions(params));
  const rows = useOverlay('charge', query.data);
  const charges = useMemo(
    () => excludeDeleting(rows).filter((charge) => !patientId || charge.patient_id === patientId),
    [rows, patientId],
  );
  return { charges: useQueuedPayments(charges, query.data?.requestedAt), query };
}

/** The clinic's charges with a balance due, from one cached list. patientId narrows the result. */
export function useOpenCharges(patientId?: string): Charge[] {
  const { charges } = useChargeList(OPEN_CHARGES, patientId);
  return useMemo(() => charges.filter(hasBalanceDue), [charges]);
}

/** Keeps the clinic's list of open charges loaded and current while the caller is mounted. */
export function useOpenChargesSubscription(): { isLoaded: boolean } {
  const { data } = useQuery({ ...buildQueryOptions(OPEN_CHARGES), select: Boolean });
  return { isLoaded: data === true };
}

export function useDebtorIds(): Set<string> {
  const charges = useOpenCharges();
  return useMemo(() => new Set(charges.map((charge) => charge.patient_id)), [charges]);
}

/** All of a patient's charges. Where the clinic's list of open charges is newer, it wins. */
export function usePatientCharges(patientId: string): Charge[] {
  const all = useChargeList({ patient_id: patientId }, patientId);
  const open = useChargeList(OPEN_CHARGES, patientId);
  if ((all.query.data?.requestedAt ?? 0) >= (open.query.data?.requestedAt ?? 0)) {
    return all.charges;
  }
  const openIds = new Set(open.charges.map(({ id }) => id));
  const settledIds = new Set(
    all.query.data?.value.filter((charge) => !hasBalanceDue(charge)).map(({ id }) => id),
  );
  const settledCharges = all.charges.filter(({ id }) => settledIds.has(id) && !openIds.has(id));
  return [...settledCharges, ...open.charges].sort(
    (left, right) => Date.parse(left.created_at) - Date.parse(right.created_at),
  );
}
