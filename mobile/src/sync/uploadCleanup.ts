import { getServices } from '@/services/registry';
import { DAY_MS } from '@/utils/clinicTime';

import { mutationQueue } from './mutationQueue';
import { isContainedIn } from './overlay';
import { listRemovedRecordIds, type Upload } from './upload';
import { discardUploads } from './uploadQueue';

/** An acknowledged upload is kept for a day, so that a list fetched before it still shows it. */
function isExpired(upload: Upload): boolean {
  return isContainedIn(upload, Date.now() - DAY_MS);
}

function logCleanupFailure(error: unknown): void {
  console.warn('Removing unused photo files failed.', error);
}

/**
 * Remove the last run's temporary files, and the uploads that expire or lose their owner.
 * Returns a function that stops it.
 */
export async function startUploadCleanup(): Promise<() => void> {
  await getServices().photoStore.clearTemporaryFiles().catch(logCleanupFailure);
  await discardUploads(isExpired).catch(logCleanupFailure);
  return mutationQueue.store.subscribe((current, previous) => {
    const removedIds = listRemovedRecordIds(previous.items, current.items);
    discardUploads((upload) => isExpired(upload) || removedIds.includes(upload.owner.id)).catch(
      logCleanupFailure,
    );
  });
}
