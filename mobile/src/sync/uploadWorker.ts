import { onlineManager } from '@tanstack/react-query';

import { buildWriteOptions } from '@/api/client';
import { getErrorResponse } from '@/api/errors';
import { createPhoto } from '@/api/generated/api';
import { getServices } from '@/services/registry';

import { invalidateEntity } from './invalidation';
import { enqueueDelete, mutationQueue } from './mutationQueue';
import { RetryPolicy } from './retryPolicy';
import { startSerialWorker } from './serialWorker';
import { getNextTimestamp } from './snapshot';
import { findSendableUpload, type Upload, type UploadFailure } from './upload';
import { retryFailedUploads, uploadProgress, uploadQueue } from './uploadQueue';

const MAX_ONLINE_ATTEMPTS = 3;
const UPLOAD_TIMEOUT_MS = 120_000;

async function postPhoto(upload: Upload, uri: string, signal: AbortSignal): Promise<void> {
  const { id, owner, takenAt } = upload;
  const file = await getServices().photoStore.createFormPart(uri);
  uploadProgress.setState({ uploadId: id, fraction: 0 });
  try {
    await createPhoto(
      { id, owner_type: owner.type, owner_id: owner.id, taken_at: takenAt, file },
      {
        ...buildWriteOptions(id),
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => uploadProgress.setState({ fraction: progress }),
      },
    );
  } finally {
    uploadProgress.setState({ uploadId: null });
  }
}

async function storeResult(upload: Upload, failure: UploadFailure | null): Promise<void> {
  const wasDiscarded = !uploadQueue.items.some(({ id }) => id === upload.id);
  if (wasDiscarded) {
    if (!failure) {
      await enqueueDelete('photo', { id: upload.id, owner_id: upload.owner.id });
    }
  } else if (failure) {
    await uploadQueue.putItem({ ...upload, status: 'failed', failure });
  } else {
    const acknowledgedAt = getNextTimestamp();
    await uploadQueue.putItem({ ...upload, status: 'acknowledged', acknowledgedAt });
  }
}

function subscribeToQueues(listener: () => void): () => void {
  const unsubscribers = [
    uploadQueue.store.subscribe(listener),
    mutationQueue.store.subscribe(listener),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** Send queued photos in order. Returns a function that stops the worker. */
export function startUploadWorker(): () => void {
  const retryPolicy = new RetryPolicy();
  // A retry stores a new object, whose count starts at zero.
  let attemptCounts = new WeakMap<Upload, number>();

  /** Resolves to the failure, or to null on success. Rejects if the upload must be retried. */
  async function sendUpload(upload: Upload, signal: AbortSignal): Promise<UploadFailure | null> {
    const { photoStore } = getServices();
    const uri = await photoStore.loadPhoto(upload).catch(() => null);
    if (uri === null) {
      return 'file_unreadable';
    }
    try {
      await postPhoto(upload, uri, signal);
      return null;
    } catch (error) {
      const rejection = retryPolicy.classifyFailure(upload.id, error);
      if (rejection) {
        return rejection.code === 'already_exists' ? null : rejection.code;
      }
      const attemptCount = (attemptCounts.get(upload) ?? 0) + 1;
      attemptCounts.set(upload, attemptCount);
      if (attemptCount < MAX_ONLINE_ATTEMPTS || !onlineManager.isOnline()) {
        throw error;
      }
      return getErrorResponse(error)?.code ?? 'network_error';
    }
  }

  async function processUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    const failure = await sendUpload(upload, signal);
    if (!signal.aborted) {
      await storeResult(upload, failure);
      invalidateEntity(failure === 'clinic_read_only' ? 'clinic' : 'photo');
    }
  }

  const unsubscribe = onlineManager.subscribe((isOnline) => {
    if (isOnline) {
      attemptCounts = new WeakMap();
      void retryFailedUploads('network_error');
    }
  });
  const stopWorker = startSerialWorker({
    subscribe: subscribeToQueues,
    findNextItem: () => findSendableUpload(uploadQueue.items, mutationQueue.items),
    processItem: processUpload,
  });
  return () => {
    stopWorker();
    unsubscribe();
  };
}
