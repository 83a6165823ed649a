import { randomUUID } from 'expo-crypto';

import { pickFields } from '@/utils/objects';
import { listPatchFields } from '@/utils/patches';

import { ENTITY_CONFIGS, type QueuedEntity, type QueuedRecords } from './entities';
import { isUnsent, type Mutation, type MutationOf } from './mutation';
import { PersistedList } from './persistedList';
import { getNextTimestamp } from './snapshot';

const FORMAT_VERSION = 1;

/** Each enqueue function resolves once the phone has stored the mutation, and rejects if it cannot. */
export const mutationQueue = new PersistedList<Mutation>('mutations', FORMAT_VERSION);

function appendMutation<Entity extends QueuedEntity>(
  content: Pick<MutationOf<Entity>, 'entity' | 'action' | 'record' | 'previousValues'>,
): Promise<void> {
  const mutation = {
    ...content,
    id: randomUUID(),
    queuedAt: getNextTimestamp(),
    status: 'pending',
  };
  return mutationQueue.putItem(mutation as Mutation);
}

function findRejectedMutation(recordId: string): Mutation | undefined {
  return mutationQueue.items.find(
    ({ record, status }) => record.id === recordId && status === 'rejected',
  );
}

export function enqueueCreate<Entity extends QueuedEntity>(
  entity: Entity,
  record: QueuedRecords[Entity],
): Promise<void> {
  return appendMutation({ entity, action: 'create', record, previousValues: {} });
}

/** previousRecord must be the record as the user saw it when editing began. */
export async function enqueueUpdate<Entity extends QueuedEntity>(
  entity: Entity,
  previousRecord: QueuedRecords[Entity],
  newValues: Partial<QueuedRecords[Entity]>,
): Promise<void> {
  const changedFields = listPatchFields(
    previousRecord,
    newValues,
    ENTITY_CONFIGS[entity].fieldGroup ?? [],
  );
  if (changedFields.length === 0) {
    return;
  }
  const record = { ...previousRecord, ...newValues };
  const previousValues = pickFields(previousRecord, changedFields);
  await appendMutation({ entity, action: 'update', record, previousValues });

  // The edit may correct the cause of a rejection, which would otherwise block it forever.
  const rejected = findRejectedMutation(record.id);
  if (rejected && rejected.action !== 'delete') {
    await retryMutation({
      ...rejected,
      record: { ...rejected.record, ...pickFields(record, changedFields) },
      previousValues:
        rejected.action === 'update' ? { ...previousValues, ...rejected.previousValues } : {},
    } as Mutation);
  }
}

export async function enqueueDelete<Entity extends QueuedEntity>(
  entity: Entity,
  record: QueuedRecords[Entity],
): Promise<void> {
  const rejected = findRejectedMutation(record.id);
  if (rejected) {
    await discardMutation(rejected);
  }
  await appendMutation({ entity, action: 'delete', record, previousValues: {} });
}

/** Make a rejected mutation pending again, with any changes that the caller made to it. */
export function retryMutation(mutation: Mutation): Promise<void> {
  return mutationQueue.putItem({ ...mutation, status: 'pending', rejection: undefined });
}

/** Remove a mutation. Discarding a create also discards the later mutations of its record. */
export function discardMutation({ id, action, record }: Mutation): Promise<void> {
  return mutationQueue.removeItems((mutation) =>
    action === 'create'
      ? mutation.record.id === record.id && isUnsent(mutation)
      : mutation.id === id,
  );
}

export async function retryReadOnlyRejections(): Promise<void> {
  const rejected = mutationQueue.items.filter(
    ({ rejection }) => rejection?.code === 'clinic_read_only',
  );
  await Promise.all(rejected.map(retryMutation));
}
