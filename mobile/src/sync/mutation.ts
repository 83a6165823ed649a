import type { ErrorResponse } from '@/api/generated/api.schemas';

import type { QueuedEntity, QueuedRecords } from './entities';

/** One queued write. This is a stored format: changing it needs a new format version. */
export interface MutationOf<Entity extends QueuedEntity> {
  /** Also the idempotency key. */
  id: string;
  queuedAt: number;
  entity: Entity;
  action: 'create' | 'update' | 'delete';
  /** The record after a create or an update, or before a delete. */
  record: QueuedRecords[Entity];
  /** For an update, what the user saw in each changed field. Otherwise empty. */
  previousValues: Partial<QueuedRecords[Entity]>;
  status: 'pending' | 'acknowledged' | 'rejected';
  acknowledgedAt?: number;
  rejection?: ErrorResponse;
}

/** A mutation of any entity. Checking `entity` narrows `record`. */
export type Mutation = { [Entity in QueuedEntity]: MutationOf<Entity> }[QueuedEntity];

export function filterByEntity<Entity extends QueuedEntity>(
  mutations: Mutation[],
  entity: Entity,
): MutationOf<Entity>[] {
  return mutations.filter((mutation) => mutation.entity === entity) as MutationOf<Entity>[];
}

export function isUnsent(mutation: Pick<Mutation, 'status'>): boolean {
  return mutation.status !== 'acknowledged';
}

function listLinkedIds({ record }: Mutation): string[] {
  const patientId = 'patient_id' in record ? record.patient_id : null;
  const chargeId = 'charge_id' in record ? record.charge_id : null;
  return [patientId, chargeId].filter((id) => id !== null);
}

/**
 * Return the first pending mutation that does not depend on a rejected one. A mutation depends on
 * the earlier mutations of its own record, and on the creation of the records that it links to.
 */
export function findSendableMutation(mutations: Mutation[]): Mutation | undefined {
  const blockedRecordIds = new Set<string>();
  const uncreatedRecordIds = new Set<string>();
  for (const mutation of mutations.filter(isUnsent)) {
    const isBlocked =
      mutation.status === 'rejected' ||
      blockedRecordIds.has(mutation.record.id) ||
      listLinkedIds(mutation).some((id) => uncreatedRecordIds.has(id));
    if (!isBlocked) {
      return mutation;
    }
    blockedRecordIds.add(mutation.record.id);
    if (mutation.action === 'create') {
      uncreatedRecordIds.add(mutation.record.id);
    }
  }
  return undefined;
}
