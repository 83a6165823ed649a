import { pickFields } from '@/utils/objects';

import type { QueuedEntity, QueuedRecords } from './entities';
import type { Mutation, MutationOf } from './mutation';

/** `deleting` marks a row whose deletion is pending. It must not count in any total. */
export type SyncStatus = 'pending' | 'rejected' | 'deleting';

/** A server row, or one that has unsent changes if syncStatus is set. */
export type Overlaid<Row> = Row & { syncStatus?: SyncStatus };

/** Whether data whose request started at requestedAt is certain to contain the mutation. */
export function isContainedIn(
  mutation: Pick<Mutation, 'acknowledgedAt'>,
  requestedAt: number,
): boolean {
  return mutation.acknowledgedAt !== undefined && mutation.acknowledgedAt < requestedAt;
}

/** Return the row after mutation, or undefined if the server has deleted it. */
function applyMutation<Entity extends QueuedEntity>(
  row: Overlaid<QueuedRecords[Entity]> | undefined,
  { action, status, record, previousValues }: MutationOf<Entity>,
): Overlaid<QueuedRecords[Entity]> | undefined {
  // Without a server row, record is used: an update may have moved it into this list.
  const values = { ...(row ?? record), ...pickFields(record, Object.keys(previousValues)) };
  if (status === 'acknowledged') {
    return action === 'delete' ? undefined : { ...values, syncStatus: undefined };
  }
  if (status === 'rejected' || row?.syncStatus === 'rejected') {
    return { ...values, syncStatus: 'rejected' };
  }
  return { ...values, syncStatus: action === 'delete' ? 'deleting' : 'pending' };
}

/**
 * Lay mutations over server rows, matched by id. The result includes queued records of any date
 * or patient, so the caller applies its own filter and order afterwards.
 */
export function applyOverlay<Entity extends QueuedEntity>(
  rows: QueuedRecords[Entity][],
  requestedAt: number,
  mutations: MutationOf<Entity>[],
): Overlaid<QueuedRecords[Entity]>[] {
  const rowsById = new Map<string, Overlaid<QueuedRecords[Entity]> | undefined>(
    rows.map((row) => [row.id, row]),
  );
  for (const mutation of mutations) {
    if (!isContainedIn(mutation, requestedAt)) {
      const { id } = mutation.record;
      rowsById.set(id, applyMutation(rowsById.get(id), mutation));
    }
  }
  return [...rowsById.values()].filter((row) => row !== undefined);
}

export function excludeDeleting<Row extends object>(rows: Overlaid<Row>[]): Overlaid<Row>[] {
  return rows.filter((row) => row.syncStatus !== 'deleting');
}
