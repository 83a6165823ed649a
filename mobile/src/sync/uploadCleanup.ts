import { getServices } from '@/services/registry';
import { DAY_MS } from '@/utils/clinicTime';

import { isUnsent, type Mutation } from './mutation';
import { mutationQueue } from './mutationQueue';
import { isContainedIn } from './overlay';
import { isUnsentUpload, type Upload } from './upload';
import { discardUploads } from './uploadQueue';

/** An acknowledged upload is kept for a day, so that a list fetched before it still shows it. */
function isExpired(upload: Upload): boolean {
  return isContainedIn(upload, Date.now() - DAY_MS);
}

function logCleanupFailure(error: unknown): void {
  console.warn('Removing unused photo files failed.', error);
}

/**
 * Remove the phone's copies of photos that the server has deleted. Unsent uploads are kept.
 * It clears the whole image cache, because expo-image cannot evict a single image.
 */
export async function evictPhotos(isDeleted: (upload: Upload) => boolean): Promise<void> {
  await Promise.all([
    discardUploads((upload) => !isUnsentUpload(upload) && isDeleted(upload)),
    getServices().photoStore.clearImageCache(),
  ]).catch(logCleanupFailure);
}

function hasPhotos({ entity, record }: Mutation): boolean {
  return entity === 'photo' || ('photo_count' in record && record.photo_count > 0);
}

/** Remove the photos of the records whose create the user discarded or whose delete was stored. */
async function handleQueueChange(previous: Mutation[], current: Mutation[]): Promise<void> {
  const statuses = new Map(current.map(({ id, status }) => [id, status]));
  const unsent = previous.filter(isUnsent);
  const discardedCreates = unsent.filter(
    ({ id, action }) => action === 'create' && !statuses.has(id),
  );
  const storedDeletes = unsent.filter(
    ({ id, action }) => action === 'delete' && statuses.get(id) === 'acknowledged',
  );
  const removedIds = [...discardedCreates, ...storedDeletes].map(({ record }) => record.id);
  await discardUploads((upload) => isExpired(upload) || removedIds.includes(upload.owner.id));
  if (storedDeletes.some(hasPhotos)) {
    await getServices().photoStore.clearImageCache();
  }
}

/**
 * Remove the last run's temporary files, and the photos that expire or lose their owner.
 * Returns a function that stops it.
 */
export async function startUploadCleanup(): Promise<() => void> {
  await getServices().photoStore.clearTemporaryFiles().catch(logCleanupFailure);
  await discardUploads(isExpired).catch(logCleanupFailure);
  return mutationQueue.store.subscribe((current, previous) => {
    handleQueueChange(previous.items, current.items).catch(logCleanupFailure);
  });
}
