import type { AxiosRequestConfig } from 'axios';

import { buildWriteOptions, sendRequest } from '@/api/client';
import type { ErrorResponse } from '@/api/generated/api.schemas';
import { pickFields } from '@/utils/objects';

import { ENTITY_CONFIGS } from './entities';
import { invalidateEntity } from './invalidation';
import { findSendableMutation, type Mutation } from './mutation';
import { mutationQueue } from './mutationQueue';
import { RetryPolicy } from './retryPolicy';
import { startSerialWorker } from './serialWorker';
import { getNextTimestamp } from './snapshot';

function buildRequest({ entity, action, record, previousValues }: Mutation): AxiosRequestConfig {
  const { path, writableFields } = ENTITY_CONFIGS[entity];
  if (action === 'create') {
    return { method: 'POST', url: path, data: pickFields(record, ['id', ...writableFields]) };
  }
  if (action === 'delete') {
    return { method: 'DELETE', url: `${path}/${record.id}` };
  }
  const expectedValues = pickFields(previousValues, writableFields);
  const changes = pickFields(record, Object.keys(expectedValues));
  if (entity === 'profile') {
    // Only its owner edits a profile, so the last write wins.
    return { method: 'PATCH', url: path, data: changes };
  }
  const data = { ...changes, expected_values: expectedValues };
  return { method: 'PATCH', url: `${path}/${record.id}`, data };
}

function isAlreadyApplied({ action }: Mutation, { code }: ErrorResponse): boolean {
  return (
    (action === 'create' && code === 'already_exists') ||
    (action === 'delete' && code === 'not_found')
  );
}

/** Send queued mutations in order. Returns a function that stops the worker. */
export function startMutationWorker(): () => void {
  const retryPolicy = new RetryPolicy();

  /** Resolves to the rejection, or to null on success. Rejects if the mutation must be retried. */
  async function sendMutation(
    mutation: Mutation,
    signal: AbortSignal,
  ): Promise<ErrorResponse | null> {
    try {
      await sendRequest({ ...buildRequest(mutation), signal }, buildWriteOptions(mutation.id));
      return null;
    } catch (error) {
      const rejection = retryPolicy.classifyFailure(mutation.id, error);
      if (!rejection) {
        throw error;
      }
      return isAlreadyApplied(mutation, rejection) ? null : rejection;
    }
  }

  async function processMutation(mutation: Mutation, signal: AbortSignal): Promise<void> {
    const rejection = await sendMutation(mutation, signal);
    // The user may have discarded the mutation, or signed out, during the request.
    if (mutationQueue.items.includes(mutation)) {
      await mutationQueue.putItem(
        rejection
          ? { ...mutation, status: 'rejected', rejection }
          : { ...mutation, status: 'acknowledged', acknowledgedAt: getNextTimestamp() },
      );
    }
    invalidateEntity(rejection?.code === 'clinic_read_only' ? 'clinic' : mutation.entity);
  }

  return startSerialWorker({
    subscribe: mutationQueue.store.subscribe,
    findNextItem: () => findSendableMutation(mutationQueue.items),
    processItem: processMutation,
  });
}
