import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { buildWriteOptions } from '@/api/client';
import { getErrorResponse, translateError } from '@/api/errors';
import { showToast } from '@/stores/toast';
import { type ChangedEntity, invalidateEntity } from '@/sync/invalidation';

export function showErrorToast(error: unknown): void {
  showToast({ message: translateError(error), isError: true });
}

/**
 * A write that needs a connection and bypasses the queue. Repeating a failed call with equal
 * variables reuses its idempotency key, so the result is empty if the first call was stored.
 */
export function useOnlineWrite<Variables, Result>(
  entity: ChangedEntity,
  sendWrite: (variables: Variables, options: AxiosRequestConfig) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const lastAttempt = useRef<{ json: string; idempotencyKey: string } | null>(null);
  return useMutation({
    mutationFn(variables: Variables) {
      const json = JSON.stringify(variables ?? null);
      if (lastAttempt.current?.json !== json) {
        lastAttempt.current = { json, idempotencyKey: randomUUID() };
      }
      return sendWrite(variables, buildWriteOptions(lastAttempt.current.idempotencyKey));
    },
    onSuccess() {
      lastAttempt.current = null;
    },
    onSettled(_result, error) {
      invalidateEntity(getErrorResponse(error)?.code === 'clinic_read_only' ? 'clinic' : entity);
    },
  });
}
