import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { QueuedEntity, QueuedRecords } from '@/sync/entities';
import { filterByEntity, isUnsent, type Mutation, type MutationOf } from '@/sync/mutation';
import { mutationQueue } from '@/sync/mutationQueue';
import { applyOverlay, type Overlaid } from '@/sync/overlay';
import type { Snapshot } from '@/sync/snapshot';

export function useUnsentMutations(): Mutation[] {
  return useStore(
    mutationQueue.store,
    useShallow(({ items }) => items.filter(isUnsent)),
  );
}

export function useEntityMutations<Entity extends QueuedEntity>(
  entity: Entity,
): MutationOf<Entity>[] {
  return useStore(
    mutationQueue.store,
    useShallow(({ items }) => filterByEntity(items, entity)),
  );
}

/** The snapshot's rows with the queue laid over them, unfiltered and unsorted: see applyOverlay. */
export function useOverlay<Entity extends QueuedEntity>(
  entity: Entity,
  snapshot: Snapshot<QueuedRecords[Entity][]> | undefined,
): Overlaid<QueuedRecords[Entity]>[] {
  const mutations = useEntityMutations(entity);
  return useMemo(
    () => applyOverlay(snapshot?.value ?? [], snapshot?.requestedAt ?? 0, mutations),
    [snapshot, mutations],
  );
}
